/** Receipt photos in the app's own folder, known by name because the folder can move. */
export interface ReceiptFiles {
  /** A file is either whole or absent, even if the app stops while writing. */
  write(name: string, base64: string): Promise<void>;
  /** Null when the file is missing. */
  read(name: string): Promise<string | null>;
  /** The size in bytes of every receipt, by name. */
  sizes(): Promise<Map<string, number>>;
  /** Does nothing when the file is missing. */
  remove(name: string): Promise<void>;
}

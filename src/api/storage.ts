export interface Storage {
  /** Every saved key with its text. */
  readAll(): Promise<Record<string, string>>;
  /** One transaction: all of the entries are saved, or none. */
  setMany(entries: Record<string, string>): Promise<void>;
  remove(key: string): Promise<void>;
}

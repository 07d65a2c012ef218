export type PickedDocument = {
  bytes: number;
  /** Nothing is read until this is called, so a huge file can be refused first. */
  readText(): Promise<string>;
};

export interface Documents {
  /** Null when the person closes the picker. */
  pick(): Promise<PickedDocument | null>;
  /** Writes UTF-8 text where the share sheet can read it, and returns the file's path. */
  writeForSharing(fileName: string, text: string): Promise<string>;
}

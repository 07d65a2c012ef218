/** The system share sheet. Closing it without sharing is not an error. */
export interface Sharing {
  shareText(subject: string, text: string): Promise<void>;
  shareFile(path: string, mimeType: string): Promise<void>;
}

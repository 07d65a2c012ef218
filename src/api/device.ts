export interface Device {
  /** Two-letter language codes, the most wanted first. */
  languages(): string[];
  /** Calls back each time the app returns to the foreground. Returns the way to stop. */
  onForeground(listener: () => void): () => void;
  /** Opens this app's page in the phone's settings. */
  openSettings(): Promise<void>;
}

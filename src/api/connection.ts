export interface Connection {
  /** Asks the phone, never a server. */
  isOnline(): Promise<boolean>;
}

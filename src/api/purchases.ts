export type PurchaseOutcome =
  | { status: 'UNLOCKED' }
  | { status: 'PENDING' }
  | { status: 'CANCELLED' }
  | { status: 'NOTHING_TO_RESTORE' }
  | { status: 'OFFLINE' }
  | { status: 'REFUSED'; message: string };

/** Saves the unlock on the phone. It rejects when the write fails. */
export type SaveUnlock = (token: string) => Promise<void>;

export interface PurchaseService {
  /**
   * Call once at launch. Every paid purchase goes to `saveUnlock`, whether it comes from `buy`,
   * from `restore`, or was completed while the app was closed. The store hears that it was
   * delivered only after the save, so an unsaved purchase comes back at the next launch.
   * Returns the way to stop.
   */
  start(saveUnlock: SaveUnlock): () => void;
  /** The store's own price text. Null when the store cannot say. */
  getPrice(): Promise<string | null>;
  /** UNLOCKED means paid and saved. Rejects only when `saveUnlock` does. */
  buy(): Promise<PurchaseOutcome>;
  restore(): Promise<PurchaseOutcome>;
}

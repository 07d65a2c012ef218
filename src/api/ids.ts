export interface Ids {
  /** Unique, and made only of letters, digits, `_` and `-`. */
  next(): string;
}

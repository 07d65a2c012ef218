import { nanoid } from 'nanoid';

export interface Ids {
  /** Unique, and made only of letters, digits, `_` and `-`. */
  next(): string;
}

export const ids: Ids = {
  next: () => nanoid(),
};

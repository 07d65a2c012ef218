import { createAsyncStorage } from '@react-native-async-storage/async-storage';

export interface Storage {
  /** Every saved key with its text. */
  readAll(): Promise<Record<string, string>>;
  /** One transaction: all of the entries are saved, or none. */
  setMany(entries: Record<string, string>): Promise<void>;
  remove(key: string): Promise<void>;
}

/** SQLite on older Android phones takes at most 999 variables in a query. */
const KEYS_PER_READ = 500;

const database = createAsyncStorage('landed-late');

export const storage: Storage = {
  async readAll() {
    const keys = await database.getAllKeys();
    const saved: Record<string, string> = {};
    for (let start = 0; start < keys.length; start += KEYS_PER_READ) {
      const batch = await database.getMany(keys.slice(start, start + KEYS_PER_READ));
      for (const [key, text] of Object.entries(batch)) {
        if (text !== null) saved[key] = text;
      }
    }
    return saved;
  },

  setMany: entries => database.setMany(entries),

  remove: key => database.removeItem(key),
};

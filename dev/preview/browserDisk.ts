import { createAsyncStorage } from '@react-native-async-storage/async-storage';
import { createMemoryDisk, type Disk } from '../standIns/disk';

/** A disk that survives a reload: it is read from IndexedDB once, and copies each change back. */
export async function openBrowserDisk(): Promise<Disk> {
  const database = createAsyncStorage('landed-late-preview');
  const saved = await database.getMany(await database.getAllKeys());
  const memory = createMemoryDisk(
    Object.fromEntries(Object.entries(saved).map(([key, text]) => [key, text ?? ''])),
  );
  return {
    ...memory,
    async write(entries) {
      await Promise.all([memory.write(entries), database.setMany(entries)]);
    },
    async remove(keys) {
      await Promise.all([memory.remove(keys), database.removeMany(keys)]);
    },
  };
}

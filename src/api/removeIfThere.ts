import { FileSystem } from 'react-native-file-access';

/** A file, or a folder with all that it holds. */
export async function removeIfThere(path: string): Promise<void> {
  if (await FileSystem.exists(path)) await FileSystem.unlink(path);
}

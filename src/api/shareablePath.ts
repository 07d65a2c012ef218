import { Dirs, FileSystem } from 'react-native-file-access';
import { createQueue } from '../utils/queue';
import { removeIfThere } from './removeIfThere';

/** Android's share sheet can read only the cache. */
const FOLDER = `${Dirs.CacheDir}/shared`;

/** Version 1.0 left its letters and backups in the cache itself, and so does a failed print. */
const LEFTOVER = /\.(pdf|json)$/;

const inTurn = createQueue();

/** A place for a file that is on its way in or out. It lasts until `removeSharedFiles`. */
export function shareablePath(fileName: string): Promise<string> {
  return inTurn(async () => {
    // Android refuses to make a folder that exists.
    if (!(await FileSystem.exists(FOLDER))) await FileSystem.mkdir(FOLDER);
    return `${FOLDER}/${fileName.replaceAll('/', '-')}`;
  });
}

export function removeSharedFiles(): Promise<void> {
  return inTurn(async () => {
    await removeIfThere(FOLDER);
    for (const name of await FileSystem.ls(Dirs.CacheDir)) {
      if (LEFTOVER.test(name)) await FileSystem.unlink(`${Dirs.CacheDir}/${name}`);
    }
  });
}

import { Dirs } from 'react-native-file-access';

/** A place for a file that is to be shared. Android's share sheet can read only the cache. */
export function shareablePath(fileName: string): string {
  return `${Dirs.CacheDir}/${fileName.replaceAll('/', '-')}`;
}

import { errorCodes, isErrorWithCode, pick, types } from '@react-native-documents/picker';
import { FileSystem } from 'react-native-file-access';
import { shareablePath } from './shareablePath';

export type PickedFile = {
  bytes: number;
  /** Nothing is read until this is called, so a huge file can be refused first. */
  readText(): Promise<string>;
};

export interface Files {
  /** Null when the person closes the picker. */
  pick(): Promise<PickedFile | null>;
  /** Writes UTF-8 text where the share sheet can read it, and returns the file's path. */
  writeForSharing(fileName: string, text: string): Promise<string>;
}

export const files: Files = {
  async pick() {
    try {
      // Any type: a file that came through mail or a messenger has often lost its own.
      const [file] = await pick({ type: types.allFiles });
      // Some of Android's cloud drives give no size.
      return { bytes: file.size ?? 0, readText: () => FileSystem.readFile(file.uri, 'utf8') };
    } catch (error) {
      if (isErrorWithCode(error) && error.code === errorCodes.OPERATION_CANCELED) return null;
      throw error;
    }
  },

  async writeForSharing(fileName, text) {
    const path = shareablePath(fileName);
    await FileSystem.writeFile(path, text, 'utf8');
    return path;
  },
};

import { errorCodes, isErrorWithCode, pick, types } from '@react-native-documents/picker';
import { FileSystem } from 'react-native-file-access';
import { slidAway } from './slidAway';
import { removeIfThere } from './removeIfThere';
import { shareablePath } from './shareablePath';

/** Nothing is read until it is asked for, so a huge file can be refused first. */
export type PickedFile = {
  uri: string;
  bytes: number;
  readText(): Promise<string>;
  readBase64(): Promise<string>;
};

export interface Files {
  /** Null when the person closes the picker. */
  pick(): Promise<PickedFile | null>;
}

export function fileAt(uri: string, bytes: number): PickedFile {
  return {
    uri,
    bytes,
    readText: () => FileSystem.readFile(uri, 'utf8'),
    readBase64: () => FileSystem.readFile(uri, 'base64'),
  };
}

/** Some of Android's cloud drives give no size, but a copy has one. */
export async function measuredCopyOf(uri: string): Promise<PickedFile> {
  const copy = await shareablePath('picked');
  await removeIfThere(copy);
  await FileSystem.cp(uri, copy);
  return fileAt(copy, (await FileSystem.stat(copy)).size);
}

export const files: Files = {
  async pick() {
    try {
      // Any type: a file that came through mail or a messenger has often lost its own.
      const [file] = await pick({ type: types.allFiles });
      await slidAway();
      return file.size ? fileAt(file.uri, file.size) : await measuredCopyOf(file.uri);
    } catch (error) {
      if (isErrorWithCode(error) && error.code === errorCodes.OPERATION_CANCELED) return null;
      throw error;
    }
  },
};

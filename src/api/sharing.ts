import { errorCodes, isErrorWithCode, viewDocument } from '@react-native-documents/viewer';
import { Share } from 'react-native';
import FileShare from 'react-native-share';
import { removeSharedFiles } from './shareablePath';
import { slidAway } from './slidAway';

/** The phone's share sheet and its viewer. Closing the sheet without sharing is not an error. */
export interface Sharing {
  shareText(subject: string, text: string): Promise<void>;
  shareFile(path: string, mimeType: string): Promise<void>;
  /** False when no app on the phone shows this kind of file. */
  viewFile(path: string, mimeType: string): Promise<boolean>;
  /** Not straight after sharing: on Android the other app reads the file in its own time. */
  removeSharedFiles(): Promise<void>;
}

function addressOf(path: string): string {
  return `file://${path.split('/').map(encodeURIComponent).join('/')}`;
}

export const sharing: Sharing = {
  async shareText(subject, text) {
    // Android takes the subject from `title`, and iOS from the options.
    await Share.share({ title: subject, message: text }, { subject });
    await slidAway();
  },

  async shareFile(path, mimeType) {
    await FileShare.open({ url: addressOf(path), type: mimeType, failOnCancel: false });
    await slidAway();
  },

  async viewFile(path, mimeType) {
    try {
      await viewDocument({ uri: addressOf(path), mimeType });
      return true;
    } catch (error) {
      if (isErrorWithCode(error) && error.code === errorCodes.UNABLE_TO_OPEN_FILE_TYPE)
        return false;
      throw error;
    }
  },

  removeSharedFiles,
};

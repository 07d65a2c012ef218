import { Share } from 'react-native';
import FileShare from 'react-native-share';
import { removeSharedFiles } from './shareablePath';

/** The system share sheet. Closing it without sharing is not an error. */
export interface Sharing {
  shareText(subject: string, text: string): Promise<void>;
  shareFile(path: string, mimeType: string): Promise<void>;
  /** Not straight after sharing: on Android the other app reads the file in its own time. */
  removeSharedFiles(): Promise<void>;
}

export const sharing: Sharing = {
  async shareText(subject, text) {
    // Android takes the subject from `title`, and iOS from the options.
    await Share.share({ title: subject, message: text }, { subject });
  },

  async shareFile(path, mimeType) {
    const url = `file://${path.split('/').map(encodeURIComponent).join('/')}`;
    await FileShare.open({ url, type: mimeType, failOnCancel: false });
  },

  removeSharedFiles,
};

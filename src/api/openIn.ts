import { Linking, Platform } from 'react-native';
import { measuredCopyOf, type PickedFile } from './files';
import { removeIfThere } from './removeIfThere';

/** Only Android can hand over text. On iOS that would take a share extension. */
export type Opened = { uri: string } | { text: string };

/** "Open in Landed Late", from another app's share sheet. */
export interface OpenIn {
  /** Also reports what the app was started with. Returns a function that stops listening. */
  onOpen(listener: (opened: Opened) => void): () => void;
  /** Each file can be collected once. */
  collect(uri: string): Promise<PickedFile>;
}

/** MainActivity.kt wraps shared text in a link, because Linking passes on nothing else. */
const TEXT_SCHEME = 'text:';

/** Android lists this app among those that can take a file that it shares or shows. */
const OWN_FILES = 'content://app.landedlate.';

export const openIn: OpenIn = {
  onOpen(listener) {
    function deliver(url?: string | null) {
      if (!url || url.startsWith(OWN_FILES)) return;
      const isText = url.startsWith(TEXT_SCHEME);
      listener(isText ? { text: decodeURIComponent(url.slice(TEXT_SCHEME.length)) } : { uri: url });
    }

    const subscription = Linking.addEventListener('url', ({ url }) => deliver(url));
    Linking.getInitialURL().then(deliver);
    return () => subscription.remove();
  },

  async collect(uri) {
    try {
      return await measuredCopyOf(uri);
    } finally {
      // iOS hands over a copy in Documents/Inbox, which would stay there and be backed up.
      if (Platform.OS === 'ios') await removeIfThere(uri);
    }
  },
};

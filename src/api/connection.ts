import NetInfo from '@react-native-community/netinfo';

export interface Connection {
  /** Asks the phone, never a server. */
  isOnline(): Promise<boolean>;
}

export function createConnection(): Connection {
  // Left alone, the library polls a Google address on iOS.
  NetInfo.configure({ reachabilityShouldRun: () => false });

  return {
    async isOnline() {
      // `fetch` answers from a cache, which goes stale while the app is in the background.
      const { isConnected } = await NetInfo.refresh();
      // Null means that the phone cannot tell, so the person may as well try.
      return isConnected ?? true;
    },
  };
}

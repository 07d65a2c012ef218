import { AppState, Linking } from 'react-native';
import { getLocales } from 'react-native-localize';

export interface Device {
  /** Two-letter language codes, the most wanted first. */
  languages(): string[];
  /** Calls back each time the app returns to the foreground. Returns the way to stop. */
  onForeground(listener: () => void): () => void;
  /** Opens this app's page in the phone's settings. */
  openSettings(): Promise<void>;
}

export const device: Device = {
  languages: () => getLocales().map(locale => locale.languageCode),

  onForeground(listener) {
    const subscription = AppState.addEventListener('change', state => {
      if (state === 'active') listener();
    });
    return () => subscription.remove();
  },

  openSettings: () => Linking.openSettings(),
};

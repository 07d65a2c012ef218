import { Linking } from 'react-native';
import { errors } from './errors';

export interface Links {
  /** Opens a web address in the phone's browser. */
  openInBrowser(url: string): Promise<void>;
  /** Opens a `mailto:` link. False when no mail app takes it. */
  openMail(mailtoUrl: string): Promise<boolean>;
}

export const links: Links = {
  async openInBrowser(url) {
    await Linking.openURL(url);
  },

  async openMail(mailtoUrl) {
    try {
      if (!(await Linking.canOpenURL(mailtoUrl))) return false;
      await Linking.openURL(mailtoUrl);
      return true;
    } catch (error) {
      errors.report('MAIL', error);
      return false;
    }
  },
};

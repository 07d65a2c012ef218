// Hermes has neither crypto.getRandomValues nor Intl.PluralRules, so these come first.
import 'react-native-get-random-values';
import 'intl-pluralrules';

import { AppRegistry } from 'react-native';
import notifee from 'react-native-notify-kit';
import { name } from './app.json';
import { phoneServices } from './src/api/phoneServices';
import { handleNotificationEvent } from './src/api/reminderTaps';
import { App } from './src/App';

function LandedLate() {
  return <App services={phoneServices} />;
}

notifee.onBackgroundEvent(handleNotificationEvent);
AppRegistry.registerComponent(name, () => LandedLate);

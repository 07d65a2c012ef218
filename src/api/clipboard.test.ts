import SystemClipboard from '@react-native-clipboard/clipboard';
import { clipboard } from './clipboard';

jest.mock('@react-native-clipboard/clipboard', () =>
  jest.requireActual('@react-native-clipboard/clipboard/jest/clipboard-mock'),
);

test('puts the text on the clipboard', () => {
  clipboard.copy('ABC123');
  expect(SystemClipboard.setString).toHaveBeenCalledWith('ABC123');
});

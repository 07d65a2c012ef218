import { fireEvent, screen } from '@testing-library/react-native';
import { openApp, shown, tap, valueFor, viewHandling } from '../../../test/support/app';

test.each([
  ['Android’s back button', 'onRequestClose'],
  ['VoiceOver’s escape gesture', 'onAccessibilityEscape'],
])('%s closes a sheet and leaves its screen open', async (_way, event) => {
  await openApp();
  await tap('Settings', 'Chase after');

  await fireEvent(viewHandling(event, screen.getByText('21 days')), event);

  expect(shown()).not.toContain('21 days');
  expect(valueFor('Chase after')).toBe('14 days');
});

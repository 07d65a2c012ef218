import { fireEvent, screen } from '@testing-library/react-native';
import { TextInput } from 'react-native';
import { openApp, shown, tap } from '../../../test/support/app';

/** Counts taps, among them one for each field that the app has not already put the cursor in. */
function createThumb() {
  const hasCursor = label =>
    TextInput.prototype.focus.mock.contexts.at(-1)?.props['aria-label'] === label;

  const thumb = {
    taps: 0,
    async tap(...names) {
      thumb.taps += names.length;
      await tap(...names);
    },
    async type(label, text) {
      if (!hasCursor(label)) thumb.taps += 1;
      await fireEvent.changeText(screen.getByLabelText(label), text);
    },
  };
  return thumb;
}

test('a direct flight delayed last month takes at most 15 taps from Home to Result', async () => {
  await openApp({ today: '2027-01-08' });
  const thumb = createThumb();

  await thumb.tap('Check a flight');
  await thumb.type('From', 'madr');
  await thumb.tap('Madrid (MAD)');
  await thumb.type('Final destination', 'frankf');
  await thumb.tap('Frankfurt (FRA)', 'Next');
  await thumb.type('Airline', 'iber');
  await thumb.tap('Iberia (IB)');
  await thumb.type('Flight number', 'ib1331');
  await thumb.tap('Day it was due to leave', 'December 2026', '20 December 2026', 'Done');
  await thumb.tap('Next', 'Next');
  await thumb.type('Hours', '3');
  await thumb.type('Minutes', '20');
  await thumb.tap('Next', 'Technical fault', 'See my result');

  expect(shown()).toContain('€250 for 1 passenger');
  expect(thumb.taps).toBeLessThanOrEqual(15);
});

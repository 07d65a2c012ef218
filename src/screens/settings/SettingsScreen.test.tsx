import { buildClaim, withHistory } from '../../../dev/samples/buildClaim';
import { onPhone, openApp, restart, shown, tap, valueFor } from '../../../test/support/app';
import { passenger } from '../../../test/support/passenger';

describe('the reminder interval', () => {
  test('is kept after a restart', async () => {
    const phone = await openApp();
    await tap('Settings', 'Chase after, 14 days', '21 days');

    await restart(phone);
    await tap('Settings');

    expect(valueFor('Chase after')).toBe('21 days');
  });

  test('sets when the reminder comes', async () => {
    const phone = await openApp({ claims: [buildClaim()] });
    await tap('Settings', 'Chase after', '7 days', 'Back', 'Madrid to Frankfurt');
    await passenger.markSent();

    await onPhone(() => phone.advanceDays(7));

    expect(phone.notifications()).toMatchObject([{ title: 'Time to chase' }]);
  });
});

describe('notifications', () => {
  test.each([
    ['GRANTED', 'Allowed'],
    ['DENIED', 'Off'],
  ] as const)('can be asked for, and %s then reads "%s"', async (answer, status) => {
    const phone = await openApp();
    phone.setNotificationAnswer(answer);

    await tap('Settings', 'Notifications, Not asked yet');

    expect(valueFor('Notifications')).toContain(status);
  });

  test('once answered, are changed in the phone’s settings', async () => {
    const phone = await openApp();

    await tap('Settings', 'Notifications, Not asked yet', 'Notifications, Allowed');

    expect(phone.settingsOpened()).toBe(true);
  });

  test('once allowed, cover a letter that was sent before', async () => {
    const phone = await openApp({ claims: [withHistory(buildClaim(), ['2027-01-04', 'DEMAND'])] });

    await tap('Settings', 'Notifications');
    await onPhone(() => phone.advanceDays(14));

    expect(phone.notifications()).toMatchObject([{ title: 'Time to chase' }]);
  });
});

test.each([
  ['EU law', '€250 for 1 passenger, under EU law'],
  ['UK law', '£220 for 1 passenger, under UK law'],
])('preferring %s decides a flight that both laws cover', async (law, result) => {
  await openApp();
  await tap('Settings', 'Preferred law', law, 'Back');

  await passenger.checkDelay({ from: 'LHR', to: 'MAD' });

  expect(shown()).toContain(result);
});

test('the data version is shown', async () => {
  await openApp();

  await tap('Settings');

  expect(shown()).toMatch(/Data version \d{4}-\d\d-\d\d/);
});

test.each([
  ['Legal notice', 'It is not legal advice'],
  ['Privacy', 'no advertising and no tracking'],
  ['Data credits', 'airport-data-js'],
])('%s opens its page', async (topic, words) => {
  await openApp();

  await tap('Settings', topic);

  expect(shown()).toContain(words);
});

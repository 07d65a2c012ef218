import { buildClaim, withHistory } from '../../../dev/samples/buildClaim';
import { badge, onPhone, openApp, openClaim, shown, tap, type } from '../../../test/support/app';
import { passenger } from '../../../test/support/passenger';

/** Sent on 8 January, with this answer to the phone's question about notifications. */
async function sendDemand(answer: 'GRANTED' | 'DENIED' = 'GRANTED') {
  const phone = await openClaim(buildClaim());
  phone.setNotificationAnswer(answer);
  await passenger.markSent();
  return phone;
}

/** The titles of the notifications that arrive as these days pass. */
async function arrivingOver(phone, days: number) {
  const earlier = phone.notifications().length;
  await onPhone(() => phone.advanceDays(days));
  return phone
    .notifications()
    .slice(earlier)
    .map(({ title }) => title);
}

describe('permission', () => {
  test('is not asked for before there is a claim', async () => {
    const phone = await openApp();

    await passenger.checkDelay();

    expect(await phone.services.reminders.permissionStatus()).toBe('NOT_ASKED');
  });

  test('is asked for at the first Mark as sent', async () => {
    const phone = await sendDemand();

    expect(await phone.services.reminders.permissionStatus()).toBe('GRANTED');
  });

  test('when denied, a banner gives the date', async () => {
    await sendDemand('DENIED');

    expect(shown()).toContain('Notifications are off, so we can’t remind you on 22 Jan.');
  });

  test('when denied, the banner leads to the phone’s settings', async () => {
    const phone = await sendDemand('DENIED');

    await tap('Open Settings');

    expect(phone.settingsOpened()).toBe(true);
  });

  test('when given later, the banner makes way for the reminder', async () => {
    const phone = await sendDemand('DENIED');

    await onPhone(() => phone.setNotificationAnswer('GRANTED'));

    expect(shown()).not.toContain('Notifications are off');
    expect(await arrivingOver(phone, 14)).toEqual(['Time to chase']);
  });
});

describe('the reminder to chase', () => {
  async function sendDemandOn(day: string) {
    const phone = await openClaim(buildClaim());
    await tap('Mark as sent');
    await passenger.pickDay('Day sent', day);
    await tap('Save');
    return phone;
  }

  test('counts from the day the letter went', async () => {
    const phone = await sendDemandOn('2027-01-02');

    expect(await arrivingOver(phone, 7)).toEqual([]);
    expect(await arrivingOver(phone, 1)).toEqual(['Time to chase']);
  });

  test('is not needed for a letter whose time has already run out', async () => {
    const phone = await sendDemandOn('2026-12-01');

    expect(badge()).toBe('Time to chase');
    expect(await arrivingOver(phone, 30)).toEqual([]);
  });

  test('comes once more after the final notice', async () => {
    const phone = await sendDemand();
    await arrivingOver(phone, 14);

    await tap('Read the final notice');
    await passenger.markSent();

    expect(await arrivingOver(phone, 14)).toEqual(['Time to chase']);
    expect(await arrivingOver(phone, 60)).not.toContain('Time to chase');
  });

  test('is cancelled when the claim is paid', async () => {
    const phone = await sendDemand();

    await tap('Record a reply', 'They paid');
    await type('Amount', '250');
    await tap('Save');

    expect(await phone.services.reminders.pending()).toEqual([]);
  });

  test.each([
    ['the claim is closed', ['More actions', 'Close claim']],
    ['its letter is removed', ['Letter sent', 'Remove this step']],
  ])('is cancelled when %s', async (_when, taps) => {
    const phone = await sendDemand();

    await tap(...taps);

    expect(await arrivingOver(phone, 30)).toEqual([]);
  });

  test('is set again when the claim is reopened', async () => {
    const phone = await sendDemand();

    await tap('More actions', 'Close claim', 'Reopen claim');

    expect(await arrivingOver(phone, 14)).toEqual(['Time to chase']);
  });
});

describe('a deadline of 10 August, nine months after the flight', () => {
  const draft = buildClaim({ flightDate: '2027-11-10' });

  test('brings a reminder 30 days before, though no letter was ever sent', async () => {
    const phone = await openClaim(draft, { today: '2028-07-01' });

    await tap('Turn on reminders');

    expect(await arrivingOver(phone, 9)).toEqual([]);
    expect(await arrivingOver(phone, 2)).toEqual(['Send your claim soon']);
  });

  test('shows on the claim when it is near', async () => {
    await openClaim(draft, { today: '2028-08-01' });

    expect(shown()).toContain('Your claim must reach the airline by 10 Aug 2028.');
  });

  test('no longer shows once the letter has gone', async () => {
    await openClaim(withHistory(draft, ['2028-07-30', 'DEMAND']), { today: '2028-08-01' });

    expect(shown()).not.toContain('10 Aug');
  });
});

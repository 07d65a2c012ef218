import { cancelled } from '../../dev/samples/buildClaim';
import { backupOf, importFile, openWith, ROUTE, sent } from '../faults/support';
import { control, onPhone, openApp, shown, tap } from '../support/app';
import { outcomeOf, verdictFor } from '../support/flights';
import { passenger } from '../support/passenger';

describe.each([
  [
    'a draft from Stockholm',
    { from: 'ARN', to: 'MAD', day: '2027-01-07' },
    '58 days left to tell the airline',
    28,
  ],
  [
    'a claim made 9 days before its deadline',
    { from: 'FCO', to: 'MAD', day: '2026-07-17' },
    '9 days left to go to court',
    2,
  ],
])('%s', (_, flight, warning, daysToReminder) => {
  async function makeTheClaim() {
    const phone = await openApp();
    await passenger.checkDelay(flight);
    await passenger.createClaim();
    return phone;
  }

  test('is warned of on Home', async () => {
    await makeTheClaim();

    await tap('Back');

    expect(shown()).toContain(warning);
  });

  test('gets a reminder', async () => {
    const phone = await makeTheClaim();

    await onPhone(() => phone.advanceDays(daysToReminder));

    expect(phone.notifications()).toHaveLength(1);
  });
});

test('under the 2027 law, Result leads with Italy’s six months', async () => {
  await openApp({ today: '2027-11-03' });

  await passenger.checkDelay({ from: 'FCO', to: 'MAD', day: '2027-11-02' });

  expect(shown()).toMatch(/Claim by\s2 May 2028/);
});

describe('Home promises no reminder', () => {
  test('when notifications are denied', async () => {
    const phone = await openWith([sent()]);

    await onPhone(() => phone.setNotificationAnswer('DENIED'));

    expect(control(ROUTE)).toHaveAccessibleName(
      /Chase on 18 Jan, No reminder: notifications are off/,
    );
  });

  test('for a claim that a reinstall has locked', async () => {
    const phone = await openWith([]);

    await importFile(phone, backupOf({ ...sent(), isFreeClaim: false }));

    expect(control(ROUTE)).toHaveAccessibleName(/Chase on 18 Jan, No reminder until you unlock/);
  });
});

describe('a flight from Madrid on 14 November 2026', () => {
  const facts = { flightDate: '2026-11-14' };

  test.each([
    ['2031-11-14', 'DEADLINE_NEAR'],
    ['2031-11-15', 'TIME_LIMIT'],
  ])('checked on %s is %s', (today, code) => {
    const verdict = verdictFor('MAD-BCN', { ...facts, today });

    expect(
      verdict.failed ?? verdict.reasons.find(reason => reason.code.startsWith('DEADLINE')).code,
    ).toBe(code);
  });
});

test.each([
  ['2028-08-02', 'EUR 250'],
  ['2028-08-03', 'ASKED_TOO_LATE'],
])('under the 2027 law, asking on %s for a flight of 2 November gives %s', (today, outcome) => {
  expect(outcomeOf('MAD-BCN', { flightDate: '2027-11-02', today })).toBe(outcome);
});

test('costs alone are claimed under the law that is still in time', () => {
  const facts = { airline: 'AZ', disruption: cancelled({ noticeDays: 20 }) };

  expect(verdictFor('FCO-LHR', facts).regime).toBe('EU');
  expect(verdictFor('FCO-LHR', { ...facts, today: '2027-06-01' }).regime).toBe('UK');
});

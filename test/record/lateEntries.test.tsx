import { buildClaim, euros, offer, refusal, withHistory } from '../../dev/samples/buildClaim';
import { ROUTE } from '../faults/support';
import { badge, control, onPhone, openApp, openClaim, shown, tap } from '../support/app';
import { sentClaim } from '../support/correspondence';
import { passenger } from '../support/passenger';
import { recordAgreement, recordRefusal } from '../support/pursuing';
import { emailTheAirline } from './sending';

test('a draft with an agreement and a complaint is referred, and takes a decision', async () => {
  await openClaim(buildClaim({}, { details: { address: 'Calle de Ejemplo 1\nMadrid' } }));
  await recordAgreement('250', { on: '2026-11-20' });

  await tap('Letters', 'Complaint');
  await passenger.markSent();
  expect(badge()).toBe('Referred');
  await tap('Record the outcome', 'I won', 'Save');

  expect(badge()).toBe('Won');
});

describe('a letter emailed on 8 January and marked as sent on the 22nd', () => {
  async function markItLate() {
    const phone = await openClaim(buildClaim());
    await emailTheAirline();
    await onPhone(() => phone.advanceDays(14));
    await tap('Mark as sent');
  }

  test('offers the day that it went', async () => {
    await markItLate();

    expect(control('Day sent')).toHaveTextContent(/8 Jan 2027/);
  });

  test('is refused by a refusal of the 21st', async () => {
    await markItLate();
    await tap('Save');

    await recordRefusal('Technical fault', { on: '2027-01-21' });

    expect(badge()).toBe('Refused');
  });
});

test('a refusal and then a goodwill voucher are both answered', async () => {
  await openClaim(
    withHistory(
      sentClaim(),
      ['2026-12-01', refusal('CREW')],
      ['2026-12-02', offer('VOUCHER', euros(50))],
    ),
  );

  await tap('See if it holds', 'Read your answer');
  await passenger.markSent();
  await tap('Decline the offer');
  await passenger.markSent();

  expect(shown()).toContain('Wait for the reply');
});

test.each([
  ['today', '2027-01-08'],
  ['before it was closed', '2026-12-20'],
])('an agreement dated %s reopens a closed claim', async (_, on) => {
  await openClaim(withHistory(sentClaim(), ['2027-01-01', { type: 'CLOSED' }]));

  await recordAgreement('250', { on });
  await tap('Back');

  expect(shown()).toContain('€250 waiting');
});

describe('sent with 14 days in German, and then Settings say 7 days and English', () => {
  async function sendThenChangeSettings() {
    const phone = await openApp({ claims: [buildClaim()] });
    await tap('Settings', 'Letter language', 'Deutsch', 'Back', ROUTE);
    await passenger.markSent();
    await tap(
      'Back',
      'Settings',
      'Chase after',
      '7 days',
      'Letter language',
      'English',
      'Back',
      ROUTE,
    );
    return phone;
  }

  test('the airline still has its 14 days', async () => {
    await sendThenChangeSettings();

    expect(shown()).toContain('Iberia has until 22 Jan');
  });

  test('the final notice is still in German', async () => {
    const phone = await sendThenChangeSettings();

    await onPhone(() => phone.advanceDays(14));
    await tap('Read the final notice');

    expect(shown()).toContain('Sehr geehrte Damen und Herren');
  });
});

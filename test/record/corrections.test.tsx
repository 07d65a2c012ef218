import { screen } from '@testing-library/react-native';
import { buildClaim, euros, payment, refusal, withHistory } from '../../dev/samples/buildClaim';
import { savedClaims } from '../faults/support';
import { badge, openClaim, shown, tap, type } from '../support/app';
import { sentClaim } from '../support/correspondence';
import { passenger } from '../support/passenger';
import { changeAirlineTo } from '../support/pursuing';

describe('€40 recorded for €400, with a letter and a refusal after it', () => {
  const claim = withHistory(
    sentClaim({ passengers: 2 }),
    ['2026-12-01', payment(euros(40))],
    ['2026-12-02', 'BALANCE'],
    ['2026-12-10', refusal('CREW')],
  );

  async function correctThePayment() {
    const phone = await openClaim(claim);
    await tap('€40 received as compensation', 'Correct this step');
    await type('Amount', '400');
    await tap('Save');
    return phone;
  }

  test('is mended by one correction', async () => {
    await correctThePayment();

    await tap('See if it holds', 'Read your answer');

    expect(shown()).toMatch(/On 1 December 2026 I received €400.*Please pay €100 by/s);
  });

  test('keeps the letter and the refusal as they were', async () => {
    const phone = await correctThePayment();

    const [{ events }] = await savedClaims(phone);
    expect(events.slice(2)).toEqual(claim.events.slice(2));
  });
});

test('a step is read whole by tapping it', async () => {
  const note = Array.from({ length: 20 }, (_, line) => `Line ${line}`).join('\n');
  await openClaim(withHistory(sentClaim(), ['2026-12-01', refusal('CREW', note)]));

  await tap(/^Airline refused/);

  expect(screen.getByText(/Line 19/).props.numberOfLines).toBeUndefined();
});

test('a letter’s day can be corrected, and its wait moves with it', async () => {
  await openClaim(withHistory(buildClaim(), ['2027-01-08', 'DEMAND']));

  await tap('Letter sent', 'Correct the day');
  await passenger.pickDay('Day', '2027-01-02');
  await tap('Save');

  expect(shown()).toContain('Iberia has until 16 Jan');
});

describe('a payment recorded by mistake', () => {
  const claim = withHistory(
    sentClaim(),
    ['2026-12-01', payment(euros(250))],
    ['2026-12-05', refusal('CREW')],
  );
  const PAYMENT = '€250 received as compensation';

  test('can be removed, leaving the refusal after it', async () => {
    await openClaim(claim);

    await tap(PAYMENT, 'Remove this step');

    expect(badge()).toBe('Refused');
  });

  test('can be brought back', async () => {
    await openClaim(claim);

    await tap(PAYMENT, 'Remove this step', PAYMENT, 'Bring it back');

    expect(badge()).toBe('Paid');
  });
});

test('changing the airline back restores its letters, replies and case number', async () => {
  const claim = sentClaim({}, { details: { caseNumber: '18822043' } });
  await openClaim(withHistory(claim, ['2026-12-01', refusal('CREW')]));
  await changeAirlineTo('Lufthansa');
  await tap('Start again');

  await changeAirlineTo('Iberia');
  await tap('Change back', 'Letters', 'Final notice');

  expect(shown()).toMatch(
    /18822043.*I wrote to you about this flight on 16 November 2026\. You refused the claim on 1 December 2026/s,
  );
});

test('a long history shows its first steps on request', async () => {
  const refusals = Array.from({ length: 10 }, () => ['2026-11-20', refusal('CREW')]);
  await openClaim(withHistory(sentClaim(), ...refusals));

  await tap('Show earlier steps', 'Letter sent');

  expect(shown()).toContain('Please pay €250 by 30 November 2026');
});

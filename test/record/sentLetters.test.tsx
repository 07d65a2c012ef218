import { buildClaim, cancelled, carrier, withHistory } from '../../dev/samples/buildClaim';
import { onPhone, openClaim, shown, tap } from '../support/app';
import { passenger } from '../support/passenger';
import { addExpenses, changePassengers, recordPayment } from '../support/pursuing';
import { makeAPdf } from './sending';

async function textKeptAsSent() {
  await tap('Letter sent');
  return shown();
}

describe('after a PDF is made and a hotel added', () => {
  async function markSentAfterAChange() {
    await openClaim(buildClaim({ disruption: cancelled() }));
    await makeAPdf();
    await addExpenses(['Hotel', '120']);
    await tap('Mark as sent');
  }

  test('nothing is marked as sent until the passenger says which version went', async () => {
    await markSentAfterAChange();

    await tap('Save');

    expect(shown()).toContain('Choose the version that you sent');
  });

  test.each([
    ['Version 1', '€250'],
    ['The letter as it reads now', '€370'],
  ])('choosing "%s" keeps the letter for %s', async (version, sum) => {
    await markSentAfterAChange();

    await tap(version, 'Save');

    expect(await textKeptAsSent()).toContain(`Please pay ${sum} by`);
  });
});

test('a letter that is removed and marked as sent again is still the PDF that went', async () => {
  const phone = await openClaim(buildClaim());
  await makeAPdf();
  await passenger.markSent();
  await onPhone(() => phone.advanceDays(3));
  await tap('Letter sent', 'Remove this step');

  await passenger.markSent();

  expect(await textKeptAsSent()).toContain('Please pay €250 by 22 January 2027');
});

test.each([
  ['the flight is edited', () => changePassengers('One more passenger'), '€500'],
  ['a payment is recorded', () => recordPayment('100', { on: '2027-01-02' }), '€150'],
])('once %s, an email to the airline asks for today’s sum', async (_, change, sum) => {
  const takesEmail = buildClaim({ airline: carrier('UX') });
  const phone = await openClaim(withHistory(takesEmail, ['2027-01-04', 'DEMAND']));
  await change();

  await tap('Email the airline');

  expect(decodeURIComponent(phone.mailLinks()[0])).toContain(`Please pay ${sum} by 22 January`);
});

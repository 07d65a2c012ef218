/** Real situations, retold without personal details. The expected outcomes are model-labelled. */
import { onPhone, openApp, shown, tap, type, valueFor } from '../support/app';
import { passenger } from '../support/passenger';
import {
  addExpenses,
  claimAndSend,
  giveAddress,
  recordPayment,
  recordRefusal,
  referAndWin,
} from '../support/pursuing';

const BRITISH_AIRWAYS = { airline: 'British Airways', number: 'BA268' };
const EASYJET_UK = { airline: 'U2', number: 'EZY3412' };

test('a refusal for "operational reasons" gets a rebuttal, then CEDR rather than the CAA', async () => {
  const phone = await openApp();
  await passenger.checkCancellation({
    ...BRITISH_AIRWAYS,
    from: 'LAX',
    to: 'LHR',
    noticeDays: 4,
    minutesLate: 270,
    reason: 'NONE',
  });
  await claimAndSend();

  await recordRefusal('“Operational reasons”');
  await tap('See if it holds');
  expect(shown()).toContain('That doesn’t hold');
  await tap('Read your answer');
  expect(shown()).toMatch(/relying on “operational reasons”.*Please pay £520/s);

  await passenger.markSent();
  await onPhone(() => phone.advanceDays(14));
  await tap('See how to refer it', 'Open its website');
  expect(phone.browserLinks()).toEqual(['https://www.cedr.com/consumer/aviation/']);

  await referAndWin();
  await recordPayment('520');
  expect(shown()).toContain('British Airways paid £520');
});

test('a repaid hotel leaves the claim open for the compensation', async () => {
  await openApp();
  await passenger.checkDelay({
    ...BRITISH_AIRWAYS,
    from: 'LHR',
    to: 'BOS',
    minutesLate: 24 * 60,
    passengers: 2,
  });
  await passenger.createClaim();
  await addExpenses(['Hotel', '180']);
  await passenger.markSent();

  await recordRefusal('“Extraordinary circumstances”');
  await recordPayment('180');

  expect(valueFor('Received')).toBe('£180');
  expect(valueFor('Still owed')).toBe('£1,040');
  await tap('See if it holds', 'Read your answer');
  expect(shown()).toContain('Please pay £1,040 by');
});

test('a family’s compensation and expenses go in one letter, under UK law', async () => {
  await openApp();
  await passenger.checkCancellation({
    ...EASYJET_UK,
    from: 'FAO',
    to: 'LPL',
    passengers: 4,
    reason: 'NONE',
  });
  expect(shown()).toMatch(/£350 .*under UK law.*EU law also applies/s);

  await passenger.createClaim();
  await addExpenses(['Hotel', '700'], ['Replacement tickets', '1,800.00']);
  await tap('Read the letter');

  expect(shown()).toContain('£350 per passenger. For 4 passengers, that makes £1,400.');
  expect(shown()).toContain('- Hotel: £700\n- Replacement tickets: £1,800');
  expect(shown()).toMatch(/Please pay £3,900 by.*refer it to AviationADR/);
});

test('a claim blamed on an air traffic strike is Weak, yet its letter demands proof', async () => {
  await openApp();
  await passenger.checkDelay({
    ...EASYJET_UK,
    from: 'AGP',
    to: 'BRS',
    minutesLate: 48 * 60,
    passengers: 8,
    reason: 'STRIKE_EXTERNAL',
  });
  expect(shown()).toContain('Weak claim');

  await passenger.createClaim();
  await tap('Read the letter');

  expect(shown()).toContain('£350 per passenger. For 8 passengers, that makes £2,800.');
  expect(shown()).toContain('please send me proof of the cause');
});

test('a voucher sent in place of money gets a letter that insists on cash', async () => {
  await openApp();
  await passenger.checkDelay();
  await claimAndSend();

  await tap('They have answered', 'They made an offer', 'A voucher');
  await type('Amount', '250');
  await tap('Save');
  expect(valueFor('Still owed')).toBe('€250');
  await tap('Decline the offer');

  expect(shown()).toMatch(/a voucher for €250\. I decline it\..*Article 7\(3\).*bank transfer/);
});

test('being turned away over a valid passport is denied boarding', async () => {
  await openApp();
  await passenger.startCheck({ ...EASYJET_UK, from: 'LGW', to: 'LJU' });
  await tap('I was denied boarding', 'Next');
  await tap('They rejected valid documents', 'No, nothing was offered', 'Next');
  await passenger.finishCheck({ reason: null });

  await passenger.createClaim();
  await tap('Read the letter');

  expect(shown()).toMatch(/although they were valid.*C-584\/18.*Please pay £220/s);
});

test('a halved sum that was agreed and never paid is chased', async () => {
  const phone = await openApp();
  await passenger.checkDelay({
    from: 'MXP',
    to: 'JFK',
    airline: 'Emirates',
    number: 'EK205',
    minutesLate: 232,
    passengers: 2,
  });
  expect(shown()).toContain('Halved from €600');
  await claimAndSend();

  await tap('They have answered', 'They agreed to pay');
  await type('Amount', '600');
  await tap('Save');
  await onPhone(() => phone.advanceDays(70));
  expect(shown()).toContain('Chase the agreed sum');
  await tap('Read the letter');

  expect(shown()).toContain('On 8 January 2027 you agreed to pay €600 on this claim.');
});

test('a refusal that blames lightning after maintenance is asked why the story changed', async () => {
  await openApp();
  await passenger.checkCancellation({
    from: 'LHR',
    to: 'YVR',
    airline: 'Air Canada',
    number: 'AC861',
    minutesLate: 360,
  });
  await claimAndSend();

  await recordRefusal('Lightning');
  await tap('See if it holds');
  expect(shown()).toContain('Their story has changed');
  await tap('Read your answer');

  expect(shown()).toMatch(
    /given earlier was a technical fault.*technical records.*Please pay £520/s,
  );
});

test('after an air traffic failure, expenses alone are claimed and totalled by currency', async () => {
  await openApp();
  await passenger.checkCancellation({
    ...EASYJET_UK,
    from: 'PMI',
    to: 'LGW',
    passengers: 4,
    reason: 'ATC',
  });
  expect(shown()).toContain('a hotel and the ride to it are due whatever the cause');

  await tap('Claim expenses only');
  await passenger.enterDetails();
  await tap('Save claim');
  await addExpenses(
    ['Replacement tickets', '€ 450'],
    ['Transport', '€ 250'],
    ['Replacement tickets', '£400'],
  );
  await tap('Read the letter');

  expect(shown()).toContain('Please pay €700 and £400 by');
  expect(shown()).not.toContain('per passenger');
});

test('an airline that loses and does not pay gets 14 days, and then there is the case file', async () => {
  const phone = await openApp();
  await passenger.checkDelay({ from: 'MAN', to: 'TFS', airline: 'TUI Airways', number: 'BY2514' });
  await claimAndSend();
  await recordRefusal('Technical fault');
  await tap('Take it further');
  await referAndWin();

  await onPhone(() => phone.advanceDays(30));
  await tap('Read the letter');
  await giveAddress();
  expect(shown()).toMatch(
    /found in my favour.*Please pay £350 by 21 February 2027\. That gives you 14 days\./s,
  );

  await passenger.markSent();
  await onPhone(() => phone.advanceDays(14));
  expect(valueFor('Next step')).toBe('Go to court');
  await tap('Case file');
  expect(phone.sharedFiles()).toMatchObject([
    {
      name: 'Case-file-BY-2514-2026-11-14.pdf',
      content: expect.stringMatching(
        /Decided for the passenger.*Letter 2, as sent on 7 February 2027/s,
      ),
    },
  ]);
});

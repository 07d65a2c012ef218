import { buildClaim, cancelled } from '../../dev/samples/buildClaim';
import { savedClaims, sent } from '../faults/support';
import { badge, control, openApp, openClaim, shown, tap, type } from '../support/app';
import { sentClaim } from '../support/correspondence';
import { passenger } from '../support/passenger';
import { recordAgreement, recordPayment } from '../support/pursuing';

describe('8000 typed against €800', () => {
  const claim = sentClaim({ to: 'ATH', passengers: 2 });

  test('is asked about before it is saved', async () => {
    const phone = await openClaim(claim);

    await recordPayment('8000');

    expect(shown()).toContain('That is more than the €800 that you were owed');
    expect(await savedClaims(phone)).toEqual([claim]);
  });

  test('is saved if the passenger insists', async () => {
    await openClaim(claim);
    await recordPayment('8000');

    await tap('Save anyway');

    expect(badge()).toBe('Paid');
  });

  test('is asked about in another currency too', async () => {
    await openClaim(claim);

    await recordAgreement('£8000');

    expect(shown()).toContain('Is £8,000 right?');
  });
});

describe('an expense dated a month before the flight', () => {
  async function enter(kind) {
    await openClaim(buildClaim({ disruption: cancelled() }));
    await tap('Expenses', 'Add an expense', kind);
    await type('Amount', '80');
    await passenger.pickDay('Day you paid (optional)', '2026-10-14');
    await tap('Save');
  }

  test('is asked about', async () => {
    await enter('Hotel');

    expect(shown()).toContain('Did you pay that before the flight?');
  });

  test('is not asked about when it is the unused ticket', async () => {
    await enter('Unused ticket');

    expect(control('Unused ticket')).toHaveTextContent(/€80/);
  });
});

test('a referral before the forum opens is questioned, with the day that it opens', async () => {
  await openClaim(sent());

  await tap('Take it further', 'I have handed my case over');

  expect(shown()).toContain('They take the case only from 4 Feb 2027');
});

test('the same flight and booking a second time is asked about', async () => {
  await openApp({ claims: [buildClaim()], unlocked: true });
  await passenger.checkDelay();
  await tap('Create claim');
  await passenger.enterDetails({ bookingRef: 'k7xq 2m' });

  await tap('Save claim');

  expect(shown()).toContain('You have this claim already');
});

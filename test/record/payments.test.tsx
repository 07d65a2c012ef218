import {
  agreement,
  cancelled,
  cost,
  euros,
  payment,
  pounds,
  withEdit,
  withHistory,
} from '../../dev/samples/buildClaim';
import { badge, onPhone, openClaim, shown, tap, type, valueFor } from '../support/app';
import { sentClaim } from '../support/correspondence';
import { changePassengers, recordAgreement, recordPayment } from '../support/pursuing';

const withMeal = () => sentClaim({}, { costs: [cost('MEALS', euros(50))] });
const forCostsAlone = (...costs) =>
  sentClaim({ disruption: cancelled({ noticeDays: 20 }) }, { costs });
const IN_FULL = 'I accept this as payment in full';

test('a payment dated the day before its agreement leaves only the meal to ask for', async () => {
  const phone = await openClaim(withMeal(), { today: '2026-12-10' });
  await recordAgreement('250');
  await recordPayment('250', { on: '2026-12-09' });

  await onPhone(() => phone.advanceDays(14));
  await tap('Read the letter');

  expect(shown()).toContain('Please pay €50 by');
});

test('an agreement entered after its payment counts as paid', async () => {
  await openClaim(withMeal());
  await recordPayment('250', { on: '2026-12-10' });

  await recordAgreement('250', { on: '2026-12-01' });
  await tap('Letters', 'Final notice');

  expect(shown()).toContain('Please pay €50 by');
  expect(shown()).not.toContain('still waiting');
});

test('€500 agreed for two is chased as €250 once the claim is for one', async () => {
  await openClaim(withHistory(sentClaim({ passengers: 2 }), ['2026-12-01', agreement(euros(500))]));

  await changePassengers('One passenger fewer');
  await tap('Read the letter');

  expect(shown()).toMatch(/still waiting for €250\..*Please pay €250 by/s);
});

test('pounds paid for all but the train leave the train open', async () => {
  await openClaim(
    forCostsAlone(
      cost('HOTEL', euros(400)),
      cost('MEALS', euros(94)),
      cost('REPLACEMENT', euros(222), { description: 'train' }),
    ),
  );

  await recordPayment('£432.03', { ticks: ['Hotel', 'Meals', IN_FULL] });
  await tap('Read the letter');

  expect(shown()).toMatch(/train: €222.*I received £432\.03.*Please pay €222 by/s);
  expect(shown()).not.toContain('€400');
});

describe('€150 and £40 of expenses', () => {
  const claim = forCostsAlone(cost('HOTEL', euros(150)), cost('MEALS', pounds(40)));

  test('are settled by one payment of £169', async () => {
    await openClaim(claim);

    await recordPayment('£169', { ticks: ['Hotel', 'Meals', IN_FULL] });

    expect(badge()).toBe('Paid');
  });

  test('take no payment in pounds until the passenger says what is left', async () => {
    await openClaim(claim);

    await recordPayment('£100', { ticks: ['Hotel', 'Meals'] });

    expect(shown()).toContain('Say how much is still owed');
  });

  test('are left with what the passenger says', async () => {
    await openClaim(claim);
    await recordPayment('£100', { ticks: ['Hotel', 'Meals'] });

    await type('Still owed in EUR', '81');
    await type('Still owed in GBP', '0');
    await tap('Save', 'Read the letter');

    expect(shown()).toMatch(/Hotel: €150, of which €81 is unpaid.*Please pay €81 by/s);
  });
});

test('a payment that could be for either item is not saved until the passenger says which', async () => {
  await openClaim(withMeal());

  await recordPayment('40');

  expect(shown()).toContain('Tick what the money is for');
});

test('a switch to UK law after a payment in euros asks what that payment settled', async () => {
  const claim = sentClaim({ to: 'LHR' });
  const paid = withHistory(claim, ['2026-12-01', payment(euros(250))]);
  await openClaim(withEdit(paid, { chosenLaw: 'UK' }, '2026-12-02'));

  await tap('Open the payment', IN_FULL, 'Save');

  expect(badge()).toBe('Paid');
});

describe('€200 accepted in full for €250, on a claim that has since doubled', () => {
  async function startCorrecting(amount = '200') {
    await openClaim(sentClaim());
    await recordPayment(amount, { ticks: [IN_FULL] });
    await changePassengers('One more passenger');
    await tap(/200 received/, 'Correct this step');
  }

  test('still settles €250, and no more, when its amount is corrected', async () => {
    await startCorrecting();

    await type('Amount', '210');
    await tap('Save');

    expect(valueFor('Still owed')).toBe('€250');
  });

  test('still settles €250 if it came in pounds', async () => {
    await startCorrecting('£200');

    await type('Amount', '£210');
    await tap('Save');

    expect(valueFor('Still owed')).toBe('€250');
  });

  test('counts as €200 once the acceptance is taken back', async () => {
    await startCorrecting();

    await tap(IN_FULL, 'Save');

    expect(valueFor('Still owed')).toBe('€300');
  });

  test('counts for all of an amount that is corrected to more than €250', async () => {
    await startCorrecting();

    await type('Amount', '400');
    await tap('Save');

    expect(valueFor('Still owed')).toBe('€100');
  });
});

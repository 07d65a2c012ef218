import { buildBagClaim } from '../../../dev/samples/bags';
import { buildClaim, cost, euros, payment, withHistory } from '../../../dev/samples/buildClaim';
import { openClaim, shown } from '../../../test/support/app';
import { letterText } from '../../../test/support/correspondence';

const wages = cost('WAGES', euros(180));
const meal = cost('MEALS', euros(20));
const coat = cost('CONTENTS', euros(400));

const partPaidBag = withHistory(
  buildBagClaim({}, { costs: [coat] }),
  ['2026-12-24', 'DEMAND'],
  ['2027-01-02', payment(euros(100), [coat.id])],
);

describe('a letter’s account', () => {
  const demanded = costs => withHistory(buildClaim({}, { costs }), ['2026-11-16', 'DEMAND']);

  test.each([
    ['expenses of €20', [meal]],
    ['damages of €180', [wages]],
    ['expenses and losses of €200', [meal, wages]],
  ])('has %s beside the compensation', (words, costs) => {
    expect(letterText(demanded(costs), 'FINAL_NOTICE')).toMatch(
      new RegExp(`Compensation of €250.*${words}`),
    );
  });

  test('has damages once only lost wages are open', () => {
    const claim = withHistory(demanded([wages]), ['2026-12-01', payment(euros(250))]);

    expect(letterText(claim, 'BALANCE')).toContain('Damages of €180 remain unpaid');
  });

  test('gives a payment for lost contents as one for losses', () => {
    expect(letterText(partPaidBag, 'BALANCE')).toContain('I received €100 for losses');
  });
});

describe('the screen of a claim for lost contents', () => {
  test('counts them as losses', async () => {
    await openClaim(partPaidBag);

    expect(shown()).toMatch(/Losses\s+€400/);
  });

  test('shows a payment as one for losses', async () => {
    await openClaim(partPaidBag);

    expect(shown()).toContain('€100 received for losses');
  });
});

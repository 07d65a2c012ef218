import {
  buildClaim,
  carrier,
  downgraded,
  euros,
  pounds,
  withHistory,
} from '../../../dev/samples/buildClaim';
import { everyCourtPaper } from '../../../dev/samples/courtPapers';
import { livingIn } from '../../../dev/samples/courtSteps';
import { openClaim, shown, tap, type } from '../../../test/support/app';
import { listCourts } from '../../../test/support/suing';
import { FIXED_MILES } from '../../utils/claims/items';
import { ENGLAND } from '../../utils/court/venues';
import { MILES, moneyOf } from '../../utils/money/money';

/** Each is owed 45,000 miles, and three quarters of the money. */
const fromLondon = money => ({ from: 'LHR', airline: carrier('BA'), ...toNewYork(pounds(money)) });
const fromAmsterdam = money => ({
  from: 'AMS',
  airline: carrier('KL'),
  ...toNewYork(euros(money)),
});
const toNewYork = money => ({ to: 'JFK', disruption: { ...downgraded(money), miles: 60_000 } });

describe('on the way to court', () => {
  async function listCourtsFor(facts) {
    await openClaim(withHistory(buildClaim(facts), ['2026-11-16', 'DEMAND']));
    await listCourts('England');
  }

  test('no fee is given until the miles have a price', async () => {
    await listCourtsFor(fromLondon(200));

    expect(shown()).toContain('The fee depends on your sum');
  });

  test('no bank charge is asked for miles', async () => {
    await listCourtsFor(fromLondon(0));
    await tap('England and Wales', 'Give the amounts in GBP');

    expect(shown()).toContain('what it would cost to buy this many');
    expect(shown()).not.toContain('your bank');
  });

  test('the fee is that of their price', async () => {
    await listCourtsFor(fromLondon(0));
    await tap('England and Wales', 'Give the amounts in GBP');
    await type('Miles: 45,000 miles', '800');
    await tap('Save');

    expect(shown()).toMatch(/Court fee\s+£70/);
  });
});

describe('the papers', () => {
  function paperFor(facts, home, charged) {
    const charges = [{ itemId: FIXED_MILES, price: moneyOf(45_000, MILES), charged }];
    return everyCourtPaper(buildClaim(facts, livingIn(home, { charges })), 'en', '2027-01-08')[0]
      .text;
  }

  test.each([
    [0, '£800'],
    [200, '£950'],
  ])('for miles and £%i ask for interest on %s', (money, sum) => {
    expect(paperFor(fromLondon(money), ENGLAND, pounds(800))).toContain(
      `at 8% a year on ${sum} from`,
    );
  });

  test.each([
    [0, '€800'],
    [200, '€950'],
  ])('for miles and €%i ask for %s where we know no procedure', (money, sum) => {
    expect(paperFor(fromAmsterdam(money), 'NL', euros(800))).toContain(
      `to pay ${sum}. I claim statutory interest on ${sum} from`,
    );
  });
});

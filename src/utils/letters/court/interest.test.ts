import { buildBagClaim } from '../../../../dev/samples/bags';
import { buildClaim, carrier, cost, pounds, withHistory } from '../../../../dev/samples/buildClaim';
import { livingIn } from '../../../../dev/samples/courtSteps';
import { planAt } from '../../claims/court/plan';
import { ENGLAND } from '../../court/venues';
import { courtBriefFor, interestAskedFor } from './parts';

const TODAY = '2027-01-08';

function interestIn(venue, claim) {
  const plan = planAt({ ...claim, ...livingIn(venue) }, { venue, procedure: null }, TODAY);
  return interestAskedFor(
    courtBriefFor(claim, plan, '', { language: 'en', date: TODAY, intervalDays: 14 }),
  );
}

describe('suing while the airline still has time to pay', () => {
  const demandedLately = facts => withHistory(buildClaim(facts), ['2027-01-04', 'DEMAND']);

  test('asks for German interest from the paper’s own day', () => {
    expect(interestIn('DE', demandedLately({ from: 'BER', to: 'MAD' }))).toBe(
      'I claim statutory interest on €400 from 8 January 2027 until payment.',
    );
  });

  test('gives no figure of nothing in Austria, whose rate is known', () => {
    expect(interestIn('AT', demandedLately({ from: 'VIE', to: 'MAD' }))).toBe(
      'I claim statutory interest on €400 from 8 January 2027 until payment.',
    );
  });
});

describe('English interest for a lost bag', () => {
  const lostBag = item => buildBagClaim({ to: 'LHR', airline: carrier('BA') }, { costs: [item] });

  test('runs from the flight on contents that have no date', () => {
    expect(interestIn(ENGLAND, lostBag(cost('CONTENTS', pounds(500))))).toContain(
      'from 1 December 2026 to 8 January 2027, which is £4.16',
    );
  });

  test('is only a daily amount on something bought on the paper’s own day', () => {
    expect(
      interestIn(ENGLAND, lostBag(cost('PURCHASES', pounds(500), { paidOn: TODAY }))),
    ).toContain('at 8% a year on £500 from 8 January 2027, which is £0.11 a day, until judgment');
  });
});

import { buildBagClaim } from '../../dev/samples/bags';
import { carrier, cost, pounds } from '../../dev/samples/buildClaim';
import { livingIn } from '../../dev/samples/courtSteps';
import { planAt } from '../../src/utils/claims/court/plan';
import { ENGLAND } from '../../src/utils/court/venues';
import { particularsOfClaim } from '../../src/utils/letters/court/particulars';
import { courtBriefFor } from '../../src/utils/letters/court/parts';

test('a bag lost on the way to London is sued for there, under the Convention', () => {
  const claim = buildBagClaim(
    { from: 'YUL', to: 'LHR', airline: carrier('AC') },
    { costs: [cost('CONTENTS', pounds(640))], ...livingIn(ENGLAND) },
  );
  const date = '2027-03-01';
  const plan = planAt(claim, { venue: ENGLAND, procedure: null }, date);

  const text = particularsOfClaim(
    courtBriefFor(claim, plan, '', { language: 'en', date, intervalDays: 14 }),
  );

  expect(text).toContain('damages of £640 under the Montreal Convention (Article 17(2))');
});

import { buildClaim, carrier } from '../../../dev/samples/buildClaim';
import { openClaim, shown, tap } from '../../../test/support/app';
import { FROM_LONDON, sentClaim } from '../../../test/support/correspondence';

test.each([
  ['Portugal, where the limit is disputed,', { from: 'LIS' }, true],
  ['Scotland', { from: 'EDI', airline: carrier('BA') }, true],
  ['Spain', {}, false],
  ['Germany', { from: 'MUC' }, false],
  ['England', FROM_LONDON, false],
])('the deadline in %s is called cautious only if it is', async (_where, facts, isCautious) => {
  await openClaim(buildClaim(facts));

  await tap('Flight and sum');

  expect(shown().includes('on the cautious side')).toBe(isCautious);
});

test('the warning of a cautious deadline says that the real limit may be longer', async () => {
  await openClaim(sentClaim({ from: 'FCO' }), { today: '2027-05-01' });

  expect(shown()).toContain('To be safe, go to court by 14 May 2027. That date is cautious');
});

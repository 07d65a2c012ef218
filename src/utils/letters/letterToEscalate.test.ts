import { buildBagClaim } from '../../../dev/samples/bags';
import { cost, euros, withHistory } from '../../../dev/samples/buildClaim';
import { letterToEscalate } from './letterToEscalate';

test('after a complaint about a bag, taking it further starts with the demand', () => {
  const costs = [cost('PURCHASES', euros(90))];
  const claim = withHistory(buildBagClaim({ receivedOn: '2026-12-03' }, { costs }), [
    '2026-12-04',
    'BAG_LATE',
  ]);

  expect(letterToEscalate(claim, '2026-12-05')).toBe('DEMAND');
});

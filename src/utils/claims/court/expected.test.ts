import { buildClaim, cancelled } from '../../../../dev/samples/buildClaim';
import { daysOpenTo } from './expected';

test('a filing can be dated from the cancellation, though the flight is still to come', () => {
  const claim = buildClaim({
    flightDate: '2027-03-01',
    disruption: cancelled({ noticeDays: 120, wish: 'REFUND' }),
  });

  expect(daysOpenTo({ claim, kind: 'FILED' }, '2027-01-08')).toEqual({
    earliest: '2026-11-01',
    latest: '2027-01-08',
  });
});

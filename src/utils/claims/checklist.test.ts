import {
  buildClaim,
  cancelled,
  cost,
  euros,
  payment,
  refusal,
  withHistory,
} from '../../../dev/samples/buildClaim';
import { withAttachmentsOfReply } from './attachments';
import { documentsLacking } from './checklist';

const kindsLacking = claim => documentsLacking(claim).map(({ kind }) => kind);

test('a delay needs the booking, the boarding pass and the airline’s message', () => {
  expect(kindsLacking(buildClaim())).toEqual(['BOOKING', 'BOARDING_PASS', 'NOTICE']);
});

test('nobody is asked for the boarding pass of a flight cancelled days before', () => {
  expect(kindsLacking(buildClaim({ disruption: cancelled({ noticeDays: 5 }) }))).toEqual([
    'BOOKING',
    'NOTICE',
  ]);
});

test('an expense needs its receipt', () => {
  const meal = cost('MEALS', euros(9));

  expect(documentsLacking(buildClaim({}, { costs: [meal] }))).toContainEqual({
    kind: 'RECEIPT',
    costId: meal.id,
  });
});

test('the first refusal’s document does not stand for the second', () => {
  const twice = withHistory(
    buildClaim(),
    ['2026-12-01', refusal('CREW')],
    ['2026-12-09', refusal('ATC')],
  );
  const [first, second] = twice.events;

  const claim = withAttachmentsOfReply(twice, first.id, [{ id: 'a', kind: 'REPLY' }]);

  expect(documentsLacking(claim).flatMap(({ eventId }) => eventId ?? [])).toEqual([second.id]);
});

test('a paid claim lacks nothing', () => {
  expect(kindsLacking(withHistory(buildClaim(), ['2026-12-01', payment(euros(250))]))).toEqual([]);
});

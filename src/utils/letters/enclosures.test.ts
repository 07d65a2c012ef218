import {
  buildClaim,
  cancelled,
  carrier,
  cost,
  euros,
  payment,
  receipt,
  refusal,
  withEdit,
  withHistory,
} from '../../../dev/samples/buildClaim';
import { letterText } from '../../../test/support/correspondence';
import { withAttachmentsOfReply } from '../claims/attachments';
import { withEnteredCost } from '../claims/costChanges';
import { withRemoved } from '../claims/steps';
import { toText } from '../documents/toText';
import { enclosuresFor } from './enclosures';
import { exhibitsOf } from './exhibits';
import { writeLetter } from './writeLetter';

const picture = (kind, id = kind) => ({ id, kind, fileName: `${id}.jpg`, mimeType: 'image/jpeg' });
const hotel = cost('HOTEL', euros(80));
const bill = receipt('hotel.jpg', hotel);
const refused = withHistory(
  buildClaim(
    { disruption: cancelled() },
    { costs: [hotel], attachments: [bill, picture('BOOKING')] },
  ),
  ['2026-11-16', 'DEMAND'],
  ['2026-12-01', refusal('CREW')],
);
const refusalId = refused.events.at(-1).id;
const claim = withAttachmentsOfReply(refused, refusalId, [picture('REPLY')]);

const kindsOf = attachments => attachments.map(({ kind }) => kind);
const textOf = (attachments, kind) =>
  toText(
    writeLetter(buildClaim({}, { attachments }), kind, {
      language: 'en',
      date: '2027-01-08',
      intervalDays: 14,
    }),
  );

test.each([
  ['REBUTTAL', ['RECEIPT', 'BOOKING']],
  ['COMPLAINT', ['RECEIPT', 'BOOKING', 'REPLY']],
  ['AUTHORISATION', []],
])('%s encloses %j', (kind, kinds) => {
  expect(kindsOf(enclosuresFor(claim, kind))).toEqual(kinds);
});

test('the receipt of a repaid expense is not sent again', () => {
  const repaid = withHistory(claim, ['2026-12-05', payment(euros(80), [hotel.id])]);

  expect(kindsOf(enclosuresFor(repaid, 'BALANCE'))).toEqual(['BOOKING']);
});

test('a letter with no documents does not speak of any', () => {
  expect(textOf([], 'DEMAND')).not.toContain('Enclosure');
});

test('two boarding passes share a line', () => {
  const passes = [picture('BOARDING_PASS', 'a'), picture('BOARDING_PASS', 'b')];

  expect(textOf(passes, 'DEMAND')).toContain('Enclosures:\n\n- Boarding pass (2 documents)');
});

test('the version for a web form names them in one line', () => {
  const attachments = [picture('BOOKING'), picture('BOARDING_PASS')];

  expect(textOf(attachments, 'SHORT_DEMAND')).toContain(
    'Enclosures: Booking confirmation, Boarding pass',
  );
});

test('editing an expense leaves every exhibit its number', () => {
  const edited = withEnteredCost(claim, { cost: hotel, attachments: [bill], wasRepaid: false });

  expect(exhibitsOf(edited)).toEqual(exhibitsOf(claim));
});

test('the document of a removed reply is no exhibit', () => {
  expect(kindsOf(exhibitsOf(withRemoved(claim, refusalId, true)))).toEqual(['RECEIPT', 'BOOKING']);
});

test('it comes back with the reply', () => {
  const restored = withRemoved(withRemoved(claim, refusalId, true), refusalId, false);

  expect(exhibitsOf(restored)).toEqual(exhibitsOf(claim));
});

test('a former airline’s refusal is not passed off as this airline’s', () => {
  const moved = withEdit(claim, { airline: carrier('LH') }, '2026-12-02');
  const sent = withHistory(moved, ['2026-12-03', 'DEMAND']);

  expect(letterText(sent, 'COMPLAINT')).toMatch(/- Refusal of 1\sDecember\s2026: .*Iberia/);
});

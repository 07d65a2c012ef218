import {
  buildClaim,
  cancelled,
  cost,
  euros,
  receipt,
  refusal,
  withHistory,
} from '../../../dev/samples/buildClaim';
import { sentClaim } from '../../../test/support/correspondence';
import { withRemoved } from '../claims/steps';
import { toHtml } from '../documents/toHtml';
import { caseFile } from './caseFile';

const hotel = cost('HOTEL', euros(80));
const claim = withHistory(
  sentClaim({}, { costs: [hotel], attachments: [receipt('hotel.jpg', hotel)] }),
  ['2026-12-01', refusal('CREW', 'The captain was ill.')],
);

const fileOf = (someClaim, pages = ['AAAA']) =>
  caseFile(someClaim, new Map([[claim.attachments[0].id, { pages, pageCount: 1 }]]), {
    language: 'en',
    date: '2027-01-08',
    intervalDays: 14,
  });

test('it holds the summary, chronology, replies, expenses, exhibits and letters', () => {
  const headings = fileOf(claim).blocks.filter(block => block.type === 'heading');

  expect(headings.map(heading => heading.text)).toEqual([
    'Summary',
    'Chronology',
    'Replies',
    'Expenses',
    'Exhibits',
    'Letter 1, as sent on 16 November 2026',
  ]);
});

test('a letter appears as it was sent, whatever was edited since', () => {
  const edited = { ...claim, details: { ...claim.details, bookingRef: 'NEW123' } };

  expect(toHtml(fileOf(edited))).toMatch(/NEW123.*Letter 1.*K7XQ2M/s);
});

test('a reply comes with the passenger’s note of it', () => {
  expect(toHtml(fileOf(claim))).toContain('The captain was ill.');
});

test('a step that was undone is left out', () => {
  expect(toHtml(fileOf(withRemoved(claim, claim.events.at(-1).id, true)))).not.toContain('refused');
});

test('a receipt is captioned with its expense', () => {
  expect(fileOf(claim).blocks).toContainEqual({
    type: 'photo',
    base64: 'AAAA',
    caption: 'Exhibit 1 – Receipt: Hotel, €80',
  });
});

test('a missing photo is said to be missing', () => {
  expect(toHtml(fileOf(claim, []))).toContain('Hotel, €80 (not reproduced here)');
});

test('a letter dated before the claim was made is not passed off as the one sent', () => {
  const html = toHtml(fileOf({ ...claim, createdOn: '2026-12-15' }));

  expect(html).toContain('Letter sent');
  expect(html).not.toContain('Dear Sir or Madam');
});

test('it gives the note on a hold as it does on any other reply', () => {
  const held = withHistory(claim, ['2026-12-05', { type: 'ON_HOLD', note: 'Awaiting a ruling.' }]);

  expect(toHtml(fileOf(held))).toContain('Awaiting a ruling.');
});

test('a letter sent before the day comes before the flight in the chronology', () => {
  const disruption = cancelled({ noticeDays: 12, wish: 'REBOOKING' });
  const asked = withHistory(buildClaim({ disruption }), ['2026-11-03', 'REBOOKING']);

  const { lines } = fileOf(asked).blocks.find(block => block.type === 'list');

  expect(lines).toEqual([expect.stringMatching(/^3\sNov/), expect.stringMatching(/^14\sNov/)]);
});

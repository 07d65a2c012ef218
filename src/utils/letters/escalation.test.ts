import {
  agreement,
  buildClaim,
  decision,
  denied,
  euros,
  refusal,
  withHistory,
} from '../../../dev/samples/buildClaim';
import { FROM_LONDON, letterText, sentClaim } from '../../../test/support/correspondence';
import { toText } from '../documents/toText';
import { wordsFor } from '../i18n/words';
import { GROUNDS } from '../terms/grounds';
import { writeLetter } from './writeLetter';

const DAY = '2026-12-01';
const referred = withHistory(sentClaim(), [DAY, { type: 'REFERRED' }]);

test('the final notice recalls the demand and names the forum', () => {
  expect(letterText(sentClaim(FROM_LONDON), 'FINAL_NOTICE')).toMatch(
    /I wrote to you about this flight on 16 November 2026.*refer it to CEDR/s,
  );
});

test('the final notice recalls an agreement to pay rather than the refusal before it', () => {
  const claim = withHistory(
    sentClaim(),
    [DAY, refusal('CREW')],
    ['2026-12-10', agreement(euros(250))],
  );
  const text = letterText(claim, 'FINAL_NOTICE');

  expect(text).toContain('On 10 December 2026 you agreed to pay €250');
  expect(text).not.toContain('refused');
});

test.each([
  ['MAD', '(AESA)', 'find that the airline must pay €250'],
  ['CDG', 'Médiation Tourisme et Voyage', 'take up this claim'],
  ['AMS', '(ILT)', 'take any enforcement action'],
])('a complaint about a flight from %s asks %s only for what it can do', (from, body, request) => {
  const text = letterText(sentClaim({ from }), 'COMPLAINT');

  expect(text).toContain(body);
  expect(text).toContain(request);
});

test('a complaint answers the refusal of a claim for denied boarding', () => {
  const claim = withHistory(sentClaim({ disruption: denied() }), [DAY, refusal('TOO_LATE')]);

  expect(letterText(claim, 'COMPLAINT')).toMatch(/relied on a time limit.*C-139\/11/);
});

describe('extraordinary circumstances', () => {
  const refusedFor = grounds =>
    withHistory(sentClaim(), ...grounds.map(ground => [DAY, refusal(ground)]));

  test.each([[['OTHER']], [['OTHER', 'UNCHANGED']], [['TOO_LATE']]])(
    'are left out of a complaint after refusals for %j',
    grounds => {
      expect(letterText(refusedFor(grounds), 'COMPLAINT')).not.toMatch(/extraordinary/i);
    },
  );

  test.each(['FINAL_NOTICE', 'BEFORE_ACTION'])(
    'are left out of the %s after a refusal for another reason',
    kind => {
      expect(letterText(refusedFor(['OTHER']), kind)).not.toMatch(/extraordinary/i);
    },
  );

  test.each([[[]], [['NONE']], [['EXTRAORDINARY']], [['TECHNICAL', 'OTHER']]])(
    'are for the airline to prove, says a complaint after refusals for %j',
    grounds => {
      expect(letterText(refusedFor(grounds), 'COMPLAINT')).toContain(
        'only if it proves extraordinary circumstances',
      );
    },
  );
});

test('a complaint’s chronology reports a refusal without addressing the reader', () => {
  const claim = withHistory(sentClaim(), [DAY, refusal('NO_RECEIPTS')]);

  expect(letterText(claim, 'COMPLAINT')).toContain('Airline refused: There are no receipts');
});

test('no refusal is labelled in the airline’s voice', () => {
  const labels = GROUNDS.map(ground => wordsFor('en').t(`grounds.${ground}.label`));

  expect(labels.filter(label => /\b(you|your|we|our|ours|us)\b/i.test(label))).toEqual([]);
});

test('the letter before action gives 14 days, whatever the reminder interval', () => {
  const letter = writeLetter(referred, 'BEFORE_ACTION', {
    language: 'en',
    date: '2027-01-08',
    intervalDays: 7,
  });

  expect(toText(letter)).toContain('Please pay €250 by 22 January 2027.');
});

test.each([true, false])(
  'the letter before action claims an award only if the case was won: %s',
  won => {
    const text = letterText(withHistory(referred, [DAY, decision(won)]), 'BEFORE_ACTION');

    expect(text.includes('found in my favour')).toBe(won);
  },
);

test('the authorisation has a place to sign for each other passenger, named or not', () => {
  const claim = buildClaim(
    { passengers: 3 },
    { details: { passengerNames: ['Ana Ruiz', 'Luis Ruiz'] } },
  );
  const text = letterText(claim, 'AUTHORISATION');

  expect(text.match(/Signature and date/g)).toHaveLength(2);
  expect(text).toMatch(/authorises Ana Ruiz.*Luis Ruiz.*Name: _/s);
});

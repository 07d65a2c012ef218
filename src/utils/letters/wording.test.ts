import { buildClaim, denied, lateBy, withHistory } from '../../../dev/samples/buildClaim';
import { factsFor, movedEarlier } from '../../../test/support/flights';
import { toText } from '../documents/toText';
import { writeLetter } from './writeLetter';

const textOf = (claim, kind = 'DEMAND', language = 'en') =>
  toText(writeLetter(claim, kind, { language, date: '2027-01-08', intervalDays: 14 }));
const claimOn = (route, facts = {}) => buildClaim(factsFor(route, facts));
const sent = claim => withHistory(claim, ['2026-11-16', 'DEMAND']);

test.each([
  [
    'a UK letter sets a later EU ruling apart',
    'LGW-FAO',
    { disruption: movedEarlier(180) },
    'a UK court may take that into account',
  ],
  [
    'an air traffic excuse is met with a request for the decision',
    'LGW-FAO',
    { reason: 'ATC' },
    'the air traffic decision itself',
  ],
  [
    'denied boarding is to be paid at once',
    'MAD-FRA',
    { disruption: denied() },
    'compensated immediately',
  ],
  ['an EU airline is called by the regulation’s term', 'JFK-MAD', {}, 'a Community carrier'],
  [
    'a code-share is pleaded',
    'JFK-AMS-HAM',
    { legAirlines: ['DL', 'KL'], disruptedLeg: 0, codeShare: true },
    'sold by KLM',
  ],
  ['a German letter names the body for non-members', 'FRA-MAD', {}, 'if you are not a member'],
  ['a French letter asks for the airline’s mediator', 'CDG-MAD', {}, 'your consumer mediator'],
])('%s', (_, route, facts, words) => {
  expect(textOf(claimOn(route, facts))).toContain(words);
});

test('without a code-share, a letter speaks of none', () => {
  const facts = { legAirlines: ['UA', 'KL'], disruptedLeg: 0, codeShare: false };

  expect(textOf(claimOn('JFK-AMS-HAM', facts))).not.toContain('code-share');
});

test('a UK letter does not hold an air traffic decision to the general test', () => {
  expect(textOf(claimOn('LGW-FAO', { reason: 'ATC' }))).not.toContain('extraordinary only if');
});

test.each([
  ['FRA-MAD', 'de', 'Schlichtungsantrag'],
  ['CDG-MAD', 'fr', 'Demande de médiation'],
  ['FCO-MAD', 'it', 'Istanza di conciliazione'],
  ['MAD-FRA', 'es', 'Presento reclamación contra'],
])('the complaint about %s in %s asks for what that body does', (route, language, words) => {
  expect(textOf(sent(claimOn(route)), 'COMPLAINT', language)).toContain(words);
});

test('nine passengers at €600 each are within the German conciliator’s limit', () => {
  const claim = claimOn('FRA-JFK', { passengers: 9, disruption: lateBy(300) });

  expect(textOf(claim)).toContain('Schlichtungsstelle Reise & Verkehr');
});

import { buildBagClaim, buildDelayLossClaim } from '../../../dev/samples/bags';
import { carrier, cost, euros, withHistory } from '../../../dev/samples/buildClaim';
import { forumName } from '../claims/describe';
import { canBeReferred, forumClosesOn, forumFor } from '../claims/forum';
import { carrierOf } from '../directory/airlineContact';
import { allAirlines } from '../directory/airlines';
import { wordsFor } from '../i18n/words';

function claimOn(route, airline, extras = {}) {
  const [from, to] = route.split('-');
  return buildBagClaim({ from, to, airline: carrier(airline) }, extras);
}

test.each([
  ['YUL-LHR', 'AC', 'AviationADR'],
  ['MAD-LHR', 'BA', 'CEDR'],
  ['LHR-FRA', 'BA', 'CEDR'],
  ['FRA-CDG', 'LH', 'Schlichtungsstelle Reise & Verkehr'],
  ['MAD-FRA', 'IB', 'Schlichtungsstelle Reise & Verkehr'],
  ['FRA-CDG', 'AF', 'Médiation Tourisme et Voyage'],
  ['OSL-BGO', 'DY', 'Transportklagenemnda'],
  ['ARN-FCO', 'SK', 'ARN'],
])('a bag on %s with %s goes to %s', (route, airline, name) => {
  const claim = claimOn(route, airline);

  expect(forumName(wordsFor('en'), claim, forumFor(claim))).toContain(name);
});

test.each(['MAD-BCN', 'VIE-FCO', 'DUB-CPH'])('no body is offered for a bag on %s', route => {
  const complained = withHistory(claimOn(route, 'FR'), ['2026-12-01', 'BAG_MISSING']);

  expect(canBeReferred(complained)).toBe(false);
});

test('German conciliation does not take a claim of €10', () => {
  expect(forumFor(claimOn('MAD-FRA', 'IB', { costs: [cost('PURCHASES', euros(10))] }))).toBeNull();
});

test('the Civil Aviation Authority must have the case within a year of the flight', () => {
  const claim = claimOn('DXB-MAN', 'EK');

  expect(forumClosesOn(claim, forumFor(claim))).toBe('2027-12-01');
});

test('a bag is claimed from the last airline on the ticket', () => {
  const legAirlines = [carrier('LH'), carrier('UA')];

  expect(buildBagClaim({ from: 'FRA', via: ['ORD'], to: 'DEN', legAirlines }).airline.iata).toBe(
    'UA',
  );
});

test('a passenger’s delay is claimed from the airline whose flight ran late', () => {
  const legAirlines = [carrier('DL'), carrier('AF')];

  expect(buildDelayLossClaim({ via: ['BOS'], legAirlines, disruptedLeg: 0 }).airline.iata).toBe(
    'DL',
  );
});

test('a baggage claim links to the airline’s baggage page', () => {
  expect(claimOn('MUC-LIS', 'LH').contact.link.url).toBe(
    'https://www.lufthansa.com/de/en/baggage-reimbursement',
  );
});

test('no airline’s baggage claim links to its EU261 form or rights page', () => {
  const kinds = allAirlines().map(
    airline => buildBagClaim({ airline: carrierOf(airline) }).contact.link?.kind,
  );

  expect(new Set(kinds)).toEqual(
    new Set(['BAGGAGE_FORM', 'BAGGAGE_PAGE', 'CONTACT_PAGE', undefined]),
  );
});

test('a letter about a bag is not addressed to the airline’s EU261 desk', () => {
  expect(claimOn('LHR-JFK', 'BA').contact.address).toMatch(/^Customer Relations\nPO Box 1126/);
});

import { buildClaim, carrier, euros, lateBy, stampOn } from '../../../dev/samples/buildClaim';
import { sentClaim } from '../../../test/support/correspondence';
import { withFlight, verdictAfterEdit } from './editing';

function edited(claim, changes) {
  const facts = { ...claim.facts, ...changes };
  const verdict = verdictAfterEdit(claim, facts);
  return withFlight(
    claim,
    { facts, verdict, flightNumber: claim.flightNumber, costsOnly: false },
    stampOn('2027-01-08'),
  );
}

test('unchanged facts keep the saved verdict, even if the rules would now differ', () => {
  const claim = buildClaim();
  const saved = { ...claim, verdict: { ...claim.verdict, total: euros(275) } };

  expect(edited(saved, {}).verdict.total).toEqual(euros(275));
});

test('changed facts are checked as of the day the claim was made', () => {
  const claim = buildClaim({ flightDate: '2015-03-01' });

  expect(edited(claim, { passengers: 2 }).verdict.total).toEqual(euros(500));
});

test('a sent letter stays as it was when the flight is edited', () => {
  const claim = sentClaim();

  expect(edited(claim, { disruption: lateBy(400) }).events).toEqual(claim.events);
});

test.each([
  ['stays when the delay changes', true, { disruption: lateBy(400) }],
  ['goes when the airline changes', false, { airline: carrier('LH') }],
])('a corrected address %s', (_, isKept, changes) => {
  const claim = buildClaim();
  const corrected = { ...claim, contact: { ...claim.contact, address: 'Apartado 1' } };

  expect(edited(corrected, changes).contact.address === 'Apartado 1').toBe(isKept);
});

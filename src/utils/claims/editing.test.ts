import { buildClaim, carrier, euros, lateBy, withEdit } from '../../../dev/samples/buildClaim';
import { sentClaim } from '../../../test/support/correspondence';

const edited = (claim, changes) => withEdit(claim, changes, '2027-01-08');

test('unchanged facts keep the saved verdict, even if the rules would now differ', () => {
  const claim = buildClaim();
  const verdict = { ...claim.matter.verdict, total: euros(275) };
  const saved = { ...claim, matter: { ...claim.matter, verdict } };

  expect(edited(saved, {}).matter.verdict.total).toEqual(euros(275));
});

test('changed facts are checked as of the day the claim was made', () => {
  const claim = buildClaim({ flightDate: '2015-03-01' });

  expect(edited(claim, { passengers: 2 }).matter.verdict.total).toEqual(euros(500));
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

import type { BaggageMatter } from '../baggage/matters';
import { brandOf } from '../directory/airlineContact';
import type { Carrier } from '../directory/carrier';
import type { CostKind } from '../terms/costs';
import type { Claim } from './claim';
import { withoutCost } from './costChanges';
import type { Stamp } from './events';
import { contactOf, respondentOf, termsOf, type Checked, type Matter } from './matter';
import { fieldsFrom } from './newClaim';
import { progressOf } from './progress';
import { withStep } from './steps';

/** Letters to one airline say nothing about another, unless the two share a claims office. */
export function leavesStepsBehind(claim: Claim, { matter }: Checked): boolean {
  return progressOf(claim).moves.length > 0 && brandOf(respondentOf(matter)) !== claim.brand;
}

/** True when the edit names an airline with which the claim has steps from before. */
export function bringsStepsBack(claim: Claim, { matter }: Checked): boolean {
  const brand = brandOf(respondentOf(matter));
  return brand !== claim.brand && progressOf({ ...claim, brand }).moves.length > 0;
}

/** The kinds of cost on the claim that this matter would rule out. */
export function costsRuledOut(claim: Claim, matter: Matter): CostKind[] {
  const { costKinds } = termsOf({ matter });
  return [...new Set(claim.costs.map(cost => cost.kind))].filter(kind => !costKinds.includes(kind));
}

/** A bag that comes back whole takes its contents off the claim. */
export function withBag(claim: Claim, matter: BaggageMatter): Claim {
  const ruledOut = costsRuledOut(claim, matter);
  const costIds = claim.costs.filter(({ kind }) => ruledOut.includes(kind)).map(({ id }) => id);
  return costIds.reduce<Claim>(withoutCost, { ...claim, matter });
}

export function withCheck(claim: Claim, checked: Checked, stamp: Stamp): Claim {
  const fields = fieldsFrom(checked);
  if (isSameAirline(claim.airline, fields.airline)) {
    const { link } =
      checked.matter.kind === claim.matter.kind ? claim.contact : contactOf(checked.matter);
    return { ...claim, ...fields, brand: claim.brand, contact: { ...claim.contact, link } };
  }

  const edited = { ...claim, ...fields, ...fieldsForAirline(claim, fields) };
  const changesTheHistory = leavesStepsBehind(claim, checked) || bringsStepsBack(claim, checked);
  return changesTheHistory ? withStep(edited, { type: 'AIRLINE_CHANGED' }, stamp) : edited;
}

/** The address and case number are put aside, and come back if the airline does. */
function fieldsForAirline(claim: Claim, next: Pick<Claim, 'airline' | 'brand' | 'matter'>) {
  const { airline, brand, contact, details } = claim;
  const known = [
    { airline, brand, contact, caseNumber: details.caseNumber },
    ...claim.formerAirlines,
  ];
  const sameAirline = known.find(former => isSameAirline(former.airline, next.airline));
  const sameOffice = known.find(former => former.brand === next.brand);
  return {
    contact: sameAirline?.contact ?? contactOf(next.matter),
    details: { ...details, caseNumber: sameOffice?.caseNumber ?? '' },
    formerAirlines: known.filter(former => former !== sameAirline),
  };
}

function isSameAirline(one: Carrier, other: Carrier): boolean {
  return one.iata === other.iata && one.name === other.name;
}

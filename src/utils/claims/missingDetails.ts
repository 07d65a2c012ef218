import { array, object } from 'yup';
import { oneLine, requiredText, tidyLines } from '../forms/text';
import type { Claim, Details } from './claim';
import { namesOnClaim } from './detailsForm';
import type { LetterKind } from './letterKinds';

/** A regulator or a court needs to know who claims, and where to write to them. */
const FORMAL_LETTERS: LetterKind[] = ['COMPLAINT', 'BEFORE_ACTION'];

export function lacksDetailsFor(claim: Claim, kind: LetterKind): boolean {
  return FORMAL_LETTERS.includes(kind) && (claim.details.address === '' || unnamedOn(claim) > 0);
}

function unnamedOn(claim: Claim): number {
  return claim.journey.passengers - namesOnClaim(claim).length;
}

export type MissingDetailsForm = { names: string[]; address: string };

export const missingDetailsRules = object({
  names: array(requiredText(80, 'passengerNameMissing')),
  address: requiredText(300, 'addressMissing'),
});

export function missingDetailsForm(claim: Claim): MissingDetailsForm {
  return { names: Array(unnamedOn(claim)).fill(''), address: claim.details.address };
}

export function withMissingDetails(details: Details, form: MissingDetailsForm): Details {
  return {
    ...details,
    passengerNames: [...details.passengerNames, ...form.names.map(oneLine)],
    address: tidyLines(form.address),
  };
}

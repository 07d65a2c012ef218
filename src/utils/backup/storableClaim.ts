import * as v from 'valibot';
import { claimSchema, type Claim } from '../claims/claim';

// Hermes has it, but React Native's types leave it out.
declare const TextEncoder: new () => { encode(text: string): Uint8Array };

/** Android saves a larger value, but cannot read it back. */
const MOST_BYTES = 2_000_000;

/** A character takes up to three bytes, so even then there is room to pay and close the claim. */
const FULL_AT_CHARACTERS = 600_000;

export class ClaimFullError extends Error {}

/** A claim that the phone can save and open again. */
export const storableClaimSchema = v.pipe(
  claimSchema,
  v.check(claim => charactersIn(claim) <= FULL_AT_CHARACTERS || bytesIn(claim) <= MOST_BYTES),
);

export function outgrowsItsRoom(before: Claim, after: Claim): boolean {
  const size = charactersIn(after);
  return size > FULL_AT_CHARACTERS && size > charactersIn(before);
}

export function bytesIn(claim: Claim): number {
  return new TextEncoder().encode(JSON.stringify(claim)).length;
}

function charactersIn(claim: Claim): number {
  return JSON.stringify(claim).length;
}

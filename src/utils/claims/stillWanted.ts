import { documentsLacking } from './checklist';
import type { Claim } from './claim';
import type { Wanted } from './events';
import { lastMoveOf } from './moves';

/** The documents that the airline last asked for, and that the claim lacks. */
export function stillWanted(claim: Claim): Wanted[] {
  const wanted = lastMoveOf(claim, 'DOCUMENTS_ASKED')?.wanted ?? [];
  const lacking = documentsLacking(claim);
  return wanted.filter(item => lacking.some(({ kind }) => kind === item));
}

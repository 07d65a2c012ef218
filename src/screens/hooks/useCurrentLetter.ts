import type { Claim } from '../../utils/claims/claim';
import { goesToTheAirline, type LetterKind } from '../../utils/claims/events';
import { eventsOf } from '../../utils/claims/history';
import { LETTER_FOR_STEP, nextStep } from '../../utils/claims/nextStep';
import type { Letter } from '../../utils/documents/document';
import { availableLetters } from '../../utils/letters/availability';
import { writeLetter } from '../../utils/letters/writeLetter';
import { useLetterOptions } from './useLetterOptions';
import { useUnlockGate } from './useUnlockGate';

/** The letter to the airline that the next step calls for, or else the one last sent to it. */
export function useCurrentLetter(claim: Claim): { kind: LetterKind; write(): Letter } | undefined {
  const options = useLetterOptions(claim);
  const gate = useUnlockGate(claim);

  const kind = LETTER_FOR_STEP[nextStep(claim, options.date, options.intervalDays).kind];
  if (kind && gate.allowsLetter(kind) && availableLetters(claim).includes(kind)) {
    return { kind, write: () => writeLetter(claim, kind, options) };
  }
  const sent = eventsOf(claim, 'LETTER_SENT')
    .map(event => event.what)
    .filter(what => goesToTheAirline(what.kind))
    .at(-1);
  return sent && { kind: sent.kind, write: () => sent.letter };
}

import { useAppState, useIntervalDays, useToday } from '../../store/hooks';
import { defaultLetterLanguage } from '../../store/state';
import type { Claim } from '../../utils/claims/claim';
import { letterLanguageOf } from '../../utils/letters/availability';
import type { LetterOptions } from '../../utils/letters/brief';

/** How a letter for this claim is written today. */
export function useLetterOptions(claim: Claim): LetterOptions {
  const language = letterLanguageOf(claim, useAppState(defaultLetterLanguage));
  return { language, date: useToday(), intervalDays: useIntervalDays() };
}

import type { CalendarDay } from '../calendar/days';
import type { Claim } from '../claims/claim';
import type { FlightFacts } from '../flight/rules/facts';
import type { Language } from '../i18n/languages';
import type { Answers } from './answers';
import { answersToEdit } from './bagCheck';
import { factsFromAnswers } from './factsFromAnswers';
import { saySomethingElse } from './progress';

/** While no answer changes the saved facts stand, with any that the wizard no longer asks for. */
export function editedFacts(
  claim: Claim,
  answers: Answers,
  language: Language,
  today: CalendarDay,
): FlightFacts {
  const isUnchanged = !saySomethingElse(answers, answersToEdit(claim, language, today));
  return isUnchanged && claim.matter.kind !== 'BAGGAGE'
    ? claim.matter.facts
    : factsFromAnswers(answers, language);
}

import type { Answers } from '../../utils/check/answers';
import { bagFromAnswers } from '../../utils/check/bagCheck';
import { editedFacts } from '../../utils/check/editedFacts';
import { factsFromAnswers } from '../../utils/check/factsFromAnswers';
import { flightNumberOf } from '../../utils/check/operator';
import type { Setting } from '../../utils/check/progress';
import type { Claim } from '../../utils/claims/claim';
import type { Destination } from '../navigation/routes';

/** The result that a finished check leads to: a bag's or a flight's, new or of an edited `claim`. */
export function resultFor(
  answers: Answers,
  claim: Claim | undefined,
  { language, today }: Setting,
): Destination {
  const flightNumber = flightNumberOf(answers);
  if (answers.isAboutBag) {
    const bag = { facts: bagFromAnswers(answers), flightNumber };
    return claim ? ['EditedBagResult', { ...bag, claimId: claim.id }] : ['BagResult', bag];
  }
  if (!claim) return ['Result', { facts: factsFromAnswers(answers, language), flightNumber }];
  const facts = editedFacts(claim, answers, language, today);
  return ['EditedResult', { facts, flightNumber, claimId: claim.id }];
}

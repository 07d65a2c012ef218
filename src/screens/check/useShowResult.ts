import { useNavigation } from '@react-navigation/native';
import { useToday, useWords } from '../../store/hooks';
import type { Answers } from '../../utils/check/answers';
import { bagFromAnswers } from '../../utils/check/bagCheck';
import { editedFacts } from '../../utils/check/editedFacts';
import { factsFromAnswers } from '../../utils/check/factsFromAnswers';
import { flightNumberOf } from '../../utils/check/operator';
import type { Claim } from '../../utils/claims/claim';

/** Opens the result that fits a finished check: a bag's or a flight's, new or of an edited `claim`. */
export function useShowResult(claim: Claim | undefined) {
  const navigation = useNavigation();
  const { language } = useWords();
  const today = useToday();

  return (answers: Answers) => {
    const flightNumber = flightNumberOf(answers);
    if (answers.isAboutBag) {
      const bag = { facts: bagFromAnswers(answers), flightNumber };
      if (claim) navigation.navigate('EditedBagResult', { ...bag, claimId: claim.id });
      else navigation.navigate('BagResult', bag);
    } else if (claim) {
      const facts = editedFacts(claim, answers, language, today);
      navigation.navigate('EditedResult', { facts, flightNumber, claimId: claim.id });
    } else {
      navigation.navigate('Result', { facts: factsFromAnswers(answers, language), flightNumber });
    }
  };
}

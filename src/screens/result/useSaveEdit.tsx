import { useNavigation } from '@react-navigation/native';
import { useState } from 'react';
import { useActions, useToday, useWords } from '../../store/hooks';
import type { Claim } from '../../utils/claims/claim';
import { bringsStepsBack, leavesStepsBehind } from '../../utils/claims/editing';
import { respondentOf, termsOf, type Checked } from '../../utils/claims/matter';
import { dayForNewStep } from '../../utils/claims/steps';
import { Words } from '../../utils/i18n/words';
import { present } from '../../utils/present';
import type { Terms } from '../../utils/terms/terms';
import { QuestionSheet } from '../components/Sheet';
import type { Task } from '../hooks/useTask';
import type { StackNavigation } from '../navigation/routes';

/** Saves a claim's new check, asking first if it changes the sum or the airline. Render `sheet`. */
export function useSaveEdit(claim: Claim, task: Task) {
  const words = useWords();
  const navigation = useNavigation<StackNavigation>();
  const actions = useActions();
  const today = useToday();
  const [unconfirmed, setUnconfirmed] = useState<Checked | null>(null);
  const claimId = claim.id;

  const finishWith = (write: () => Promise<void>) =>
    task.save(async () => {
      await write();
      navigation.popTo('Claim', { claimId });
    });

  function save(checked: Checked) {
    setUnconfirmed(null);
    finishWith(() => actions.changeCheck(claimId, checked));
  }

  const question = unconfirmed && questionAbout(words, claim, unconfirmed);
  return {
    propose: (checked: Checked) =>
      questionAbout(words, claim, checked) ? setUnconfirmed(checked) : save(checked),
    closeClaim: () =>
      finishWith(() =>
        actions.recordStep(claimId, { type: 'CLOSED' }, dayForNewStep(claim, today), {
          finishes: { form: 'CHECK', claimId },
        }),
      ),
    sheet: question && (
      <QuestionSheet
        {...question}
        onConfirm={() => save(unconfirmed)}
        onCancel={() => setUnconfirmed(null)}
      />
    ),
  };
}

function questionAbout(words: Words, claim: Claim, checked: Checked) {
  const { t } = words;
  const sumIn = ({ fixedSum, miles }: Terms) =>
    words.sums(present([miles, fixedSum])) || t('result.edit.noSum');
  const sums = { before: sumIn(termsOf(claim)), after: sumIn(termsOf(checked)) };
  const aboutTheSum = sums.before !== sums.after && t('result.edit.body', sums);

  const isReturn = bringsStepsBack(claim, checked);
  if (isReturn || leavesStepsBehind(claim, checked)) {
    const texts = isReturn ? 'timeline.formerAirline' : 'result.newAirline';
    const airlines = { before: claim.airline.name, after: respondentOf(checked.matter).name };
    return {
      title: t(`${texts}.title`),
      body: present([t(`${texts}.body`, airlines), aboutTheSum]).join(' '),
      confirmLabel: t(`${texts}.confirm`),
    };
  }
  if (!aboutTheSum) return null;
  return {
    title: t('result.edit.title'),
    body: aboutTheSum,
    confirmLabel: t('result.edit.confirm'),
  };
}

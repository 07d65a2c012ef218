import { useNavigation } from '@react-navigation/native';
import { useState } from 'react';
import { useActions, useToday, useWords } from '../../store/hooks';
import { baggageMatter, type BaggageMatter } from '../../utils/baggage/matters';
import type { BagAnswers } from '../../utils/baggage/questions/bagAnswers';
import { bagAnswersFrom, bagFactsFrom } from '../../utils/baggage/questions/bagFacts';
import { harmRules, reportRules } from '../../utils/baggage/questions/bagRules';
import type { BaggageFacts } from '../../utils/baggage/rules/facts';
import { bagOf } from '../../utils/claims/bagClaim';
import type { Claim } from '../../utils/claims/claim';
import { costsRuledOut } from '../../utils/claims/editing';
import { FormScreen } from '../components/FormScreen';
import { QuestionSheet } from '../components/Sheet';
import { useForm } from '../hooks/useForm';
import { useTask } from '../hooks/useTask';
import type { ClaimScreenProps, StackNavigation } from '../navigation/routes';
import { Gone } from '../navigation/withClaim';
import { HarmFields } from './HarmFields';
import { ReportFields } from './ReportFields';

/** Keeps a claim up with its bag: its return, any damage, the airport's report and the tag. */
export function BagScreen({ claim, route }: ClaimScreenProps<'Bag'>) {
  const facts = bagOf(claim);
  return facts ? <BagForm claim={claim} facts={facts} isBack={route.params.isBack} /> : <Gone />;
}

function BagForm({
  claim,
  facts,
  isBack,
}: {
  claim: Claim;
  facts: BaggageFacts;
  isBack?: boolean;
}) {
  const words = useWords();
  const { t } = words;
  const today = useToday();
  const navigation = useNavigation<StackNavigation>();
  const { changeBag } = useActions();
  const task = useTask();
  const [unconfirmed, setUnconfirmed] = useState<BaggageMatter | null>(null);

  function save(matter: BaggageMatter) {
    setUnconfirmed(null);
    return task.save(async () => {
      await changeBag(claim.id, matter);
      navigation.popTo('Claim', { claimId: claim.id });
    });
  }

  const form = useForm<BagAnswers>({
    initialValues: { ...bagAnswersFrom(facts), ...(isBack && { hasBag: true }) },
    schema: harmRules(facts, today).concat(reportRules(facts, today)),
    onSubmit: answers => {
      const matter = baggageMatter(bagFactsFrom(answers, facts, facts.passengers));
      return costsRuledOut(claim, matter).length > 0 ? setUnconfirmed(matter) : save(matter);
    },
  });

  return (
    <FormScreen title={t('bag.title')} submitLabel={t('common.save')} form={form} task={task}>
      <HarmFields form={form} trip={facts} />
      <ReportFields form={form} trip={facts} />
      {unconfirmed && (
        <QuestionSheet
          destructive
          title={t('bag.dropCosts.title')}
          body={t('bag.dropCosts.body', {
            kinds: words.list(
              costsRuledOut(claim, unconfirmed).map(kind => t(`costs.kinds.${kind}`)),
            ),
          })}
          confirmLabel={t('bag.dropCosts.confirm')}
          onConfirm={() => save(unconfirmed)}
          onCancel={() => setUnconfirmed(null)}
        />
      )}
    </FormScreen>
  );
}

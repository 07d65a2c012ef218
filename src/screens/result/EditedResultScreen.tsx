import { useState } from 'react';
import { useActions, useWords } from '../../store/hooks';
import { compensationOf } from '../../utils/claims/balances';
import type { CheckedFlight } from '../../utils/claims/claim';
import { verdictAfterEdit, withResultAnswers } from '../../utils/claims/editing';
import { canMoveTo } from '../../utils/claims/transitions';
import { canClaimCostsOnly } from '../../utils/rules/care';
import { isCovered } from '../../utils/rules/verdict';
import { Button } from '../components/Button';
import { Notice } from '../components/Notice';
import { Screen } from '../components/Screen';
import { QuestionSheet } from '../components/Sheet';
import { useTask } from '../hooks/useTask';
import type { ClaimScreenProps } from '../navigation/routes';
import { VerdictView } from './VerdictView';

export function EditedResultScreen({ claim, navigation, route }: ClaimScreenProps<'EditedResult'>) {
  const words = useWords();
  const { t } = words;
  const actions = useActions();
  const task = useTask();
  const [facts, setFacts] = useState(withResultAnswers(route.params.facts, claim));
  const [unconfirmed, setUnconfirmed] = useState<CheckedFlight | null>(null);
  const verdict = verdictAfterEdit(claim, facts);
  const sumOf = (flight: CheckedFlight) =>
    words.sums(compensationOf(flight)) || t('result.edit.noSum');

  const finishWith = (write: () => Promise<void>) =>
    task.save(async () => {
      await write();
      navigation.popTo('Claim', { claimId: claim.id });
    });

  function save(flight: CheckedFlight) {
    setUnconfirmed(null);
    finishWith(() => actions.changeFlight(claim.id, flight));
  }

  function propose({ costsOnly }: Pick<CheckedFlight, 'costsOnly'>) {
    if (!isCovered(verdict)) return;
    const flight = { facts, flightNumber: route.params.flightNumber, verdict, costsOnly };
    if (sumOf(flight) === sumOf(claim)) save(flight);
    else setUnconfirmed(flight);
  }

  const offersCosts = canClaimCostsOnly(facts, verdict);
  const endsTheClaim = !verdict.eligible && !(claim.costsOnly && offersCosts);
  return (
    <Screen
      title={t('result.title')}
      message={task.message}
      footer={
        <>
          {verdict.eligible && (
            <Button
              label={t(claim.costsOnly ? 'result.edit.addFixedSum' : 'common.saveChanges')}
              busy={task.busy}
              onPress={() => propose({ costsOnly: false })}
            />
          )}
          {offersCosts && (
            <Button
              label={t(claim.costsOnly ? 'common.saveChanges' : 'result.costsOnly')}
              look="secondary"
              onPress={() => propose({ costsOnly: true })}
            />
          )}
          {endsTheClaim && canMoveTo(claim, 'CLOSED') && (
            <Button
              label={t('claim.menu.close')}
              onPress={() => finishWith(() => actions.recordEvent(claim.id, { type: 'CLOSED' }))}
            />
          )}
        </>
      }
    >
      {endsTheClaim && <Notice tone="warning" text={t('result.edit.endsClaim')} />}
      <VerdictView facts={facts} verdict={verdict} onChange={setFacts} />
      {unconfirmed && (
        <QuestionSheet
          title={t('result.edit.title')}
          body={t('result.edit.body', { before: sumOf(claim), after: sumOf(unconfirmed) })}
          confirmLabel={t('result.edit.confirm')}
          onConfirm={() => save(unconfirmed)}
          onCancel={() => setUnconfirmed(null)}
        />
      )}
    </Screen>
  );
}

import { useState } from 'react';
import { useActions, useWords } from '../../store/hooks';
import { compensationOf } from '../../utils/claims/balances';
import type { CheckedFlight } from '../../utils/claims/claim';
import {
  costsRuledOut,
  mustStartOver,
  verdictAfterEdit,
  withResultAnswers,
} from '../../utils/claims/editing';
import { canMoveTo } from '../../utils/claims/transitions';
import { canClaimCostsOnly } from '../../utils/flight/rules/care';
import { isCovered } from '../../utils/flight/rules/verdict';
import { Button } from '../components/Button';
import { Notice } from '../components/Notice';
import { Screen } from '../components/Screen';
import { QuestionSheet } from '../components/Sheet';
import { useTask } from '../hooks/useTask';
import type { ClaimScreenProps } from '../navigation/routes';
import { useResultFacts } from './useResultFacts';
import { VerdictView } from './VerdictView';

export function EditedResultScreen({ claim, navigation, route }: ClaimScreenProps<'EditedResult'>) {
  const words = useWords();
  const { t } = words;
  const actions = useActions();
  const task = useTask();
  const [facts, setFacts] = useResultFacts(withResultAnswers(route.params.facts, claim));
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
    if (sumOf(flight) === sumOf(claim) && !mustStartOver(claim, verdict)) save(flight);
    else setUnconfirmed(flight);
  }

  function questionAbout(flight: CheckedFlight) {
    const sums = { before: sumOf(claim), after: sumOf(flight) };
    const aboutTheSum = sums.before === sums.after ? '' : t('result.edit.body', sums);
    if (!mustStartOver(claim, flight.verdict)) {
      return {
        title: t('result.edit.title'),
        body: aboutTheSum,
        confirmLabel: t('result.edit.confirm'),
      };
    }
    const airlines = { before: claim.verdict.airline.name, after: flight.verdict.airline.name };
    return {
      title: t('result.newAirline.title'),
      body: `${t('result.newAirline.body', airlines)} ${aboutTheSum}`.trim(),
      confirmLabel: t('result.newAirline.confirm'),
    };
  }

  const ruledOut = isCovered(verdict) ? costsRuledOut(claim, facts, verdict) : [];
  const isBlocked = ruledOut.length > 0;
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
              disabled={isBlocked}
              busy={task.busy}
              onPress={() => propose({ costsOnly: false })}
            />
          )}
          {offersCosts && (
            <Button
              label={t(claim.costsOnly ? 'common.saveChanges' : 'result.costsOnly')}
              look="secondary"
              disabled={isBlocked}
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
      {isBlocked && !endsTheClaim && (
        <Notice
          tone="warning"
          text={t('result.edit.costsRuledOut', {
            kinds: words.list(ruledOut.map(kind => t(`costs.kinds.${kind}`))),
          })}
        />
      )}
      <VerdictView facts={facts} verdict={verdict} onChange={setFacts} />
      {unconfirmed && (
        <QuestionSheet
          {...questionAbout(unconfirmed)}
          onConfirm={() => save(unconfirmed)}
          onCancel={() => setUnconfirmed(null)}
        />
      )}
    </Screen>
  );
}

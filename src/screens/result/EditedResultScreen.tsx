import { useWords } from '../../store/hooks';
import { costsRuledOut } from '../../utils/claims/editing';
import { isOpen } from '../../utils/claims/status';
import type { FlightMatter } from '../../utils/flight/flightMatter';
import { verdictAfterEdit, withSavedAnswers } from '../../utils/flight/recheck';
import { canClaimCostsOnly } from '../../utils/flight/rules/care';
import { checkFlight } from '../../utils/flight/rules/checkFlight';
import { isCovered } from '../../utils/flight/rules/verdict';
import { Button } from '../components/Button';
import { Notice } from '../components/Notice';
import { Screen } from '../components/Screen';
import { EditedFurtherLoss } from '../furtherLoss/FurtherLossScreen';
import { useTask } from '../hooks/useTask';
import type { ClaimScreenProps } from '../navigation/routes';
import { Gone } from '../navigation/withClaim';
import { RuledOutNotice } from './SaveEditScreen';
import { useResultFacts } from './useResultFacts';
import { useSaveEdit } from './useSaveEdit';
import { VerdictView } from './VerdictView';

type Props = ClaimScreenProps<'EditedResult'>;

export function EditedResultScreen(props: Props) {
  const { matter, createdOn } = props.claim;
  switch (matter.kind) {
    case 'FLIGHT':
      return <EditedFlight {...props} saved={matter} />;
    case 'DELAY_LOSS': {
      // A corrected flight may turn out to earn the fixed sum after all.
      const { facts } = props.route.params;
      const verdict = checkFlight(facts, createdOn);
      return verdict.eligible ? (
        <EditedFlight {...props} saved={{ kind: 'FLIGHT', facts, verdict, costsOnly: true }} />
      ) : (
        <EditedFurtherLoss {...props} saved={matter} />
      );
    }
    case 'BAGGAGE':
      return <Gone />;
  }
}

function EditedFlight({ claim, saved, route }: Props & { saved: FlightMatter }) {
  const { t } = useWords();
  const task = useTask();
  const [facts, answer] = useResultFacts(withSavedAnswers(route.params.facts, saved), claim.id);
  const edit = useSaveEdit(claim, task);
  const verdict = verdictAfterEdit(saved, facts, claim.createdOn);
  const matter: FlightMatter | null = isCovered(verdict) ? { ...saved, facts, verdict } : null;

  function propose({ costsOnly }: Pick<FlightMatter, 'costsOnly'>) {
    const { flightNumber } = route.params;
    if (matter) edit.propose({ flightNumber, matter: { ...matter, costsOnly } });
  }

  const ruledOut = matter ? costsRuledOut(claim, matter) : [];
  const isBlocked = ruledOut.length > 0;
  const offersCosts = canClaimCostsOnly(facts, verdict);
  const endsTheClaim = !verdict.eligible && !(saved.costsOnly && offersCosts);
  return (
    <Screen
      title={t('result.title')}
      message={task.message}
      footer={
        <>
          {verdict.eligible && (
            <Button
              label={t(saved.costsOnly ? 'result.edit.addFixedSum' : 'common.saveChanges')}
              disabled={isBlocked}
              busy={task.busy}
              onPress={() => propose({ costsOnly: false })}
            />
          )}
          {offersCosts && (
            <Button
              label={t(saved.costsOnly ? 'common.saveChanges' : 'result.costsOnly')}
              look="secondary"
              disabled={isBlocked}
              onPress={() => propose({ costsOnly: true })}
            />
          )}
          {endsTheClaim && isOpen(claim) && (
            <Button label={t('claim.menu.close')} onPress={edit.closeClaim} />
          )}
        </>
      }
    >
      {endsTheClaim && <Notice tone="warning" text={t('result.edit.endsClaim')} />}
      {!endsTheClaim && <RuledOutNotice kinds={ruledOut} />}
      <VerdictView
        facts={facts}
        flightNumber={route.params.flightNumber}
        verdict={verdict}
        onAnswer={answer}
      />
      {edit.sheet}
    </Screen>
  );
}

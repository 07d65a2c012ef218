import { useToday, useWords } from '../../store/hooks';
import { outstanding } from '../../utils/claims/balances';
import type { Claim } from '../../utils/claims/claim';
import { decisionToEnforce } from '../../utils/claims/court/decision';
import { enforcementFee } from '../../utils/claims/court/expected';
import { forumFor, sumBeforeTheForum } from '../../utils/claims/forum';
import { progressOf } from '../../utils/claims/progress';
import { isOpen } from '../../utils/claims/status';
import type { Filing } from '../../utils/court/courtSteps';
import { describedAs, rulesAt } from '../../utils/court/venues';
import { canWrite } from '../../utils/letters/availability';
import { RowGroup } from '../components/Row';
import { Screen } from '../components/Screen';
import { Text } from '../components/Text';
import { Topic } from '../components/Topic';
import { useTask, type Task } from '../hooks/useTask';
import { useUnlockGate } from '../hooks/useUnlockGate';
import { LetterRow } from '../letters/PaperRows';
import { DestinationButton } from '../navigation/DestinationButton';
import type { ClaimScreenProps } from '../navigation/routes';
import { FeeFact, OfficialLink } from './CourtFacts';
import { CourtTicket } from './CourtTicket';
import { NotInCourt } from './NotInCourt';

/** How to collect on a judgment, or on a regulator's decision that counts as one. */
export function EnforceScreen({ claim, route }: ClaimScreenProps<'Enforce'>) {
  const { t } = useWords();
  const task = useTask();
  const filing = progressOf(claim).courtCase?.filing;
  if (!isOpen(claim)) return <NotInCourt />;

  const isDecision = !filing && decisionToEnforce(claim) !== null;
  const sums = isDecision ? sumBeforeTheForum(claim) : outstanding(claim);
  return (
    <Screen
      title={t('court.enforce.title')}
      message={task.message}
      footer={
        <DestinationButton
          label={t('court.enforce.started')}
          destination={['CourtStep', { ...route.params, kind: 'ENFORCEMENT' }]}
        />
      }
    >
      <CourtTicket claim={claim} label={t('claim.balances.open')} sums={sums} />
      {isDecision ? (
        <Decision claim={claim} task={task} />
      ) : (
        <Judgment claim={claim} filing={filing} task={task} />
      )}
    </Screen>
  );
}

type Props = { claim: Claim; task: Task };

function Judgment({ claim, filing, task }: Props & { filing: Filing | undefined }) {
  const { t } = useWords();
  const fee = enforcementFee(claim, useToday());
  return (
    <Topic icon="gavel" title={t('court.enforce.how')}>
      <Text variant="small">
        {t(`courts.enforcing.${filing ? describedAs(filing.venue) : 'ELSEWHERE'}`)}
      </Text>
      {filing?.procedure === 'EUROPEAN' && (
        <Text variant="small">{t('courts.enforcing.EUROPEAN')}</Text>
      )}
      <FeeFact label={t('court.money.fee')} fee={fee} />
      <OfficialLink url={filing && rulesAt(filing.venue).enforcement?.url} task={task} />
    </Topic>
  );
}

function Decision({ claim, task }: Props) {
  const { t } = useWords();
  const { openLetter } = useUnlockGate(claim);
  return (
    <>
      <Topic icon="gavel" title={t('court.enforce.how')}>
        <Text variant="small">{t('court.enforce.decision.binds')}</Text>
        <Text variant="small">{t('court.enforce.decision.steps')}</Text>
        <OfficialLink url={forumFor(claim)?.url} task={task} />
      </Topic>
      {canWrite(claim, 'ENFORCEMENT_NOTICE') && (
        <RowGroup>
          <LetterRow kind="ENFORCEMENT_NOTICE" onPress={() => openLetter('ENFORCEMENT_NOTICE')} />
        </RowGroup>
      )}
    </>
  );
}

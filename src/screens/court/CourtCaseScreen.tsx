import { useToday, useWords } from '../../store/hooks';
import type { Claim } from '../../utils/claims/claim';
import { interestSinceFiling } from '../../utils/claims/court/plan';
import { progressOf } from '../../utils/claims/progress';
import { isOpen } from '../../utils/claims/status';
import { stepsThatCanFollow } from '../../utils/court/courtCase';
import type { CourtStepKind, Filing } from '../../utils/court/courtSteps';
import { nextInCourt } from '../../utils/court/nextInCourt';
import { paperFor, procedureOf } from '../../utils/court/procedures';
import type { IconName } from '../components/Icon';
import { Fact, Row, RowGroup } from '../components/Row';
import { Screen } from '../components/Screen';
import { Heading, Text } from '../components/Text';
import { Topic } from '../components/Topic';
import { useSending } from '../hooks/useSending';
import { useTask, type Task } from '../hooks/useTask';
import { useUnlockGate } from '../hooks/useUnlockGate';
import { CaseFileRow } from '../letters/PaperRows';
import type { ClaimScreenProps } from '../navigation/routes';
import { OfficialLink } from './CourtFacts';
import { CourtStepFacts } from './CourtStepFacts';
import { NotInCourt } from './NotInCourt';

const ICONS: Record<CourtStepKind, IconName> = {
  FILED: 'gavel',
  SERVED: 'email-check-outline',
  MORE_TIME: 'clock-plus-outline',
  DEFENDED: 'shield-outline',
  JUDGMENT_ASKED: 'file-send-outline',
  MEDIATION: 'handshake-outline',
  HEARING: 'calendar-blank-outline',
  WON: 'check-circle-outline',
  LOST: 'close-circle-outline',
  ENFORCEMENT: 'gavel',
  SET_ASIDE: 'undo-variant',
  ENDED: 'stop-circle-outline',
};

/** A case that is in court, with the steps that can be recorded next. */
export function CourtCaseScreen({ claim, navigation, route }: ClaimScreenProps<'CourtCase'>) {
  const { claimId } = route.params;
  const { t } = useWords();
  const today = useToday();
  const task = useTask();
  const gate = useUnlockGate(claim);
  const { shareCaseFile } = useSending(claim, task);
  const { courtCase } = progressOf(claim);
  if (!courtCase) return <NotInCourt />;
  const { filing } = courtCase;

  return (
    <Screen title={t('court.case.title')} message={task.message}>
      {isOpen(claim) && nextInCourt(courtCase, today).kind === 'ASK_FOR_JUDGMENT' && (
        <HowToAskForJudgment claim={claim} filing={filing} task={task} />
      )}
      {isOpen(claim) && (
        <>
          <Heading>{t('court.case.whatHappened')}</Heading>
          <RowGroup>
            {stepsThatCanFollow(courtCase).map(kind => (
              <Row
                key={kind}
                icon={ICONS[kind]}
                label={t(`court.steps.${kind}`)}
                onPress={() => navigation.navigate('CourtStep', { claimId, kind })}
              />
            ))}
            <Row
              icon="cash"
              label={t('court.case.paid')}
              onPress={() => navigation.navigate('Reply', { claimId, kind: 'PAYMENT' })}
            />
          </RowGroup>
        </>
      )}
      {filing && <CourtStepFacts step={filing} />}
      <RowGroup>
        {filing && (
          <Row
            icon="file-document-outline"
            label={t(`court.papers.${paperFor(filing.procedure)}`)}
            onPress={() =>
              gate.ifAllowed(() =>
                navigation.navigate('CourtPapers', {
                  claimId,
                  venue: filing.venue,
                  procedure: filing.procedure,
                }),
              )
            }
          />
        )}
        <CaseFileRow onPress={() => gate.ifAllowed(shareCaseFile)} />
      </RowGroup>
    </Screen>
  );
}

function HowToAskForJudgment({
  claim,
  filing,
  task,
}: {
  claim: Claim;
  filing: Filing | undefined;
  task: Task;
}) {
  const words = useWords();
  const { t } = words;
  const interest = interestSinceFiling(claim, useToday());
  const rules = filing?.procedure && procedureOf(filing.procedure);
  return (
    <Topic icon="gavel" title={t('steps.ASK_FOR_JUDGMENT.title')}>
      <Text variant="small">{t(`court.silence.${rules?.onSilence ?? 'ELSEWHERE'}`)}</Text>
      {interest && <Fact label={t('court.case.interestSince')} value={words.money(interest)} />}
      <OfficialLink url={rules?.url} task={task} />
    </Topic>
  );
}

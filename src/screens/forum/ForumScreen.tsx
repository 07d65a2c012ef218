import { useToday, useWords } from '../../store/hooks';
import { frenchMediationOf } from '../../utils/claims/court/attempts';
import { canBeReferred, forumFor, forumStillOpen } from '../../utils/claims/forum';
import { termsOf } from '../../utils/claims/matter';
import { matterInDispute } from '../../utils/claims/matterInDispute';
import { wasReferred } from '../../utils/claims/moves';
import { letterToEscalate } from '../../utils/letters/letterToEscalate';
import { Notice } from '../components/Notice';
import { RowGroup } from '../components/Row';
import { Screen } from '../components/Screen';
import { Section } from '../components/Section';
import { CardIssuerNotice } from '../court/CourtNotices';
import { useTask } from '../hooks/useTask';
import { useUnlockGate } from '../hooks/useUnlockGate';
import { DestinationButton } from '../navigation/DestinationButton';
import type { ClaimScreenProps } from '../navigation/routes';
import { CourtCard } from './CourtCard';
import { ForumLinks } from './ForumLinks';
import { LeadCard } from './LeadCard';
import { MarkReferred } from './MarkReferred';
import { OtherHelp } from './OtherHelp';
import { PapersCard } from './PapersCard';
import { RegulatorLinks } from './RegulatorLinks';

export function ForumScreen({ claim }: ClaimScreenProps<'Forum'>) {
  const { t } = useWords();
  const task = useTask();
  const { allowsLetter } = useUnlockGate(claim);
  const today = useToday();
  const letter = letterToEscalate(claim, today);
  const forum = forumFor(claim);
  const matter = matterInDispute(claim);
  const { regulatorId, regulatorTakesReports } = termsOf({ matter });

  return (
    <Screen
      title={t('forum.title')}
      message={task.message}
      footer={
        letter && (
          <DestinationButton
            look="accent"
            label={t(`forum.actions.${letter}`)}
            destination={['Letter', { claimId: claim.id, kind: letter }]}
            isAllowed={allowsLetter(letter)}
          />
        )
      }
    >
      {forum ? (
        <LeadCard claim={claim} forum={forum} />
      ) : (
        <Notice tone="info" text={t(matter.kind === 'FLIGHT' ? 'forum.none' : 'bag.forum.none')} />
      )}
      {forum &&
        !wasReferred(claim) &&
        !forumStillOpen(claim, today) &&
        !frenchMediationOf(claim, today) && <Notice tone="warning" text={t('forum.closed')} />}
      {(forum || canBeReferred(claim)) && (
        <RowGroup>
          {forum && <ForumLinks claim={claim} forum={forum} task={task} />}
          {canBeReferred(claim) && <MarkReferred claim={claim} />}
        </RowGroup>
      )}
      <CardIssuerNotice claim={claim} />
      <Section title={t('forum.papers')}>
        <PapersCard claim={claim} task={task} />
      </Section>
      <Section title={t('forum.beyond')}>
        {regulatorId && regulatorTakesReports && forum?.kind !== 'REGULATOR' && (
          <RowGroup>
            <RegulatorLinks
              id={regulatorId}
              label={t(`regulators.${regulatorId}.name`)}
              task={task}
            />
          </RowGroup>
        )}
        {matter.kind !== 'FLIGHT' && <OtherHelp matter={matter} task={task} />}
        <CourtCard claim={claim} />
      </Section>
    </Screen>
  );
}

import { useNavigation } from '@react-navigation/native';
import { useWords } from '../../store/hooks';
import type { Claim } from '../../utils/claims/claim';
import { progressOf } from '../../utils/claims/progress';
import { isOpen } from '../../utils/claims/status';
import { writeVersion } from '../../utils/letters/versions';
import { takesEmail } from '../../utils/letters/wayToSend';
import { AirlinePageLink } from '../airlinePage/AirlinePageLink';
import { StartBagClaimRow } from '../bag/StartBagClaimRow';
import { Row, RowGroup } from '../components/Row';
import { useCurrentLetter } from '../hooks/useCurrentLetter';
import { useLetterOptions } from '../hooks/useLetterOptions';
import { useSending } from '../hooks/useSending';
import type { Task } from '../hooks/useTask';
import { useUnlockGate } from '../hooks/useUnlockGate';
import { CaseFileRow } from '../letters/PaperRows';
import { useSentQuestion } from '../letters/useSentQuestion';

/** What the passenger needs now and then. */
export function ClaimActions({ claim, task }: { claim: Claim; task: Task }) {
  const { t } = useWords();
  const navigation = useNavigation();
  const gate = useUnlockGate(claim);
  const question = useSentQuestion(claim);
  const sending = useSending(claim, task, { question });
  const kind = useCurrentLetter(claim);
  const options = useLetterOptions(claim);

  return (
    <RowGroup>
      {isOpen(claim) && (
        <AirlinePageLink
          claim={claim}
          task={task}
          onOpen={() => kind && question.askOnReturn(kind)}
        />
      )}
      {kind && takesEmail(claim.contact) && (
        <Row
          icon="email-outline"
          label={t('claim.actions.email')}
          detail={claim.contact.email}
          onPress={() => sending.email(writeVersion(claim, kind, options))}
        />
      )}
      {isOpen(claim) && !progressOf(claim).courtCase && (
        <Row
          icon="scale-balance"
          label={t('forum.title')}
          detail={t('claim.actions.forumDetail')}
          onPress={() => gate.openScreen('Forum')}
        />
      )}
      <CaseFileRow
        detail={t('claim.actions.caseFileDetail')}
        onPress={() => gate.ifAllowed(sending.shareCaseFile)}
      />
      <Row
        icon="airplane"
        label={t('claim.facts.title')}
        onPress={() => navigation.navigate('Facts', { claimId: claim.id })}
      />
      <StartBagClaimRow claim={claim} />
      {question.sheet}
    </RowGroup>
  );
}

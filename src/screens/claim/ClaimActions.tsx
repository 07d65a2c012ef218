import { useNavigation } from '@react-navigation/native';
import { useWords } from '../../store/hooks';
import type { Claim } from '../../utils/claims/claim';
import { termsOf } from '../../utils/claims/matter';
import { everyLetterSent } from '../../utils/claims/moves';
import { isOpen, isPaid } from '../../utils/claims/status';
import { writeVersion } from '../../utils/letters/versions';
import { totalOf } from '../../utils/terms/costs';
import { AirlinePageLink } from '../airlinePage/AirlinePageLink';
import { BagRow } from '../bag/BagRow';
import { Row, RowGroup } from '../components/Row';
import { useCurrentLetter } from '../hooks/useCurrentLetter';
import { useLetterOptions } from '../hooks/useLetterOptions';
import { useSending } from '../hooks/useSending';
import type { Task } from '../hooks/useTask';
import { useUnlockGate } from '../hooks/useUnlockGate';

export function ClaimActions({ claim, task }: { claim: Claim; task: Task }) {
  const words = useWords();
  const { t } = words;
  const navigation = useNavigation();
  const gate = useUnlockGate(claim);
  const sending = useSending(claim, task);
  const kind = useCurrentLetter(claim);
  const options = useLetterOptions(claim);

  const { id: claimId, contact, costs } = claim;
  const lettersSent = everyLetterSent(claim).length;
  const takesCosts = costs.length > 0 || termsOf(claim).costKinds.length > 0;

  return (
    <>
      <RowGroup>
        <Row
          icon="file-document-outline"
          label={t('sending.letters')}
          value={
            lettersSent > 0 ? t('claim.actions.lettersSent', { count: lettersSent }) : undefined
          }
          onPress={() => navigation.navigate('Letters', { claimId })}
        />
        {!isPaid(claim) && (
          <Row
            icon="message-reply-text-outline"
            label={t('reply.title')}
            onPress={() => navigation.navigate('Replies', { claimId })}
          />
        )}
        <BagRow claim={claim} />
        {takesCosts && (
          <Row
            icon="receipt-text-outline"
            label={t('costs.title')}
            value={words.sums(totalOf(costs)) || t('claim.actions.noneYet')}
            onPress={() => navigation.navigate('Costs', { claimId })}
          />
        )}
        <AirlinePageLink claim={claim} task={task} />
        {kind && (
          <Row
            icon="email-outline"
            label={t('claim.actions.email')}
            detail={
              contact.emailRefused
                ? t('sending.emailRefused')
                : contact.email || t('claim.actions.noEmail')
            }
            onPress={() => sending.email(writeVersion(claim, kind, options))}
          />
        )}
      </RowGroup>
      <RowGroup>
        <Row
          icon="airplane"
          label={t('claim.facts.title')}
          onPress={() => navigation.navigate('Facts', { claimId })}
        />
        {isOpen(claim) && (
          <Row
            icon="scale-balance"
            label={t('forum.title')}
            detail={t('claim.actions.forumDetail')}
            onPress={() => gate.openScreen('Forum')}
          />
        )}
        <Row
          icon="folder-outline"
          label={t('letters.caseFile.name')}
          detail={t('claim.actions.caseFileDetail')}
          trailingIcon="export-variant"
          onPress={() => gate.ifAllowed(sending.shareCaseFile)}
        />
      </RowGroup>
    </>
  );
}

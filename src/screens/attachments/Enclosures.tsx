import { useNavigation } from '@react-navigation/native';
import { useWords } from '../../store/hooks';
import { documentsLacking } from '../../utils/claims/checklist';
import type { Claim } from '../../utils/claims/claim';
import type { Version } from '../../utils/claims/letterKinds';
import { enclosedIn, goesWith } from '../../utils/letters/enclosures';
import { knownGapOf } from '../../utils/letters/exhibits';
import { Button, LinkButton } from '../components/Button';
import { Stack } from '../components/Layout';
import { Point } from '../components/Notice';
import { Row } from '../components/Row';
import { Text } from '../components/Text';
import { Topic } from '../components/Topic';
import type { Sending } from '../hooks/useSending';
import { warningOfGaps } from './describeFile';

type Props = { claim: Claim; version: Version };

/** Copied or emailed text carries no files, so a letter that has some says how to send them. */
export function EnclosuresCard({
  claim,
  version,
  sending,
  busy,
}: Props & { sending: Sending; busy: boolean }) {
  const words = useWords();
  const { t } = words;
  const count = version.enclosures.length;
  if (count === 0) return null;
  const enclosed = enclosedIn(claim, version);
  const withdrawn = count - enclosed.length;
  const warning = warningOfGaps(words, claim, one =>
    enclosed.includes(one) ? knownGapOf(one) : undefined,
  );

  return (
    <Topic icon="paperclip" title={t('attachments.enclosed.title', { count })}>
      <Text variant="small">{t('attachments.enclosed.body')}</Text>
      {warning && <Point {...warning} />}
      {withdrawn > 0 && (
        <Point tone="warning" text={t('attachments.enclosed.withdrawn', { count: withdrawn })} />
      )}
      <Stack>
        <Button
          look="secondary"
          icon="file-pdf-box"
          label={t('attachments.enclosed.share')}
          busy={busy}
          onPress={() => sending.sharePdf(version)}
        />
        <LinkButton
          centred
          label={t('attachments.enclosed.alone')}
          onPress={() => sending.sharePdf(version, { isAlone: true })}
        />
      </Stack>
    </Topic>
  );
}

/** A reminder, on a letter still to be sent, of the documents that could go with it. */
export function LackingDocumentsRow({ claim, version }: Props) {
  const { t } = useWords();
  const navigation = useNavigation();
  const count = documentsLacking(claim).filter(purpose => goesWith(version.kind, purpose)).length;
  if (count === 0) return null;

  return (
    <Row
      icon="paperclip"
      label={t('attachments.title')}
      value={t('attachments.lacking', { count })}
      onPress={() => navigation.navigate('Attachments', { claimId: claim.id })}
    />
  );
}

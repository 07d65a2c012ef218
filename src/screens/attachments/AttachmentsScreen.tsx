import { useState } from 'react';
import { useWords } from '../../store/hooks';
import { standingAttachments, type Attachment, type Purpose } from '../../utils/claims/attachments';
import { checklistOf, documentsLacking } from '../../utils/claims/checklist';
import type { Claim } from '../../utils/claims/claim';
import { isOpen } from '../../utils/claims/status';
import { titleOf } from '../../utils/letters/exhibits';
import { Button } from '../components/Button';
import { Card, Spread, Stack } from '../components/Layout';
import { Notice } from '../components/Notice';
import { Row, RowGroup } from '../components/Row';
import { Screen } from '../components/Screen';
import { Section } from '../components/Section';
import { Heading, Text } from '../components/Text';
import type { ClaimScreenProps } from '../navigation/routes';
import { AddSheet } from './AddSheet';
import { describeFile, iconOf } from './describeFile';

export function AttachmentsScreen({ claim, navigation }: ClaimScreenProps<'Attachments'>) {
  const words = useWords();
  const { t } = words;
  const [adding, setAdding] = useState<Purpose | null>(null);
  const attachments = standingAttachments(claim);
  const paramsFor = ({ id }: Attachment) => ({ claimId: claim.id, attachmentId: id });

  function afterAdding(attachment: Attachment) {
    setAdding(null);
    if (attachment.kind === 'OTHER') navigation.navigate('EditAttachment', paramsFor(attachment));
    else if (attachment.fault) navigation.navigate('Attachment', paramsFor(attachment));
  }

  return (
    <Screen
      title={t('attachments.title')}
      footer={
        <Button
          icon="plus"
          label={t('attachments.add')}
          onPress={() => setAdding({ kind: 'OTHER' })}
        />
      }
    >
      <Text color="muted">{t('attachments.intro')}</Text>
      {isOpen(claim) && <Checklist claim={claim} onAdd={setAdding} />}
      {attachments.length > 0 && (
        <Section title={t('attachments.added')}>
          <RowGroup>
            {attachments.map(attachment => (
              <Row
                key={attachment.id}
                icon={iconOf(attachment)}
                label={titleOf(words, claim, attachment)}
                detail={describeFile(words, attachment)}
                onPress={() => navigation.navigate('Attachment', paramsFor(attachment))}
              />
            ))}
          </RowGroup>
        </Section>
      )}
      {adding && (
        <AddSheet
          claim={claim}
          purpose={adding}
          onAdded={afterAdding}
          onClose={() => setAdding(null)}
        />
      )}
    </Screen>
  );
}

function Checklist({ claim, onAdd }: { claim: Claim; onAdd(purpose: Purpose): void }) {
  const words = useWords();
  const { t } = words;
  const lacking = documentsLacking(claim);
  const needed = checklistOf(claim).length;
  const have = needed - lacking.length;
  if (lacking.length === 0)
    return <Notice tone="good" text={t('attachments.checklist.complete')} />;

  return (
    <Card gap="s">
      <Spread>
        <Heading>{t('attachments.checklist.title')}</Heading>
        <Text variant="small" color="muted">
          {t('attachments.checklist.progress', { have, needed })}
        </Text>
      </Spread>
      <Stack>
        {lacking.map(purpose => (
          <Row
            key={purpose.costId ?? purpose.eventId ?? purpose.kind}
            icon="checkbox-blank-circle-outline"
            label={titleOf(words, claim, purpose)}
            detail={t(`attachments.hints.${purpose.kind}`)}
            trailingIcon="plus"
            onPress={() => onAdd(purpose)}
          />
        ))}
      </Stack>
    </Card>
  );
}

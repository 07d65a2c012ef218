import { useState } from 'react';
import { useActions, useWords } from '../../store/hooks';
import { titleOf } from '../../utils/letters/exhibits';
import { Button, IconButton } from '../components/Button';
import { Labels } from '../components/Labels';
import { Row, RowGroup } from '../components/Row';
import { Screen } from '../components/Screen';
import { QuestionSheet } from '../components/Sheet';
import { useLetterOptions } from '../hooks/useLetterOptions';
import { useTask } from '../hooks/useTask';
import type { ClaimScreenProps } from '../navigation/routes';
import { Gone } from '../navigation/withClaim';
import { describeFile } from './describeFile';
import { Preview } from './Preview';

const A4_SHAPE = 210 / 297;

export function AttachmentScreen({ claim, navigation, route }: ClaimScreenProps<'Attachment'>) {
  const words = useWords();
  const { t } = words;
  const actions = useActions();
  const task = useTask();
  const { language } = useLetterOptions(claim);
  const [isAskingToDelete, setIsAskingToDelete] = useState(false);
  const saved = claim.attachments.find(({ id }) => id === route.params.attachmentId);
  // Once deleted, it stays in view while the screen slides away.
  const [opened] = useState(saved);
  const attachment = saved ?? opened;
  if (!attachment) return <Gone />;
  const title = titleOf(words, claim, attachment);

  const view = () =>
    task.run(async () => {
      const isShown = await actions.viewAttachment(claim.id, attachment, words.language);
      return isShown ? undefined : { tone: 'warning', text: t('attachments.noViewer') };
    });

  const remove = () =>
    task.save(async () => {
      setIsAskingToDelete(false);
      await actions.deleteAttachment(claim.id, attachment);
      navigation.goBack();
    });

  return (
    <Screen
      title={t('attachments.one')}
      message={task.message}
      action={
        <IconButton
          icon="trash-can-outline"
          label={t('attachments.delete.open')}
          onPress={() => setIsAskingToDelete(true)}
        />
      }
      footer={
        <Button
          icon="magnify-plus-outline"
          label={t('attachments.view')}
          busy={task.busy}
          onPress={view}
        />
      }
    >
      <Labels variant="strong" label={title} detail={describeFile(words, attachment)} />
      <RowGroup>
        <Row
          icon="pencil-outline"
          label={t('attachments.edit.open')}
          onPress={() => navigation.navigate('EditAttachment', route.params)}
        />
        <Row
          icon="export-variant"
          label={t('attachments.share')}
          onPress={() => task.run(() => actions.shareAttachment(claim.id, attachment, language))}
        />
      </RowGroup>
      <Preview attachment={attachment} label={title} aspectRatio={A4_SHAPE} />
      {isAskingToDelete && (
        <QuestionSheet
          destructive
          title={t('attachments.delete.title')}
          body={t('attachments.delete.body')}
          confirmLabel={t('attachments.delete.confirm')}
          onConfirm={remove}
          onCancel={() => setIsAskingToDelete(false)}
        />
      )}
    </Screen>
  );
}

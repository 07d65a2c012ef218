import { useState } from 'react';
import { useWords } from '../../store/hooks';
import type { PassSource } from '../../store/passActions';
import { Button, LinkButton } from '../components/Button';
import { TextField } from '../components/Input';
import { Row, RowGroup } from '../components/Row';
import { Screen } from '../components/Screen';
import { Text } from '../components/Text';
import type { Task } from '../hooks/useTask';

type Props = { task: Task; onRead(source: PassSource): void; onType?(): void };

export function ChooseSource({ task, onRead, onType }: Props) {
  const { t } = useWords();
  const [text, setText] = useState('');

  return (
    <Screen
      title={t('passes.title')}
      message={task.message}
      footer={
        task.busy || text.trim() !== '' ? (
          <Button
            label={t(task.busy ? 'passes.reading' : 'passes.readText')}
            busy={task.busy}
            onPress={() => onRead({ text })}
          />
        ) : (
          onType && <LinkButton centred label={t('passes.typeInstead')} onPress={onType} />
        )
      }
    >
      <Text color="muted">{t('passes.intro')}</Text>
      <RowGroup>
        <Row
          icon="image-outline"
          label={t('passes.picture')}
          detail={t('passes.pictureDetail')}
          onPress={() => onRead('LIBRARY')}
        />
        <Row
          icon="camera-outline"
          label={t('attachments.sources.CAMERA')}
          detail={t('passes.cameraDetail')}
          onPress={() => onRead('CAMERA')}
        />
        <Row
          icon="file-outline"
          label={t('passes.file')}
          detail={t('passes.fileDetail')}
          onPress={() => onRead('FILE')}
        />
      </RowGroup>
      <TextField
        multiline
        numberOfLines={6}
        label={t('passes.paste')}
        hint={t('passes.pasteHint')}
        value={text}
        onChangeText={setText}
      />
    </Screen>
  );
}

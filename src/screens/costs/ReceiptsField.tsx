import { useEffect, useState } from 'react';
import { Image, StyleSheet } from 'react-native';
import type { PhotoSource } from '../../api/photos';
import { useActions, useServices, useWords } from '../../store/hooks';
import type { Attachment } from '../../utils/claims/attachments';
import { MOST_RECEIPTS_PER_CLAIM } from '../../utils/claims/costForm';
import { photoUri } from '../../utils/documents/document';
import { Button, LinkButton } from '../components/Button';
import { Field } from '../components/Field';
import { Card } from '../components/Layout';
import { Notice } from '../components/Notice';
import type { Task } from '../hooks/useTask';

type Props = {
  photos: Attachment[];
  /** How many photos this cost may have. */
  room: number;
  task: Task;
  onChange(photos: Attachment[]): void;
};

export function ReceiptsField({ photos, room, task, onChange }: Props) {
  const { t } = useWords();
  const services = useServices();
  const { keepReceipt } = useActions();

  const add = (source: PhotoSource) =>
    task.run(async () => {
      const outcome = await services.photos.pick(source);
      if (outcome.status === 'PICKED') {
        onChange([...photos, await keepReceipt(outcome.base64)]);
      } else if (outcome.status !== 'CANCELLED') {
        return { tone: 'warning', text: t(`costs.receipts.${outcome.status}`) };
      }
    }, t('costs.receipts.failed'));

  return (
    <Field label={t('costs.receipts.label')} hint={t('costs.receipts.hint')}>
      {photos.map(photo => (
        <Card key={photo.id} gap="xs">
          <Picture photo={photo} />
          <LinkButton
            centred
            icon="close"
            label={t('costs.receipts.remove')}
            onPress={() => onChange(photos.filter(other => other !== photo))}
          />
        </Card>
      ))}
      {photos.length < room ? (
        <>
          <Button
            icon="camera-outline"
            look="secondary"
            label={t('costs.receipts.take')}
            onPress={() => add('CAMERA')}
          />
          <Button
            icon="image-outline"
            look="secondary"
            label={t('costs.receipts.choose')}
            onPress={() => add('LIBRARY')}
          />
        </>
      ) : (
        <Notice tone="info" text={t('costs.receipts.full', { most: MOST_RECEIPTS_PER_CLAIM })} />
      )}
    </Field>
  );
}

function Picture({ photo: { fileName } }: { photo: Attachment }) {
  const { t } = useWords();
  const { attachments, errors } = useServices();
  // Undefined while the file is being read, and null when it cannot be.
  const [base64, setBase64] = useState<string | null>();

  useEffect(() => {
    attachments.read(fileName).then(setBase64, error => {
      errors.report('FILES', error);
      setBase64(null);
    });
  }, [errors, fileName, attachments]);

  if (base64 === null) return <Notice tone="warning" text={t('costs.receipts.missing')} />;
  if (base64 === undefined) return null;
  return (
    <Image
      alt={t('costs.receipts.photo')}
      source={{ uri: photoUri(base64) }}
      resizeMode="contain"
      style={styles.picture}
    />
  );
}

const styles = StyleSheet.create({
  picture: { width: '100%', aspectRatio: 1 },
});

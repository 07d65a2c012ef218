import { useWords } from '../../store/hooks';
import { QuestionSheet } from '../components/Sheet';

type Props = { onReplace(): void; onKeep(): void };

/** Only one new check is kept, so starting another costs the passenger their answers. */
export function ReplaceCheckSheet({ onReplace, onKeep }: Props) {
  const { t } = useWords();
  return (
    <QuestionSheet
      destructive
      title={t('check.replace.title')}
      body={t('check.replace.body')}
      confirmLabel={t('check.replace.confirm')}
      cancelLabel={t('check.replace.cancel')}
      onConfirm={onReplace}
      onCancel={onKeep}
    />
  );
}

import { useWords } from '../../store/hooks';
import type { LetterKind } from '../../utils/claims/letterKinds';
import { Row } from '../components/Row';

type LetterProps = { kind: LetterKind; isLocked?: boolean; onPress(): void };

export function LetterRow({ kind, isLocked, onPress }: LetterProps) {
  const { t } = useWords();
  return (
    <Row
      icon="file-document-outline"
      label={t(`letters.kinds.${kind}.name`)}
      detail={t(`letters.kinds.${kind}.purpose`)}
      value={isLocked ? t('sending.locked') : undefined}
      trailingIcon={isLocked ? 'lock-outline' : undefined}
      onPress={onPress}
    />
  );
}

export function CaseFileRow({ detail, onPress }: { detail?: string; onPress(): void }) {
  const { t } = useWords();
  return (
    <Row
      icon="folder-outline"
      label={t('letters.caseFile.name')}
      detail={detail}
      trailingIcon="export-variant"
      onPress={onPress}
    />
  );
}

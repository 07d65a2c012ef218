import { useWords } from '../../store/hooks';
import type { Claim } from '../../utils/claims/claim';
import { availableLetters } from '../../utils/letters/availability';
import { Row, RowGroup } from '../components/Row';
import { useSending } from '../hooks/useSending';
import type { Task } from '../hooks/useTask';
import { useUnlockGate } from '../hooks/useUnlockGate';

export function PapersCard({ claim, task }: { claim: Claim; task: Task }) {
  const { t } = useWords();
  const { openLetter } = useUnlockGate(claim);
  const { shareCaseFile } = useSending(claim, task);
  const letters = availableLetters(claim).filter(kind =>
    ['FINAL_NOTICE', 'COMPLAINT', 'BEFORE_ACTION'].includes(kind),
  );
  return (
    <RowGroup>
      {letters.map(kind => (
        <Row
          key={kind}
          icon="file-document-outline"
          label={t(`letters.kinds.${kind}.name`)}
          detail={t(`letters.kinds.${kind}.purpose`)}
          onPress={() => openLetter(kind)}
        />
      ))}
      <Row
        icon="folder-outline"
        label={t('letters.caseFile.name')}
        detail={t('claim.actions.caseFileDetail')}
        trailingIcon="export-variant"
        onPress={shareCaseFile}
      />
    </RowGroup>
  );
}

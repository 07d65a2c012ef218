import { useWords } from '../../store/hooks';
import type { Claim } from '../../utils/claims/claim';
import type { LetterKind } from '../../utils/claims/letterKinds';
import { availableLetters } from '../../utils/letters/availability';
import { RowGroup } from '../components/Row';
import { useSending } from '../hooks/useSending';
import type { Task } from '../hooks/useTask';
import { useUnlockGate } from '../hooks/useUnlockGate';
import { CaseFileRow, LetterRow } from '../letters/PaperRows';

const ESCALATIONS: LetterKind[] = ['FINAL_NOTICE', 'COMPLAINT', 'BEFORE_ACTION'];

export function PapersCard({ claim, task }: { claim: Claim; task: Task }) {
  const { t } = useWords();
  const { openLetter } = useUnlockGate(claim);
  const { shareCaseFile } = useSending(claim, task);
  const letters = availableLetters(claim).filter(kind => ESCALATIONS.includes(kind));
  return (
    <RowGroup>
      {letters.map(kind => (
        <LetterRow key={kind} kind={kind} onPress={() => openLetter(kind)} />
      ))}
      <CaseFileRow detail={t('claim.actions.caseFileDetail')} onPress={shareCaseFile} />
    </RowGroup>
  );
}

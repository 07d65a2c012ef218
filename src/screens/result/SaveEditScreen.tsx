import type { ReactNode } from 'react';
import { useWords } from '../../store/hooks';
import type { Claim } from '../../utils/claims/claim';
import { costsRuledOut } from '../../utils/claims/editing';
import type { Checked } from '../../utils/claims/matter';
import { isOpen } from '../../utils/claims/status';
import type { CostKind } from '../../utils/terms/costs';
import { Button } from '../components/Button';
import { Notice } from '../components/Notice';
import { Screen } from '../components/Screen';
import { useTask } from '../hooks/useTask';
import { useSaveEdit } from './useSaveEdit';

type Props = {
  claim: Claim;
  /** Null when the edit leaves nothing to claim. */
  checked: Checked | null;
  /** A question on the screen is still to be answered. */
  isIncomplete?: boolean;
  children: ReactNode;
};

/** The result of editing a claim that can be saved in only one way. */
export function SaveEditScreen({ claim, checked, isIncomplete, children }: Props) {
  const { t } = useWords();
  const task = useTask();
  const edit = useSaveEdit(claim, task);
  const ruledOut = checked ? costsRuledOut(claim, checked.matter) : [];

  return (
    <Screen
      title={t('result.title')}
      message={task.message}
      footer={
        checked ? (
          <Button
            label={t('common.saveChanges')}
            disabled={isIncomplete || ruledOut.length > 0}
            busy={task.busy}
            onPress={() => edit.propose(checked)}
          />
        ) : (
          isOpen(claim) && <Button label={t('claim.menu.close')} onPress={edit.closeClaim} />
        )
      }
    >
      {!checked && <Notice tone="warning" text={t('result.edit.endsClaim')} />}
      <RuledOutNotice kinds={ruledOut} />
      {children}
      {edit.sheet}
    </Screen>
  );
}

export function RuledOutNotice({ kinds }: { kinds: CostKind[] }) {
  const words = useWords();
  if (kinds.length === 0) return null;
  const names = words.list(kinds.map(kind => words.t(`costs.kinds.${kind}`)));
  return <Notice tone="warning" text={words.t('result.edit.costsRuledOut', { kinds: names })} />;
}

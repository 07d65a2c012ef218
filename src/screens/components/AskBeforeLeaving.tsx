import { useState } from 'react';
import { useWords } from '../../store/hooks';
import { useBackGuard } from '../navigation/useBackGuard';
import { QuestionSheet } from './Sheet';

/** The locale file whose `discard` texts ask the question. */
type Wording = { wording?: 'common' | 'airlinePage' };

type Props = Wording & { when: boolean; onLeave?(): void };

export function AskBeforeLeaving({ when, wording, onLeave }: Props) {
  const [question, setQuestion] = useState<{ leave(): void } | null>(null);
  useBackGuard(when, leave => setQuestion({ leave }));
  return (
    question && (
      <DiscardSheet
        wording={wording}
        onDiscard={() => {
          onLeave?.();
          question.leave();
        }}
        onClose={() => setQuestion(null)}
      />
    )
  );
}

type DiscardProps = Wording & { onDiscard(): void; onClose(): void };

export function DiscardSheet({ wording = 'common', onDiscard, onClose }: DiscardProps) {
  const { t } = useWords();
  return (
    <QuestionSheet
      destructive
      title={t(`${wording}.discard.title`)}
      body={t(`${wording}.discard.body`)}
      confirmLabel={t('common.discard.confirm')}
      cancelLabel={t('common.discard.cancel')}
      onConfirm={() => {
        onClose();
        onDiscard();
      }}
      onCancel={onClose}
    />
  );
}

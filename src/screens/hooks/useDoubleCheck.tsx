import { useState } from 'react';
import { useWords } from '../../store/hooks';
import type { Optional } from '../../utils/present';
import { QuestionSheet } from '../components/Sheet';

export type Doubt = { title: string; body: string };

/** Asks before saving something that looks like a slip. The screen renders `sheet`. */
export function useDoubleCheck() {
  const { t } = useWords();
  const [asked, setAsked] = useState<(Doubt & { save(): void }) | null>(null);

  function unlessDoubted(doubt: Optional<Doubt>, save: () => Promise<void>) {
    return doubt ? setAsked({ ...doubt, save }) : save();
  }

  const sheet = asked && (
    <QuestionSheet
      title={asked.title}
      body={asked.body}
      confirmLabel={t('doubts.saveAnyway')}
      cancelLabel={t('common.discard.cancel')}
      onConfirm={() => {
        setAsked(null);
        asked.save();
      }}
      onCancel={() => setAsked(null)}
    />
  );
  return { unlessDoubted, sheet };
}

import { useWords } from '../../store/hooks';
import { costsNotOwed, costsOwed, waitChoices } from '../../utils/flight/advice/explainCosts';
import { waitDecides } from '../../utils/flight/rules/care';
import type { FlightFacts } from '../../utils/flight/rules/facts';
import type { CoveredVerdict } from '../../utils/flight/rules/verdict';
import { ChipField } from '../components/Choices';
import { Point } from '../components/Notice';
import { Topic } from '../components/Topic';

type Props = { facts: FlightFacts; verdict: CoveredVerdict; onWait(waitMinutes: number): void };

export function CareCard({ facts, verdict, onWait }: Props) {
  const words = useWords();
  const { t } = words;
  const { disruption } = facts;
  const waits = waitChoices(facts, verdict, words);
  const owed = costsOwed(facts, verdict, words);
  const notOwed = costsNotOwed(facts, verdict, words);
  if (owed.length + notOwed.length === 0) return null;

  return (
    <Topic
      icon="receipt-text-outline"
      title={t(verdict.eligible ? 'result.care.onTop' : 'result.care.title')}
    >
      {disruption.type === 'DELAY' && waits.length > 0 && waitDecides(disruption, verdict) && (
        <ChipField
          label={t('result.care.wait')}
          hint={t('result.care.waitHint')}
          value={disruption.waitMinutes ?? null}
          options={waits}
          onChange={onWait}
        />
      )}
      {owed.map(text => (
        <Point key={text} tone="good" text={text} />
      ))}
      {notOwed.map(text => (
        <Point key={text} tone="muted" text={text} />
      ))}
    </Topic>
  );
}

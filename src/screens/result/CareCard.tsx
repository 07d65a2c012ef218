import { useWords } from '../../store/hooks';
import { careOwed, careStartsAtMinutes, longestPossibleWait } from '../../utils/flight/rules/care';
import type { FlightFacts } from '../../utils/flight/rules/facts';
import { RULE_SETS } from '../../utils/flight/rules/ruleSets';
import type { Basis } from '../../utils/flight/rules/verdict';
import { ChipField } from '../components/Choices';
import { Point } from '../components/Notice';
import { Topic } from '../components/Topic';

type Props = { facts: FlightFacts; basis: Basis; onChange(facts: FlightFacts): void };

export function CareCard({ facts, basis, onChange }: Props) {
  const words = useWords();
  const { t } = words;
  const { disruption } = facts;
  const owed = careOwed(facts, basis);
  if (owed === 'NO' && disruption.type !== 'DELAY') return null;

  const careMinutes = careStartsAtMinutes(basis);
  if (longestPossibleWait(facts) < careMinutes) return null;

  const refundMinutes = RULE_SETS[basis.ruleSet].refund.fromWaitMinutes;
  const waits = { care: words.duration(careMinutes), refund: words.duration(refundMinutes) };
  const isVolunteer = disruption.type === 'DENIED' && disruption.volunteered;

  return (
    <Topic icon="receipt-text-outline" title={t('result.care.title')}>
      {disruption.type === 'DELAY' && !disruption.divertedNearby && (
        <ChipField
          label={t('result.care.wait')}
          hint={t('result.care.waitHint')}
          value={disruption.waitMinutes ?? null}
          options={[
            { value: 0, label: t('result.care.short', waits) },
            { value: careMinutes, label: t('result.care.long', waits) },
            { value: refundMinutes, label: t('result.care.veryLong', waits) },
          ].filter(({ value }) => value <= longestPossibleWait(facts))}
          onChange={waitMinutes =>
            onChange({ ...facts, disruption: { ...disruption, waitMinutes } })
          }
        />
      )}
      {owed === 'YES' && (
        <Point
          tone="good"
          text={t(isVolunteer ? 'result.care.owedToVolunteer' : 'result.care.owed')}
        />
      )}
      {owed === 'NO' && <Point tone="muted" text={t('result.care.notOwed', waits)} />}
    </Topic>
  );
}

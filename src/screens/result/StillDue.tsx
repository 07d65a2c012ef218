import { useWords } from '../../store/hooks';
import { present } from '../../utils/present';
import type { FlightFacts } from '../../utils/flight/rules/facts';
import { isCovered, type Verdict } from '../../utils/flight/rules/verdict';
import { Point } from '../components/Notice';
import { Topic } from '../components/Topic';
import { GuideLink } from '../guide/GuideLink';

type Props = { facts: FlightFacts; verdict: Verdict & { eligible: false } };

/** What the passenger may get when there is no fixed sum. */
export function StillDue({ facts, verdict }: Props) {
  const { t } = useWords();
  const { type } = facts.disruption;
  const isOutOfTime = verdict.failed === 'TIME_LIMIT';
  const wasCancelled = type === 'CANCEL' && verdict.failed !== 'MOVED_TOO_LITTLE';
  const hints = present([
    isOutOfTime && t('result.stillDue.earlierAction'),
    !isOutOfTime && !isCovered(verdict) && t('result.stillDue.localLaw'),
    verdict.failed === 'JUSTIFIED_REFUSAL' && t('result.stillDue.taxes'),
    isCovered(verdict) && wasCancelled && t('result.stillDue.refundOrFlight'),
    verdict.failed === 'DID_NOT_TRAVEL' && t('result.stillDue.refundAfterFiveHours'),
    !isOutOfTime &&
      verdict.failed !== 'US_DOMESTIC' &&
      type === 'DELAY' &&
      t('result.stillDue.montreal'),
    t('result.stillDue.insurance'),
  ]);
  return (
    <>
      <Topic icon="lightbulb-outline" title={t('result.stillDue.title')}>
        {hints.map(hint => (
          <Point key={hint} tone="info" text={hint} />
        ))}
      </Topic>
      <GuideLink />
    </>
  );
}

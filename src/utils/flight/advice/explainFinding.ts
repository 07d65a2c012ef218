import { Words } from '../../i18n/words';
import type { Strength } from '../../law/strength';
import { describeDelay } from '../describeDelay';
import { rootCauseOf, type FlightFacts } from '../rules/facts';
import { isReplaceable } from '../rules/replacement';
import { RULE_SETS } from '../rules/ruleSets';
import { withDecidingReason } from '../rules/secondSum';
import { delayByNewTimetable } from '../rules/timetable';
import type { EligibleVerdict, Finding } from '../rules/verdict';

export function explainFinding(
  { code, rating }: Finding,
  facts: FlightFacts,
  verdict: EligibleVerdict,
  words: Words,
): string {
  const { t } = words;
  const { disruption } = facts;
  switch (code) {
    case 'CAUSE': {
      const cause = rootCauseOf(withDecidingReason(facts, RULE_SETS[verdict.ruleSet]));
      return t(`grounds.${cause}.advice`);
    }
    case 'LONG_DELAY':
      return t('result.findings.LONG_DELAY', {
        delay:
          disruption.type === 'DELAY' ? describeDelay(words, disruption.delayMinutes) : undefined,
      });
    case 'SHORT_NOTICE':
      if (disruption.type === 'CANCEL' && disruption.form && disruption.form !== 'MOVED_LATER')
        return t(`result.countsAsCancelled.${disruption.form}`);
      return isReplaceable(disruption) && disruption.reroute
        ? t('result.findings.SHORT_NOTICE.replaced')
        : t('result.findings.SHORT_NOTICE.notReplaced');
    case 'TIMETABLE_CHANGED':
      return t(`result.findings.TIMETABLE_CHANGED.${rating}`, {
        delay: words.duration(disruption.type === 'DELAY' ? delayByNewTimetable(disruption) : 0),
      });
    case 'PUT_BACK':
      return t(`result.findings.PUT_BACK.${rating === 'STRONG' ? rating : 'MODERATE'}`);
    case 'SECOND_SUM':
      return t(`result.findings.SECOND_SUM.${secondSumWording(rating, verdict)}`, {
        sum: verdict.secondSum && words.money(verdict.secondSum),
      });
    case 'ANSWERS_FOR_PARTNER':
    case 'NO_CODE_SHARE':
      return t(`result.findings.${code}`, { airline: verdict.airline.name });
    case 'DEADLINE_PASSED':
      return t(`result.findings.DEADLINE_PASSED.${verdict.regime}`, {
        countries: words.list(verdict.stillOpenIn.map(country => words.country(country))),
      });
    default:
      return t(`result.findings.${code}`);
  }
}

function secondSumWording(rating: Strength, { reasons, strength }: EligibleVerdict) {
  if (rating !== 'STRONG') return 'MODERATE';
  const firstIsInDoubt = reasons.some(one => one.code === 'CAUSE' && one.rating !== 'STRONG');
  return firstIsInDoubt && strength !== 'WEAK' ? 'standsAlone' : 'STRONG';
}

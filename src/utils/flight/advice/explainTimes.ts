import { Words } from '../../i18n/words';
import { percentOf } from '../../money/money';
import { present } from '../../present';
import { closeCallOf } from '../rules/closeCall';
import { wasMovedTooLittle, type Disruption, type FlightFacts } from '../rules/facts';
import { isReplaceable, offerOf, wasFlown } from '../rules/replacement';
import { noticeTierFor, RULE_SETS } from '../rules/ruleSets';
import { fullSum } from '../rules/sums';
import { timetableFinding } from '../rules/timetable';
import type { Basis } from '../rules/verdict';

/** How few minutes decide the sum, which moment counts and how to check it. Empty unless they are few. */
export function explainCloseCall(facts: FlightFacts, basis: Basis, words: Words): string[] {
  const call = closeCallOf(facts, basis);
  // Where a changed timetable decides the sum, a few minutes at the gate do not.
  if (!call || timetableFinding(facts, basis.band, RULE_SETS[basis.ruleSet])?.rating === 'WEAK')
    return [];

  const { t } = words;
  const { moment, minutesLater, sum } = call;
  const shift = t(minutesLater < 0 ? 'check.summary.earlier' : 'check.summary.later', {
    gap: words.duration(Math.abs(minutesLater)),
  });
  const counts = moment === 'ARRIVAL' ? arrivalThatCounts(facts.disruption, basis) : 'TIMETABLE';
  return [
    sum
      ? t(`result.closeCall.${moment}.otherSum`, { shift, sum: words.money(sum) })
      : t(`result.closeCall.${moment}.nothing`, { shift }),
    t(`result.closeCall.counts.${counts}`),
    t(counts === 'TIMETABLE' ? 'result.closeCall.checkTimetable' : 'result.closeCall.checkArrival'),
  ];
}

function arrivalThatCounts(disruption: Disruption, { ruleSet }: Basis) {
  const { endsWhen } = RULE_SETS[ruleSet].delay;
  if (disruption.type === 'DELAY') {
    return disruption.divertedNearby || disruption.madeOwnWay ? 'OWN_ARRIVAL' : endsWhen;
  }
  return isReplaceable(disruption) && wasFlown(disruption) ? endsWhen : 'TIMETABLE';
}

/** For a flight that is still to come: which replacements keep the fixed sum, and which cost it. */
export function explainReplacements(
  { disruption }: FlightFacts,
  basis: Basis,
  words: Words,
): string[] {
  if (disruption.type !== 'CANCEL' || !disruption.wish) return [];
  // A moved flight that the passenger keeps, or must keep, gets no replacement.
  if (wasMovedTooLittle(disruption) || (disruption.form && offerOf(disruption) === 'TAKEN'))
    return [];
  const { t } = words;
  const rules = RULE_SETS[basis.ruleSet];
  const tier = noticeTierFor(rules, disruption.noticeDays);
  if (!tier || disruption.noticeDays >= rules.notice.enoughDays) return [];

  const full = fullSum(basis.band, rules);
  const halvedUpTo = rules.halving.replacementLateUpToMinutes[basis.band];
  return present([
    t('result.ahead.keeps', {
      sum: words.money(full),
      early: words.duration(tier.earlyByAtMostMinutes),
      late: words.duration(tier.lateByUnderMinutes),
    }),
    halvedUpTo !== undefined &&
      t('result.ahead.halves', {
        sum: words.money(percentOf(full, 50)),
        limit: words.duration(halvedUpTo),
      }),
    rules.earlierReplacement && t('result.ahead.cutIfEarlier'),
    t('result.ahead.loses'),
  ]);
}

import { Words } from '../../i18n/words';
import { present } from '../../present';
import { airlineAtFault, type FlightFacts } from '../rules/facts';
import { endedInTheAir, offerOf } from '../rules/replacement';
import { noticeTierFor, RULE_SETS, type RuleSet } from '../rules/ruleSets';
import { isCovered, type Verdict } from '../rules/verdict';

export type FailedVerdict = Verdict & { eligible: false };

export function explainFailure(facts: FlightFacts, verdict: FailedVerdict, words: Words): string {
  const { disruption } = facts;
  const wasPutBack = disruption.type === 'CANCEL' && disruption.form === 'MOVED_LATER';
  if (wasPutBack && verdict.failed === 'MOVED_TOO_LITTLE')
    return words.t('result.failures.MOVED_TOO_LITTLE.later');
  return words.t(`result.failures.${verdict.failed}.body`, {
    airline: airlineAtFault(facts).name,
    ...(isCovered(verdict) && durationsToQuote(facts, RULE_SETS[verdict.ruleSet], words)),
  });
}

function durationsToQuote({ disruption }: FlightFacts, rules: RuleSet, words: Words) {
  if (disruption.type === 'DELAY') {
    return {
      delay: words.duration(disruption.delayMinutes),
      limit: words.duration(rules.delay.fromMinutes),
    };
  }
  const tier = disruption.type === 'CANCEL' && noticeTierFor(rules, disruption.noticeDays);
  return (
    tier && {
      early: words.duration(tier.earlyByAtMostMinutes),
      late: words.duration(tier.lateByUnderMinutes),
    }
  );
}

/** What the passenger may get when there is no fixed sum. */
export function whatIsStillDue(
  { disruption }: FlightFacts,
  verdict: FailedVerdict,
  { t }: Words,
): string[] {
  const { failed } = verdict;
  if (failed === 'BEFORE_REGULATION') return [];
  if (failed === 'TIME_LIMIT')
    return [t('result.stillDue.earlierAction'), t('result.stillDue.insurance')];

  const hadTheChoice =
    disruption.type === 'CANCEL' && !endedInTheAir(disruption) && failed !== 'MOVED_TOO_LITTLE';
  const mayFlyAnother =
    failed === 'VOLUNTEERED' ||
    failed === 'WAIVED' ||
    (hadTheChoice && offerOf(disruption) === 'TAKEN');
  return present([
    mayFlyAnother && t('result.stillDue.replacementItself'),
    !isCovered(verdict) && t('result.stillDue.localLaw'),
    failed === 'JUSTIFIED_REFUSAL' && t('result.stillDue.taxes'),
    isCovered(verdict) && hadTheChoice && t('result.stillDue.refundOrFlight'),
    failed === 'DID_NOT_TRAVEL' && t('result.stillDue.refundAfterFiveHours'),
    t('result.stillDue.insurance'),
  ]);
}

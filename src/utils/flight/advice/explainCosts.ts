import { Words } from '../../i18n/words';
import { present } from '../../present';
import { careOwed, careStartsAtMinutes, longestPossibleWait } from '../rules/care';
import { claimableKinds, isReroutingOwed, isTransferOwed } from '../rules/costKinds';
import type { FlightFacts } from '../rules/facts';
import { isReplaceable, offerOf } from '../rules/replacement';
import { RULE_SETS } from '../rules/ruleSets';
import type { Basis } from '../rules/verdict';

/** The answers to "How long did you wait?" that are possible. Empty where no wait can matter. */
export function waitChoices(facts: FlightFacts, basis: Basis, words: Words) {
  const care = careStartsAtMinutes(basis);
  const refund = RULE_SETS[basis.ruleSet].refund.fromWaitMinutes;
  const { disruption } = facts;
  const longest = longestPossibleWait(facts);
  if (disruption.type !== 'DELAY' || disruption.divertedNearby || longest < care) return [];

  const waits = { care: words.duration(care), refund: words.duration(refund) };
  return [
    { value: 0, label: words.t('result.care.short', waits) },
    { value: care, label: words.t('result.care.long', waits) },
    { value: refund, label: words.t('result.care.veryLong', waits) },
  ].filter(({ value }) => value <= longest);
}

/** What the airline owes besides any fixed sum. */
export function costsOwed(facts: FlightFacts, basis: Basis, words: Words): string[] {
  const { t } = words;
  const kinds = claimableKinds(facts, basis);
  const care = words.duration(careStartsAtMinutes(basis));
  const isSure = careOwed(facts, basis) === 'YES';
  const wasRerouted = isReplaceable(facts.disruption) && offerOf(facts.disruption) === 'TAKEN';
  const mayHaveWaited = !isSure && waitChoices(facts, basis, words).length > 0;
  return present([
    kinds.includes('MEALS') && isSure && t('result.care.owed'),
    kinds.includes('MEALS') && mayHaveWaited && t('result.care.ifYouWaited', { care }),
    isTransferOwed(facts) && t('result.care.transfer'),
    kinds.includes('REPLACEMENT') &&
      !wasRerouted &&
      t(
        isReroutingOwed(facts, RULE_SETS[basis.ruleSet])
          ? 'result.care.rerouting'
          : 'result.care.furtherLoss',
      ),
    kinds.includes('REFUND') &&
      (facts.stayedBehind
        ? t('result.care.refundForSome', { count: facts.stayedBehind })
        : t('result.care.refund')),
  ]);
}

/** What a passenger might expect from the airline, and cannot have. */
export function costsNotOwed(facts: FlightFacts, basis: Basis, words: Words): string[] {
  const { t } = words;
  const { type } = facts.disruption;
  const care = careStartsAtMinutes(basis);
  const waitedTooLittle = careOwed(facts, basis) === 'NO' || longestPossibleWait(facts) < care;
  return present([
    type === 'DELAY' && waitedTooLittle && t('result.care.notOwed', { care: words.duration(care) }),
    type === 'DOWNGRADE' && t('result.care.downgrade'),
    facts.packageHoliday && t('result.care.package'),
  ]);
}

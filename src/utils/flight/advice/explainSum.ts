import { Words } from '../../i18n/words';
import { percentOf } from '../../money/money';
import { present } from '../../present';
import type { FlightFacts } from '../rules/facts';
import { BAND_ENDS_KM, BANDS, DOWNGRADE_PERCENT, RULE_SETS, type Band } from '../rules/ruleSets';
import { secondTroubleOf } from '../rules/secondSum';
import { fullSum } from '../rules/sums';
import type { Basis, EligibleVerdict } from '../rules/verdict';

export type BandScale = { band: Band; value: string; range: string }[];

export function bandScale(
  { disruption }: FlightFacts,
  { ruleSet }: Basis,
  words: Words,
): BandScale {
  const { t } = words;
  return BANDS.map(band => ({
    band,
    value:
      disruption.type === 'DOWNGRADE'
        ? t('result.band.percent', { percent: DOWNGRADE_PERCENT[band] })
        : words.money(fullSum(band, RULE_SETS[ruleSet])),
    range:
      band === 'B3'
        ? t('result.band.further')
        : t('result.band.upTo', { km: words.number(BAND_ENDS_KM[band]) }),
  }));
}

export function notesOnTheSum(
  { disruption, via, stayedBehind }: FlightFacts,
  verdict: EligibleVerdict,
  words: Words,
): string[] {
  const { t } = words;
  const { band, reduction, acrossBandEdge } = verdict;
  const rules = RULE_SETS[verdict.ruleSet];
  const isCapped = band === 'B2' && verdict.distanceKm > BAND_ENDS_KM.B2;
  const isExactlyFourHoursInTheUk =
    verdict.regime === 'UK' &&
    band === 'B3' &&
    disruption.type === 'DELAY' &&
    disruption.delayMinutes === rules.delay.topBandHalvedUpToMinutes + 1;
  const unpaidTrouble = !verdict.secondSum && secondTroubleOf(disruption);

  return present([
    reduction &&
      t(`result.reductions.${reduction.code}`, {
        full: words.money(fullSum(band, rules)),
        percent: reduction.percent,
        limit: words.duration(rules.halving.replacementLateUpToMinutes[band] ?? 0),
      }),
    unpaidTrouble &&
      t(unpaidTrouble.sameAirline ? 'result.band.oneSum' : 'result.band.otherAirline'),
    verdict.secondSum && Boolean(stayedBehind) && t('result.band.secondForSome'),
    verdict.miles && t('result.band.inMiles'),
    isCapped && t('result.band.capped'),
    via.length > 0 && disruption.type !== 'DOWNGRADE' && t('result.band.endToEnd'),
    acrossBandEdge && t('result.band.nearEdge', { sum: words.money(acrossBandEdge) }),
    isExactlyFourHoursInTheUk &&
      t('result.band.exactlyFourHours', { sum: words.money(percentOf(verdict.perPassenger, 50)) }),
  ]);
}

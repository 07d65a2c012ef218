import { StyleSheet, View } from 'react-native';
import { useWords } from '../../store/hooks';
import type { Words } from '../../utils/i18n/words';
import { percentOf } from '../../utils/money/money';
import { present } from '../../utils/present';
import {
  BAND_ENDS_KM,
  BANDS,
  DOWNGRADE_PERCENT,
  RULE_SETS,
  type Band,
} from '../../utils/flight/rules/ruleSets';
import { fullSum } from '../../utils/flight/rules/sums';
import { Card, Spread } from '../components/Layout';
import { Point } from '../components/Notice';
import { Heading, Text } from '../components/Text';
import { useColors } from '../theme/colors';
import { radius, space } from '../theme/metrics';
import type { EligibleProps } from './SumTicket';

export function BandCard(props: EligibleProps) {
  const words = useWords();
  const { t } = words;
  const { facts, verdict } = props;

  const valueOf = (band: Band) =>
    facts.disruption.type === 'DOWNGRADE'
      ? t('result.band.percent', { percent: DOWNGRADE_PERCENT[band] })
      : words.money(fullSum(band, RULE_SETS[verdict.ruleSet]));
  const rangeOf = (band: Band) =>
    band === 'B3'
      ? t('result.band.further')
      : t('result.band.upTo', { km: words.number(BAND_ENDS_KM[band]) });

  return (
    <Card>
      <Spread>
        <Heading>{t('result.band.distance', { km: words.number(verdict.distanceKm) })}</Heading>
        <Text variant="caption" color="muted">
          {t(`result.band.${verdict.band}`)}
        </Text>
      </Spread>
      <View style={styles.tiles}>
        {BANDS.map(band => (
          <Tile
            key={band}
            value={valueOf(band)}
            range={rangeOf(band)}
            isOurs={band === verdict.band}
          />
        ))}
      </View>
      {notesOnTheSum(props, words).map(note => (
        <Point key={note} tone="info" text={note} />
      ))}
    </Card>
  );
}

function Tile({ value, range, isOurs }: { value: string; range: string; isOurs: boolean }) {
  const colors = useColors();
  return (
    <View
      accessible
      aria-selected={isOurs}
      style={[styles.tile, { backgroundColor: isOurs ? colors.primary : colors.background }]}
    >
      <Text variant="strong" color={isOurs ? 'onPrimary' : 'muted'} centred>
        {value}
      </Text>
      <Text variant="caption" color={isOurs ? 'onPrimary' : 'muted'} centred>
        {range}
      </Text>
    </View>
  );
}

function notesOnTheSum(
  { facts: { disruption, via }, verdict }: EligibleProps,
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

  return present([
    reduction &&
      t(`result.reductions.${reduction.code}`, {
        full: words.money(fullSum(band, rules)),
        percent: reduction.percent,
      }),
    isCapped && t('result.band.capped'),
    via.length > 0 && disruption.type !== 'DOWNGRADE' && t('result.band.endToEnd'),
    acrossBandEdge && t('result.band.nearEdge', { sum: words.money(acrossBandEdge) }),
    isExactlyFourHoursInTheUk &&
      t('result.band.exactlyFourHours', { sum: words.money(percentOf(verdict.perPassenger, 50)) }),
  ]);
}

const styles = StyleSheet.create({
  tiles: { flexDirection: 'row', flexWrap: 'wrap', gap: space.xs },
  tile: { flexGrow: 1, minWidth: '32%', paddingVertical: space.s, borderRadius: radius.control },
});

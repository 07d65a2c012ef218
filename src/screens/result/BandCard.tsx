import { StyleSheet, View } from 'react-native';
import { useWords } from '../../store/hooks';
import { bandScale, notesOnTheSum } from '../../utils/flight/advice/explainSum';
import { Card, Spread } from '../components/Layout';
import { Point } from '../components/Notice';
import { Heading, Text } from '../components/Text';
import { radius, space } from '../theme/metrics';
import { usePaint } from '../theme/paint';
import type { EligibleProps } from './SumTicket';

export function BandCard({ facts, verdict }: EligibleProps) {
  const words = useWords();
  const { t } = words;
  return (
    <Card>
      <Spread>
        <Heading>{t('result.band.distance', { km: words.number(verdict.distanceKm) })}</Heading>
        <Text variant="caption" color="muted">
          {t(`result.band.${verdict.band}`)}
        </Text>
      </Spread>
      <View style={styles.tiles}>
        {bandScale(facts, verdict, words).map(({ band, ...tile }) => (
          <BandTile key={band} {...tile} isOurs={band === verdict.band} />
        ))}
      </View>
      {notesOnTheSum(facts, verdict, words).map(note => (
        <Point key={note} tone="info" text={note} />
      ))}
    </Card>
  );
}

function BandTile({ value, range, isOurs }: { value: string; range: string; isOurs: boolean }) {
  const paint = usePaint();
  return (
    <View
      accessible
      aria-selected={isOurs}
      style={[styles.tile, paint.ground[isOurs ? 'primary' : 'background']]}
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

const styles = StyleSheet.create({
  tiles: { flexDirection: 'row', flexWrap: 'wrap', gap: space.xs },
  tile: { flexGrow: 1, minWidth: '32%', paddingVertical: space.s, borderRadius: radius.control },
});

import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { useColors } from '../theme/colors';
import { radius, space } from '../theme/metrics';
import { FlightPath } from './Ticket';

export function Hero({ children }: { children: ReactNode }) {
  const { hero } = useColors();
  return (
    <View style={[styles.hero, { backgroundColor: hero }]}>
      <FlightPath plane="accent" path="onHeroMuted" />
      {children}
    </View>
  );
}

const styles = StyleSheet.create({
  hero: { gap: space.l, padding: space.l, paddingVertical: space.xl, borderRadius: radius.card },
});

import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { radius, space } from '../theme/metrics';
import { usePaint } from '../theme/paint';
import { FlightPath } from './Ticket';

export function Hero({ children }: { children: ReactNode }) {
  const paint = usePaint();
  return (
    <View style={[styles.hero, paint.ground.hero]}>
      <FlightPath plane="accent" path="onHeroMuted" />
      {children}
    </View>
  );
}

const styles = StyleSheet.create({
  hero: { gap: space.l, padding: space.l, paddingVertical: space.xl, borderRadius: radius.card },
});

import { StyleSheet, View } from 'react-native';
import type { ColorName } from '../theme/colors';
import { radius, space } from '../theme/metrics';
import { usePaint } from '../theme/paint';

type Props = { filled: number; outOf: number; color: ColorName };

/** A row of bars. It repeats what the words beside it say, so screen readers skip it. */
export function Meter({ filled, outOf, color }: Props) {
  return (
    <View aria-hidden style={styles.meter}>
      {Array.from({ length: outOf }, (_, index) => (
        <Bar key={index} color={index < filled ? color : 'line'} />
      ))}
    </View>
  );
}

function Bar({ color }: { color: ColorName }) {
  const paint = usePaint();
  return <View style={[styles.bar, paint.ground[color]]} />;
}

const styles = StyleSheet.create({
  // Without a height of its own, a phone would stretch the row across the line that it shares.
  meter: { flexDirection: 'row', gap: space.xs, height: 5 },
  bar: { flexGrow: 1, minWidth: space.xl, borderRadius: radius.pill },
});

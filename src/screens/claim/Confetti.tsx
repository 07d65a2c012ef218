import { StyleSheet, View } from 'react-native';
import Svg, { Circle, Rect } from 'react-native-svg';
import { Icon } from '../components/Icon';
import { useColors, type ColorName } from '../theme/colors';

const HEIGHT = 96;

type Piece = [x: number, y: number, degrees: number, color: ColorName];

const STRIPS: Piece[] = [
  [22, 58, 30, 'info'],
  [44, 18, -40, 'accent'],
  [64, 72, 70, 'good'],
  [78, 38, 15, 'accent'],
  [100, 8, 55, 'good'],
  [188, 10, -55, 'info'],
  [206, 66, 35, 'accent'],
  [218, 32, -15, 'good'],
  [248, 12, 45, 'accent'],
  [266, 56, -60, 'info'],
];
const DOTS: [x: number, y: number, color: ColorName][] = [
  [14, 26, 'good'],
  [52, 48, 'accent'],
  [76, 14, 'info'],
  [100, 78, 'accent'],
  [198, 46, 'accent'],
  [226, 8, 'accent'],
  [242, 76, 'good'],
  [286, 30, 'accent'],
];

/** A trophy in a burst of confetti. */
export function Confetti() {
  const colors = useColors();
  return (
    <View aria-hidden style={styles.picture}>
      <Svg width="100%" height={HEIGHT} viewBox={`0 0 300 ${HEIGHT}`}>
        <Circle cx={150} cy={48} r={46} fill={colors.warningGround} />
        <Circle cx={150} cy={48} r={34} fill={colors.accent} />
        {STRIPS.map(([x, y, degrees, color]) => (
          <Rect
            key={x}
            width={13}
            height={5}
            rx={2}
            fill={colors[color]}
            transform={`translate(${x} ${y}) rotate(${degrees} 6 2)`}
          />
        ))}
        {DOTS.map(([x, y, color]) => (
          <Circle key={x} cx={x} cy={y} r={2.5} fill={colors[color]} />
        ))}
      </Svg>
      <View style={styles.trophy}>
        <Icon name="trophy" color="onAccent" size={36} />
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  picture: { alignItems: 'center', justifyContent: 'center' },
  trophy: { position: 'absolute' },
});

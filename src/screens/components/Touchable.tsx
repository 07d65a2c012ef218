import {
  Pressable,
  StyleSheet,
  type PressableProps,
  type StyleProp,
  type ViewStyle,
} from 'react-native';
import { TOUCH_TARGET } from '../theme/metrics';

type Props = Omit<PressableProps, 'style' | 'onPress'> & {
  style?: StyleProp<ViewStyle>;
  onPress(): void;
};

/** Under every control: a role, a thumb-sized target and a visible press. */
export function Touchable({ role = 'button', style, onPress, ...rest }: Props) {
  return (
    <Pressable
      role={role}
      onPress={() => onPress()}
      style={({ pressed }) => [styles.target, style, pressed && styles.pressed]}
      {...rest}
    />
  );
}

const styles = StyleSheet.create({
  target: { minHeight: TOUCH_TARGET, minWidth: TOUCH_TARGET, justifyContent: 'center' },
  pressed: { opacity: 0.6 },
});

import { ActivityIndicator, StyleSheet } from 'react-native';
import useLatestCallback from 'use-latest-callback';
import { useColors, type ColorName } from '../theme/colors';
import { BUTTON_HEIGHT, radius, space } from '../theme/metrics';
import { usePaint } from '../theme/paint';
import { Icon, type IconName } from './Icon';
import { Text } from './Text';
import { Touchable } from './Touchable';

const LOOKS = {
  primary: { ground: 'primary', ink: 'onPrimary' },
  accent: { ground: 'accent', ink: 'onAccent' },
  secondary: { ground: 'mutedGround', ink: 'text' },
  danger: { ground: 'dangerGround', ink: 'danger' },
  disabled: { ground: 'mutedGround', ink: 'muted' },
} satisfies Record<string, { ground: ColorName; ink: ColorName }>;

type Action = { label: string; icon?: IconName; onPress(): void };

export type ButtonProps = Action & {
  look?: Exclude<keyof typeof LOOKS, 'disabled'>;
  disabled?: boolean;
  busy?: boolean;
};

export function Button({ label, icon, look = 'primary', disabled, busy, onPress }: ButtonProps) {
  const colors = useColors();
  const paint = usePaint();
  const press = useLatestCallback(onPress);
  const { ground, ink } = LOOKS[disabled ? 'disabled' : look];
  return (
    <Touchable
      aria-label={label}
      aria-busy={busy}
      disabled={disabled || busy}
      onPress={press}
      style={[styles.button, paint.ground[ground]]}
    >
      {busy && <ActivityIndicator color={colors[ink]} />}
      {icon && !busy && <Icon name={icon} color={ink} size={20} />}
      <Text variant="strong" color={ink} centred>
        {label}
      </Text>
    </Touchable>
  );
}

export function LinkButton({ label, icon, centred, onPress }: Action & { centred?: boolean }) {
  const press = useLatestCallback(onPress);
  return (
    <Touchable aria-label={label} onPress={press} style={[styles.link, centred && styles.centred]}>
      {icon && <Icon name={icon} color="info" size={20} />}
      <Text variant="strong" color="info" centred={centred}>
        {label}
      </Text>
    </Touchable>
  );
}

export function IconButton({
  label,
  icon,
  disabled,
  onPress,
}: Required<Action> & { disabled?: boolean }) {
  const press = useLatestCallback(onPress);
  return (
    <Touchable aria-label={label} disabled={disabled} onPress={press} style={styles.icon}>
      <Icon name={icon} color={disabled ? 'line' : 'text'} />
    </Touchable>
  );
}

const styles = StyleSheet.create({
  button: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: space.s,
    minHeight: BUTTON_HEIGHT,
    paddingHorizontal: space.l,
    paddingVertical: space.s,
    borderRadius: radius.control,
  },
  link: {
    flexDirection: 'row',
    alignItems: 'center',
    alignSelf: 'flex-start',
    gap: space.s,
    maxWidth: '100%',
  },
  centred: { alignSelf: 'center' },
  icon: { alignItems: 'center' },
});

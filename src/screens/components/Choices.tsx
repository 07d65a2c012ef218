import { StyleSheet, View } from 'react-native';
import useLatestCallback from 'use-latest-callback';
import { useWords } from '../../store/hooks';
import { radius, space } from '../theme/metrics';
import { usePaint } from '../theme/paint';
import { Field, type FieldProps } from './Field';
import { Icon, type IconName } from './Icon';
import { Labels } from './Labels';
import { Text } from './Text';
import { Touchable } from './Touchable';

export type Option<Value> = { value: Value; label: string; detail?: string; icon?: IconName };

type Props<Value> = {
  /** Names the group for a screen reader. */
  label: string;
  options: Option<Value>[];
  value: Value | null;
  onChange(value: Value): void;
};

/** One of several, each on its own card. */
export function Choices<Value>({ label, options, value, onChange }: Props<Value>) {
  return (
    <View role="radiogroup" aria-label={label} style={styles.cards}>
      {options.map((option, index) => (
        <ChoiceCard
          key={`${index} ${option.label}`}
          {...option}
          role="radio"
          checked={option.value === value}
          onPress={() => onChange(option.value)}
        />
      ))}
    </View>
  );
}

export function ChoiceField<Value>({ hint, problem, ...choices }: Props<Value> & FieldProps) {
  return (
    <Field label={choices.label} hint={hint} problem={problem}>
      <Choices {...choices} />
    </Field>
  );
}

/** One of a few short answers, side by side. */
export function ChipField<const Value>({
  options,
  value,
  onChange,
  ...field
}: Props<Value> & FieldProps) {
  return (
    <Field {...field}>
      <View role="radiogroup" aria-label={field.label} style={styles.chips}>
        {options.map(option => (
          <Chip
            key={option.label}
            label={option.label}
            checked={option.value === value}
            onPress={() => onChange(option.value)}
          />
        ))}
      </View>
    </Field>
  );
}

type ChipProps = { label: string; checked: boolean; onPress(): void };

function Chip({ label, checked, onPress }: ChipProps) {
  const paint = usePaint();
  const press = useLatestCallback(onPress);
  return (
    <Touchable
      role="radio"
      aria-label={label}
      aria-checked={checked}
      onPress={press}
      style={[styles.chip, paint.ground.card, paint.edge[checked ? 'primary' : 'line']]}
    >
      {checked && <Icon name="check" color="primary" size={18} />}
      <Text variant={checked ? 'smallStrong' : 'small'} centred>
        {label}
      </Text>
    </Touchable>
  );
}

export function YesNoField(props: Omit<Props<boolean>, 'options'> & FieldProps) {
  const { t } = useWords();
  const options = [
    { value: true, label: t('common.yes') },
    { value: false, label: t('common.no') },
  ];
  return <ChipField {...props} options={options} />;
}

const MARKS = {
  radio: { on: 'radiobox-marked', off: 'radiobox-blank' },
  checkbox: { on: 'checkbox-marked', off: 'checkbox-blank-outline' },
} as const;

type CardProps = Omit<Option<unknown>, 'value'> & {
  role: keyof typeof MARKS;
  checked: boolean;
  onPress(): void;
};

export function ChoiceCard({ role, label, detail, icon, checked, onPress }: CardProps) {
  const paint = usePaint();
  const press = useLatestCallback(onPress);
  return (
    <Touchable
      role={role}
      aria-label={label}
      accessibilityHint={detail}
      aria-checked={checked}
      onPress={press}
      style={[styles.card, paint.ground.card, paint.edge[checked ? 'primary' : 'card']]}
    >
      {icon && <Icon name={icon} size={26} />}
      <Labels label={label} detail={detail} variant={detail ? 'strong' : 'body'} fill />
      <Icon
        name={MARKS[role][checked ? 'on' : 'off']}
        color={checked ? 'primary' : 'muted'}
        size={22}
      />
    </Touchable>
  );
}

const styles = StyleSheet.create({
  cards: { gap: space.s },
  card: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: space.m,
    padding: space.m,
    paddingLeft: space.l,
    borderWidth: 2,
    borderRadius: radius.card,
  },
  chips: { flexDirection: 'row', flexWrap: 'wrap', gap: space.s },
  chip: {
    flexDirection: 'row',
    alignItems: 'center',
    flexGrow: 1,
    gap: space.xs,
    minWidth: '30%',
    maxWidth: '100%',
    paddingHorizontal: space.s,
    paddingVertical: space.xs,
    borderWidth: 2,
    borderRadius: radius.control,
  },
});

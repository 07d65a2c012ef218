import { IconButton } from './Button';
import { Inline, Spread } from './Layout';
import { Text } from './Text';

type Props = {
  label: string;
  fewerLabel: string;
  moreLabel: string;
  value: number;
  least: number;
  most: number;
  onChange(value: number): void;
};

export function Counter({ label, fewerLabel, moreLabel, value, least, most, onChange }: Props) {
  return (
    <Spread>
      <Text aria-live="polite" variant="strong">
        {label}
      </Text>
      <Inline gap="s">
        <IconButton
          icon="minus-circle-outline"
          label={fewerLabel}
          disabled={value <= least}
          onPress={() => onChange(value - 1)}
        />
        <IconButton
          icon="plus-circle-outline"
          label={moreLabel}
          disabled={value >= most}
          onPress={() => onChange(value + 1)}
        />
      </Inline>
    </Spread>
  );
}

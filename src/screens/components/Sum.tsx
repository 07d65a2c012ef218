import { StyleSheet } from 'react-native';
import type { Prospect } from '../../utils/claims/prospect';
import type { ColorName } from '../theme/colors';
import { typeScale } from '../theme/metrics';
import type { TicketLook } from './Slip';
import { Text } from './Text';

type Look = { ticket: TicketLook; ink: ColorName; variant: keyof typeof typeScale };

/** Only a sum to count on is gold, and only one that was paid turns its whole ticket gold. */
export const SUM_LOOKS: Record<Prospect, Look> = {
  STRONG: { ticket: 'hero', ink: 'accent', variant: 'display' },
  MODERATE: { ticket: 'hero', ink: 'onHero', variant: 'display' },
  WEAK: { ticket: 'plain', ink: 'muted', variant: 'title' },
  PAID: { ticket: 'gold', ink: 'onAccent', variant: 'display' },
  PART_PAID: { ticket: 'spent', ink: 'text', variant: 'title' },
  UNPAID: { ticket: 'spent', ink: 'muted', variant: 'title' },
};

const LISTED_INKS: Record<Prospect, ColorName> = {
  STRONG: 'text',
  MODERATE: 'text',
  WEAK: 'muted',
  PAID: 'good',
  PART_PAID: 'muted',
  UNPAID: 'muted',
};

type Props = { prospect: Prospect; children: string };

/** More characters than this, as in two currencies, would not fit a line at the largest size. */
const LONGEST_IN_DISPLAY = 9;

/** The figure on a ticket whose look is `SUM_LOOKS[prospect].ticket`. */
export function Sum({ prospect, children }: Props) {
  const { ink, variant } = SUM_LOOKS[prospect];
  return (
    <Text
      variant={children.length > LONGEST_IN_DISPLAY ? 'title' : variant}
      color={ink}
      style={prospect === 'UNPAID' && styles.struck}
    >
      {children}
    </Text>
  );
}

/** The same figure on a plain ticket in a list. */
export function ListedSum({ prospect, children }: Props) {
  return (
    <Text
      variant="heading"
      color={LISTED_INKS[prospect]}
      style={prospect === 'UNPAID' && styles.struck}
    >
      {children}
    </Text>
  );
}

const styles = StyleSheet.create({
  struck: { textDecorationLine: 'line-through' },
});

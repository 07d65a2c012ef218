import { StyleSheet, View } from 'react-native';
import { useWords } from '../../store/hooks';
import type { Badge } from '../../utils/claims/status';
import type { Tone } from '../theme/colors';
import { radius, space } from '../theme/metrics';
import { usePaint } from '../theme/paint';
import { Text } from './Text';

const TONES: Record<Badge, Tone> = {
  DRAFT: 'muted',
  SENT: 'info',
  CHASE_DUE: 'warning',
  ESCALATED: 'info',
  REFERRED: 'info',
  REJECTED: 'danger',
  OFFERED: 'warning',
  DOCUMENTS_ASKED: 'warning',
  ON_HOLD: 'warning',
  AGREED: 'info',
  PART_PAID: 'warning',
  IN_COURT: 'info',
  WON: 'good',
  LOST: 'danger',
  PAID: 'good',
  CLOSED: 'muted',
};

export function StatusBadge({ badge }: { badge: Badge }) {
  const { t } = useWords();
  const paint = usePaint();
  const tone = TONES[badge];
  return (
    <View style={[styles.badge, paint.ground[`${tone}Ground`]]}>
      <Text variant="captionStrong" color={tone}>
        {t(`claim.status.${badge}`)}
      </Text>
    </View>
  );
}

const styles = StyleSheet.create({
  badge: {
    maxWidth: '100%',
    paddingHorizontal: space.m,
    paddingVertical: space.xs,
    borderRadius: radius.pill,
  },
});

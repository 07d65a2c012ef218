import { StyleSheet, View } from 'react-native';
import { useWords } from '../../store/hooks';
import type { Claim } from '../../utils/claims/claim';
import { milestonesOf, type Milestone } from '../../utils/claims/milestones';
import { Icon, type IconName } from '../components/Icon';
import { TICKET_INKS, type TicketLook } from '../components/Slip';
import { Text } from '../components/Text';
import { radius, space } from '../theme/metrics';
import { usePaint } from '../theme/paint';

const ICONS: Record<Milestone['state'], IconName> = {
  DONE: 'check-circle',
  NOW: 'record-circle-outline',
  AHEAD: 'circle-outline',
};

/** The stops between the check and the money, along the foot of a ticket. */
export function Milestones({ claim, look }: { claim: Claim; look: TicketLook }) {
  const { t } = useWords();
  const paint = usePaint();
  const ink = TICKET_INKS[look];
  const milestones = milestonesOf(claim);
  const spoken = milestones.map(({ kind, state }) =>
    t(`claim.milestones.states.${state}`, { name: t(`claim.milestones.${kind}`) }),
  );

  return (
    <View accessible role="img" aria-label={spoken.join('. ')} style={styles.track}>
      {milestones.map(({ kind, state }) => {
        const color = state === 'AHEAD' ? ink.muted : ink.main;
        const isLast = kind === 'PAYMENT';
        return (
          <View key={kind} style={[styles.stop, !isLast && styles.stretch]}>
            <View style={styles.marks}>
              <Icon name={ICONS[state]} color={state === 'NOW' ? ink.lit : color} size={20} />
              {!isLast && (
                <View style={[styles.line, paint.ground[state === 'DONE' ? color : ink.tear]]} />
              )}
            </View>
            <Text
              variant={state === 'NOW' ? 'captionStrong' : 'caption'}
              color={state === 'NOW' ? ink.lit : color}
            >
              {t(`claim.milestones.${kind}`)}
            </Text>
          </View>
        );
      })}
    </View>
  );
}

const styles = StyleSheet.create({
  track: { flexDirection: 'row', flexWrap: 'wrap', gap: space.s },
  stop: { gap: space.xs },
  stretch: { flexGrow: 1, minWidth: '18%' },
  marks: { flexDirection: 'row', alignItems: 'center', gap: space.s },
  line: { flex: 1, height: 2, borderRadius: radius.pill },
});

import { FlashList } from '@shopify/flash-list';
import { StyleSheet, View } from 'react-native';
import { useAppState, useToday, useWords } from '../../store/hooks';
import type { Claim } from '../../utils/claims/claim';
import { groupClaims, overallTotals } from '../../utils/claims/overview';
import { present } from '../../utils/present';
import { NotificationsOffNotice } from '../components/NotificationsOffNotice';
import { Heading, Text } from '../components/Text';
import { GuideLink } from '../guide/GuideLink';
import { Preload } from '../navigation/Preload';
import { BUTTON_HEIGHT, space } from '../theme/metrics';
import { ClaimCard } from './ClaimCard';
import { HomeNotices } from './HomeNotices';

type Props = { claims: ReadonlyMap<string, Claim> };

export function ClaimList({ claims }: Props) {
  const { t } = useWords();
  const today = useToday();
  const groups = groupClaims([...claims.values()], today);
  const firstId = groups[0]?.claims[0]?.id;
  const rows = groups.flatMap(one => [one.group, ...one.claims]);

  return (
    <>
      <FlashList
        data={rows}
        keyExtractor={row => (typeof row === 'string' ? `group:${row}` : row.id)}
        getItemType={row => typeof row}
        renderItem={({ item }) =>
          typeof item === 'string' ? (
            <Heading style={styles.group}>{t(`home.groups.${item}`)}</Heading>
          ) : (
            <ClaimCard claim={item} />
          )
        }
        maintainVisibleContentPosition={{ disabled: true }}
        contentContainerStyle={styles.list}
        ListHeaderComponent={<Summary claims={claims} />}
        ListFooterComponent={<GuideLink />}
      />
      {firstId && <Preload destination={['Claim', { claimId: firstId }]} />}
    </>
  );
}

function Summary({ claims }: Props) {
  const words = useWords();
  const { t } = words;
  const isDenied = useAppState(state => state.permission === 'DENIED');
  const { waiting, paid } = overallTotals([...claims.values()]);
  const totals = present([
    waiting.length > 0 && t('home.waiting', { sum: words.sums(waiting) }),
    paid.length > 0 && t('home.paid', { sum: words.sums(paid) }),
  ]);
  return (
    <View style={styles.summary}>
      {totals.length > 0 && <Text color="muted">{totals.join('\n')}</Text>}
      <HomeNotices />
      {isDenied && waiting.length > 0 && (
        <NotificationsOffNotice text={t('home.notificationsOff')} />
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  summary: { gap: space.m, paddingBottom: space.m },
  group: { paddingTop: space.xs, paddingBottom: space.s },
  // The last row scrolls clear of the floating button.
  list: { paddingHorizontal: space.l, paddingBottom: 2.5 * BUTTON_HEIGHT },
});

import { useIsFocused } from '@react-navigation/native';
import { FlashList } from '@shopify/flash-list';
import { useMemo, useState } from 'react';
import { StyleSheet, View } from 'react-native';
import { useAppState, useWords } from '../../store/hooks';
import { overallTotals } from '../../utils/claims/balances';
import type { Claim } from '../../utils/claims/claim';
import { present } from '../../utils/present';
import { IconButton } from '../components/Button';
import { Icon } from '../components/Icon';
import { Stack } from '../components/Layout';
import { SafeFrame } from '../components/Screen';
import { Scroller } from '../components/Scroller';
import { Heading, Text } from '../components/Text';
import { Touchable } from '../components/Touchable';
import { GuideLink } from '../guide/GuideLink';
import type { ScreenProps } from '../navigation/routes';
import { useColors } from '../theme/colors';
import { radius, space } from '../theme/metrics';
import { ClaimCard } from './ClaimCard';
import { HomeNotices } from './HomeNotices';
import { Welcome } from './Welcome';

export function HomeScreen({ navigation }: ScreenProps<'Home'>) {
  const { t } = useWords();
  const claims = useClaimList();
  const startCheck = () => navigation.navigate('Check', {});

  return (
    <SafeFrame>
      <View style={styles.titleBar}>
        <Stack fill>
          <Heading variant="title">{t('common.appName')}</Heading>
        </Stack>
        <IconButton
          icon="cog-outline"
          label={t('settings.title')}
          onPress={() => navigation.navigate('Settings')}
        />
      </View>
      {claims.length === 0 ? (
        <Scroller>
          <HomeNotices />
          <Welcome onCheck={startCheck} />
        </Scroller>
      ) : (
        <Stack fill>
          <FlashList
            data={claims}
            keyExtractor={claim => claim.id}
            renderItem={({ item }) => <ClaimCard claim={item} />}
            maintainVisibleContentPosition={{ disabled: true }}
            contentContainerStyle={styles.list}
            ListHeaderComponent={<Summary claims={claims} />}
            ListFooterComponent={<GuideLink />}
          />
          <CheckButton onPress={startCheck} />
        </Stack>
      )}
    </SafeFrame>
  );
}

/** The list waits while Home is covered, so that a save elsewhere never sorts or totals it. */
function useClaimList(): Claim[] {
  const saved = useAppState(state => state.claims);
  const isInFront = useIsFocused();
  const [listed, setListed] = useState(saved);
  if (isInFront && listed !== saved) setListed(saved);
  return useMemo(() => [...listed.values()].sort(newestFirst), [listed]);
}

function newestFirst(one: Claim, other: Claim): number {
  if (one.createdAt === other.createdAt) return 0;
  return one.createdAt > other.createdAt ? -1 : 1;
}

function Summary({ claims }: { claims: Claim[] }) {
  const words = useWords();
  const { waiting, paid } = useMemo(() => overallTotals(claims), [claims]);
  const totals = present([
    waiting.length > 0 && words.t('home.waiting', { sum: words.sums(waiting) }),
    paid.length > 0 && words.t('home.paid', { sum: words.sums(paid) }),
  ]);
  return (
    <View style={styles.summary}>
      {totals.length > 0 && <Text color="muted">{totals.join(' · ')}</Text>}
      <HomeNotices />
    </View>
  );
}

function CheckButton({ onPress }: { onPress(): void }) {
  const { t } = useWords();
  const { accent } = useColors();
  return (
    <Touchable
      aria-label={t('home.check')}
      onPress={onPress}
      style={[styles.floating, { backgroundColor: accent }]}
    >
      <Icon name="plus" color="onAccent" size={22} />
      <Text variant="strong" color="onAccent">
        {t('home.check')}
      </Text>
    </Touchable>
  );
}

const FLOATING_BUTTON_HEIGHT = 56;

const styles = StyleSheet.create({
  titleBar: { flexDirection: 'row', alignItems: 'center', padding: space.xs, paddingLeft: space.l },
  summary: { gap: space.m, paddingBottom: space.m },
  list: { paddingHorizontal: space.l, paddingBottom: 2 * FLOATING_BUTTON_HEIGHT + space.l },
  floating: {
    position: 'absolute',
    right: space.l,
    bottom: space.l,
    flexDirection: 'row',
    alignItems: 'center',
    gap: space.s,
    maxWidth: '90%',
    minHeight: FLOATING_BUTTON_HEIGHT,
    paddingHorizontal: space.xl,
    paddingVertical: space.s,
    borderRadius: radius.pill,
    boxShadow: '0 4px 12px #0C142440',
  },
});

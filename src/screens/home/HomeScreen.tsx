import { StyleSheet, View } from 'react-native';
import { useWords } from '../../store/hooks';
import { IconButton } from '../components/Button';
import { Icon } from '../components/Icon';
import { Stack } from '../components/Layout';
import { SafeFrame } from '../components/Screen';
import { Scroller } from '../components/Scroller';
import { Heading, Text } from '../components/Text';
import { Touchable } from '../components/Touchable';
import { Preload } from '../navigation/Preload';
import type { Destination, ScreenProps } from '../navigation/routes';
import { radius, space } from '../theme/metrics';
import { usePaint } from '../theme/paint';
import { ClaimList } from './ClaimList';
import { HomeNotices } from './HomeNotices';
import { useStateWhileInFront } from './useStateWhileInFront';
import { Welcome } from './Welcome';

const NEW_CHECK: Destination = ['Check', {}];

export function HomeScreen({ navigation }: ScreenProps<'Home'>) {
  const { t } = useWords();
  const claims = useStateWhileInFront(state => state.claims);
  const startCheck = () => navigation.navigate(...NEW_CHECK);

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
      {claims.size === 0 ? (
        <Scroller>
          <HomeNotices />
          <Welcome onCheck={startCheck} />
          <Preload destination={NEW_CHECK} />
        </Scroller>
      ) : (
        <Stack fill>
          <ClaimList claims={claims} />
          <CheckButton onPress={startCheck} />
        </Stack>
      )}
    </SafeFrame>
  );
}

function CheckButton({ onPress }: { onPress(): void }) {
  const { t } = useWords();
  const paint = usePaint();
  return (
    <Touchable
      aria-label={t('home.check')}
      onPress={onPress}
      style={[styles.floating, paint.ground.accent]}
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

import { FlashList } from '@shopify/flash-list';
import { useState } from 'react';
import { StyleSheet, View } from 'react-native';
import type { SizedClaim } from '../../store/backupActions';
import { useAppState, useWords } from '../../store/hooks';
import { fitsInOneBackup, totalBytes } from '../../utils/backup/backupFile';
import { describeFlight } from '../../utils/claims/describe';
import { Button } from '../components/Button';
import { toggled } from '../components/CheckboxField';
import { ChoiceCard } from '../components/Choices';
import { FooterHint } from '../components/FooterHint';
import { Screen } from '../components/Screen';
import { Text } from '../components/Text';
import { useTask } from '../hooks/useTask';
import type { ScreenProps } from '../navigation/routes';
import { space } from '../theme/metrics';
import { useExport } from './useExport';

const megabytes = (bytes: number) => Math.ceil(bytes / 1_000_000);

/** For when everything together is too large for one backup. */
export function ChooseClaimsScreen({ route }: ScreenProps<'ChooseClaims'>) {
  const { t } = useWords();
  const exportClaims = useExport();
  const task = useTask();
  const [chosen, setChosen] = useState<SizedClaim[]>([]);
  const bytes = totalBytes(chosen);
  const fits = fitsInOneBackup(bytes);

  return (
    <Screen
      scrolls={false}
      title={t('backup.choose.title')}
      message={task.message}
      footer={
        <>
          <FooterHint>
            {chosen.length === 0
              ? t('backup.choose.none')
              : t(fits ? 'backup.choose.fits' : 'backup.choose.tooMuch', {
                  size: megabytes(bytes),
                })}
          </FooterHint>
          <Button
            label={t('backup.export.action')}
            disabled={chosen.length === 0 || !fits}
            busy={task.busy}
            onPress={() => task.run(() => exportClaims(chosen), t('backup.export.failed'))}
          />
        </>
      }
    >
      <FlashList
        data={route.params.claims}
        extraData={chosen}
        keyExtractor={claim => claim.id}
        contentContainerStyle={styles.list}
        ListHeaderComponent={<Text color="muted">{t('backup.choose.intro')}</Text>}
        renderItem={({ item }) => (
          <ClaimChoice
            {...item}
            checked={chosen.includes(item)}
            onPress={() => setChosen(toggled(chosen, item))}
          />
        )}
      />
    </Screen>
  );
}

function ClaimChoice({ id, bytes, ...choice }: SizedClaim & { checked: boolean; onPress(): void }) {
  const words = useWords();
  const claim = useAppState(state => state.claims.get(id));
  if (!claim) return null;
  const size = words.t('backup.choose.size', { size: megabytes(bytes) });
  return (
    <View style={styles.choice}>
      <ChoiceCard
        {...choice}
        role="checkbox"
        label={words.route(claim.journey)}
        detail={`${describeFlight(words, claim)} · ${size}`}
      />
    </View>
  );
}

const styles = StyleSheet.create({
  list: { paddingHorizontal: space.l, paddingVertical: space.s },
  choice: { marginTop: space.s },
});

import { useNavigation } from '@react-navigation/native';
import { StyleSheet, View } from 'react-native';
import { useWords } from '../../store/hooks';
import type { Claim } from '../../utils/claims/claim';
import { Icon } from '../components/Icon';
import { Inline, Stack } from '../components/Layout';
import { Row } from '../components/Row';
import { Text } from '../components/Text';
import type { Task } from '../hooks/useTask';
import { space } from '../theme/metrics';

type Props = { claim: Claim; task: Task; onOpen(): void };

/** The row that opens the airline's page, or where we have no link, how to find it. */
export function AirlinePageLink({ claim, task, onOpen }: Props) {
  const words = useWords();
  const { t } = words;
  const navigation = useNavigation();
  const { link } = claim.contact;

  if (!link) {
    return (
      <View style={styles.guidance}>
        <Inline top>
          <Icon name="magnify" color="muted" size={22} />
          <Stack fill>
            <Text>{t('airlinePage.find.title')}</Text>
            <Text variant="caption" color="muted">
              {t(claim.matter.kind === 'FLIGHT' ? 'airlinePage.find.body' : 'bag.findPage')}
            </Text>
          </Stack>
        </Inline>
      </View>
    );
  }
  return (
    <Row
      icon="open-in-new"
      label={t(`airlinePage.kinds.${link.kind}`)}
      detail={
        link.checkedOn ? t('airlinePage.checkedOn', { date: words.day(link.checkedOn) }) : undefined
      }
      onPress={() =>
        task.runOnline(async () => {
          onOpen();
          navigation.navigate('AirlinePage', { claimId: claim.id });
        })
      }
    />
  );
}

const styles = StyleSheet.create({
  guidance: { paddingVertical: space.m },
});

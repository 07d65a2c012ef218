import { useFocusEffect } from '@react-navigation/native';
import { useCallback } from 'react';
import { BackHandler } from 'react-native';
import type { PageHistory } from '../../api/WebPage';
import { useWords } from '../../store/hooks';
import { IconButton } from '../components/Button';

/** While it shows, Android's back button does the same, as it would in a browser. */
export function PreviousPageButton({ history }: { history: PageHistory }) {
  const { t } = useWords();

  useFocusEffect(
    useCallback(() => {
      const subscription = BackHandler.addEventListener('hardwareBackPress', () => {
        history.goBack();
        return true;
      });
      return () => subscription.remove();
    }, [history]),
  );

  return (
    <IconButton
      icon="arrow-u-left-top"
      label={t('airlinePage.previous')}
      onPress={history.goBack}
    />
  );
}

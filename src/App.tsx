import { useEffect, useState } from 'react';
import { useColorScheme } from 'react-native';
import { initialWindowMetrics, SafeAreaProvider } from 'react-native-safe-area-context';
import type { Services } from './api/services';
import { Launch } from './screens/navigation/Launch';
import { IsDarkContext } from './screens/theme/colors';
import { createAppStore } from './store/createAppStore';
import { AppStoreContext } from './store/hooks';

export function App({ services }: { services: Services }) {
  const [appStore] = useState(() => createAppStore(services));
  const isDark = useColorScheme() === 'dark';
  useEffect(() => appStore.start(), [appStore]);

  return (
    <SafeAreaProvider initialMetrics={initialWindowMetrics}>
      <services.reader.Host />
      <AppStoreContext value={appStore}>
        <IsDarkContext value={isDark}>
          <Launch />
        </IsDarkContext>
      </AppStoreContext>
    </SafeAreaProvider>
  );
}

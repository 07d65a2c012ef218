import { useEffect, useState } from 'react';
import { initialWindowMetrics, SafeAreaProvider } from 'react-native-safe-area-context';
import type { Services } from './api/services';
import { Launch } from './screens/navigation/Launch';
import { createAppStore } from './store/createAppStore';
import { AppStoreContext } from './store/hooks';

export function App({ services }: { services: Services }) {
  const [appStore] = useState(() => createAppStore(services));
  useEffect(() => appStore.start(), [appStore]);

  return (
    <SafeAreaProvider initialMetrics={initialWindowMetrics}>
      <AppStoreContext value={appStore}>
        <Launch />
      </AppStoreContext>
    </SafeAreaProvider>
  );
}

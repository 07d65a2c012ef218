import { useNavigationState, useRoute } from '@react-navigation/native';
import { Activity, type ReactNode } from 'react';
import { Arrival } from './Arrival';
import { ScreenBoundary } from './ScreenBoundary';

/** A preloaded screen runs no effect, so it neither saves, speaks nor takes the keyboard. */
export function ScreenLayout({ children }: { children: ReactNode }) {
  const { key } = useRoute();
  const isOpen = useNavigationState(({ routes }) => routes.some(route => route.key === key));
  return (
    <Activity mode={isOpen ? 'visible' : 'hidden'}>
      <Arrival>
        <ScreenBoundary>{children}</ScreenBoundary>
      </Arrival>
    </Activity>
  );
}

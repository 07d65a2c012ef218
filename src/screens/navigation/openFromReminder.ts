import { StackActions, type NavigationContainerRef } from '@react-navigation/native';
import { Keyboard } from 'react-native';
import type { Routes } from './routes';

/**
 * Screens left open, perhaps weeks ago, are cleared away, unless `useBackGuard` is holding a
 * half-filled form. The claim always gets a new screen: one that was handed another claim would
 * keep its open question, such as whether to delete.
 */
export function openFromReminder(navigation: NavigationContainerRef<Routes>, claimId: string) {
  Keyboard.dismiss();
  if (navigation.canGoBack()) navigation.dispatch(StackActions.popToTop());
  navigation.dispatch(StackActions.push('Claim', { claimId }));
}

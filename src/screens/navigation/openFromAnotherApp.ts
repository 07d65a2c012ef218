import { StackActions, type NavigationContainerRef } from '@react-navigation/native';
import { Keyboard } from 'react-native';
import type { Opened } from '../../api/openIn';
import type { Routes } from './routes';

/** A shared pass joins the new check that is open, or else starts one. */
export function openFromAnotherApp(navigation: NavigationContainerRef<Routes>, opened: Opened) {
  Keyboard.dismiss();
  const params: Routes['Check'] = { readsPasses: true, opened };
  const check = navigation
    .getRootState()
    ?.routes.filter(route => route.name === 'Check')
    .at(-1);
  const { claimId, bagOn }: Routes['Check'] = check?.params ?? {};

  if (check && !claimId && !bagOn) {
    navigation.dispatch(StackActions.popTo('Check', params));
  } else {
    if (navigation.canGoBack()) navigation.dispatch(StackActions.popToTop());
    navigation.dispatch(StackActions.push('Check', params));
  }
}

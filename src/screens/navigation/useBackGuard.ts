import { useNavigation, usePreventRemove } from '@react-navigation/native';

/**
 * While `isOn`, the back arrow, Android's back button and the iOS swipe call `onBack` instead of
 * leaving, and a tapped reminder cannot clear the screen away. The app's own moves, such as going
 * on after a save, still pass.
 */
export function useBackGuard(isOn: boolean, onBack: (leave: () => void) => void): void {
  const navigation = useNavigation();
  usePreventRemove(isOn, ({ data: { action } }) => {
    const leave = () => navigation.dispatch(action);
    if (action.type === 'GO_BACK' || action.type === 'POP') onBack(leave);
    else if (action.type !== 'POP_TO_TOP') leave();
  });
}

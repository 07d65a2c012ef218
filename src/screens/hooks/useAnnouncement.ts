import { NavigationContext } from '@react-navigation/native';
import { useContext, useEffect } from 'react';
import { AccessibilityInfo } from 'react-native';

/** Has a screen reader speak the text when it appears or changes, once its screen is in front. */
export function useAnnouncement(text: string): void {
  // Undefined at launch, before there is a stack of screens.
  const navigation = useContext(NavigationContext);

  useEffect(() => {
    if (!navigation || navigation.isFocused()) return speak(text);

    const stopWaiting = navigation.addListener('focus', () => {
      stopWaiting();
      speak(text);
    });
    return stopWaiting;
  }, [navigation, text]);
}

/** Without `queue`, VoiceOver cuts off each announcement with the next. */
function speak(text: string): void {
  AccessibilityInfo.announceForAccessibilityWithOptions(text, { queue: true });
}

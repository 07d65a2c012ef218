import { useEffect, useState } from 'react';
import { Keyboard } from 'react-native';

/** The app cannot see into the airline's form. The keyboard coming up is the only sign of typing. */
export function useHasTyped(): boolean {
  const [hasTyped, setHasTyped] = useState(false);
  useEffect(() => {
    const subscription = Keyboard.addListener('keyboardDidShow', () => setHasTyped(true));
    return () => subscription.remove();
  }, []);
  return hasTyped;
}

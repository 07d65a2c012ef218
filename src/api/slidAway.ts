import { Platform } from 'react-native';

const SLIDING_AWAY_MS = 500;

/**
 * An iOS picker can answer while it is still sliding away, and says nothing once it has gone. A
 * sheet that opens meanwhile never appears.
 */
export async function pickerGone(): Promise<void> {
  if (Platform.OS === 'ios')
    await new Promise<void>(resolve => setTimeout(resolve, SLIDING_AWAY_MS));
}

import { Platform } from 'react-native';

const SLIDING_AWAY_MS = 500;

/**
 * On iOS a picker or the share sheet can answer while it is still sliding away, and says nothing
 * once it has gone. A sheet of ours that opens meanwhile never appears.
 */
export async function slidAway(): Promise<void> {
  if (Platform.OS === 'ios')
    await new Promise<void>(resolve => setTimeout(resolve, SLIDING_AWAY_MS));
}

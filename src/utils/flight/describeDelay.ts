import { Words, type DurationStyle } from '../i18n/words';
import { LONGEST_DELAY_MINUTES } from './rules/facts';

export function describeDelay(words: Words, minutes: number, style?: DurationStyle): string {
  const isAtTheLimit = minutes >= LONGEST_DELAY_MINUTES;
  return isAtTheLimit ? words.t('common.duration.longestDelay') : words.duration(minutes, style);
}

import { describeEvent } from '../../claims/describe';
import { progressOf } from '../../claims/progress';
import { list, type TextBlock } from '../../documents/document';
import type { Brief } from '../brief';

export function chronology({ claim, words, t }: Brief): TextBlock[] {
  const entries = [
    {
      on: claim.journey.flightDate,
      event: t('letters.chronology.flight', { flight: claim.journey.flightNumber }),
    },
    ...progressOf(claim).moves.map(move => ({ on: move.on, event: describeEvent(words, move) })),
  ];

  return list(
    ...entries.map(({ on, event }) =>
      t('letters.chronology.entry', { date: words.longDay(on), event }),
    ),
  );
}

import { bagEvents } from '../../claims/bagClaim';
import { describeEvent } from '../../claims/describe';
import { inOrder } from '../../claims/events';
import { progressOf } from '../../claims/progress';
import { list, type TextBlock } from '../../documents/document';
import type { Brief } from '../brief';

export function chronology({ claim, date, words, t }: Brief): TextBlock[] {
  const entries = inOrder([
    {
      on: claim.journey.flightDate,
      event: t('letters.chronology.flight', { flight: claim.journey.flightNumber }),
    },
    ...[...bagEvents(claim, date), ...progressOf(claim).moves].map(move => ({
      on: move.on,
      event: describeEvent(words, claim, move),
    })),
  ]);

  return list(
    ...entries.map(({ on, event }) =>
      t('letters.chronology.entry', { date: words.longDay(on), event }),
    ),
  );
}

import { describeEvent } from '../../claims/describe';
import { movesOf } from '../../claims/history';
import { list, type TextBlock } from '../../documents/document';
import type { Brief } from '../brief';

export function chronology({ claim, words, t }: Brief): TextBlock[] {
  const entries = [
    {
      on: claim.facts.flightDate,
      event: t('letters.chronology.flight', { flight: claim.flightNumber }),
    },
    ...movesOf(claim).map(move => ({ on: move.on, event: describeEvent(words, move) })),
  ].sort((one, other) => one.on.localeCompare(other.on));

  return list(
    ...entries.map(({ on, event }) =>
      t('letters.chronology.entry', { date: words.longDay(on), event }),
    ),
  );
}

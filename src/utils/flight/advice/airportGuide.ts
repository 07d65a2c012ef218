import type { CalendarDay } from '../../calendar/days';
import { Words } from '../../i18n/words';
import { present, type Optional } from '../../present';
import { BAND_ENDS_KM, BANDS, RULE_SETS, type Band } from '../rules/ruleSets';
import { fullSum } from '../rules/sums';

/** A paragraph, one item of a list, or one row of a table. */
export type GuideLine = { text: string } | { item: string } | { label: string; value: string };

export const GUIDE_TOPICS = [
  'care',
  'choice',
  'otherAirlines',
  'stay',
  'connection',
  'denied',
  'diverted',
  'sums',
  'keep',
] as const;
export type GuideTopic = (typeof GUIDE_TOPICS)[number];

const { EU_2004, EU_2027, UK_2023 } = RULE_SETS;

/** What a passenger is owed at the airport on this day. The EU law then in force comes first. */
export function guideOn(topic: GuideTopic, today: CalendarDay, words: Words): GuideLine[] {
  const { guide } = words.texts;
  const isAmended = today >= EU_2027.appliesFrom;
  switch (topic) {
    case 'care':
      return present<GuideLine>([
        isAmended && { text: guide.care.amended },
        { text: isAmended ? guide.care.elsewhere : guide.care.meals },
        ...byBand(words, band => words.duration(EU_2004.care.fromWaitMinutes[band])),
        { text: guide.care.hotel },
      ]);
    case 'choice':
      return [
        { text: guide.choice.intro },
        { item: guide.choice.reroute },
        { item: guide.choice.refund },
        { text: guide.choice.fixedSum },
      ];
    case 'otherAirlines':
      return paragraphs(isAmended && guide.otherAirlines.amended, guide.otherAirlines.body);
    case 'denied':
      return paragraphs(
        guide.denied.body,
        isAmended ? guide.denied.amended : guide.denied.volunteers,
      );
    case 'connection':
      return paragraphs(guide.connection.body, guide.connection.separateTickets);
    case 'stay':
    case 'diverted':
      return paragraphs(guide[topic].body);
    case 'sums':
      return [
        { text: isAmended ? guide.sums.amended : guide.sums.body },
        ...byBand(words, band =>
          [EU_2004, UK_2023].map(rules => words.money(fullSum(band, rules))).join(' / '),
        ),
        { text: guide.sums.limits },
      ];
    case 'keep': {
      const { booking, messages, receipts, time } = guide.keep;
      return [booking, messages, receipts, time].map(item => ({ item }));
    }
  }
}

function paragraphs(...texts: Optional<string>[]): GuideLine[] {
  return present(texts).map(text => ({ text }));
}

function byBand(words: Words, valueOf: (band: Band) => string): GuideLine[] {
  const ends = { short: words.number(BAND_ENDS_KM.B1), middle: words.number(BAND_ENDS_KM.B2) };
  return BANDS.map(band => ({
    label: words.t(`guide.care.bands.${band}`, ends),
    value: valueOf(band),
  }));
}

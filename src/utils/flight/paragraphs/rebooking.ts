import { daysBetween, type CalendarDay } from '../../calendar/days';
import { paragraph, type TextBlock } from '../../documents/document';
import { fullSum } from '../rules/sums';
import type { FlightBrief } from './flightBrief';
import { whyTheLawApplies } from './whyItIsOwed';

const MOST_DAYS_TO_REBOOK = 7;

/** Half of the time that is left stays with the passenger, to buy other tickets in. */
export function daysToRebook(today: CalendarDay, flightDate: CalendarDay): number {
  const half = Math.floor(daysBetween(today, flightDate) / 2);
  return Math.max(0, Math.min(half, MOST_DAYS_TO_REBOOK));
}

/** The body of a letter that demands another flight before the day. */
export function demandForRebooking(brief: FlightBrief, replyBy: CalendarDay): TextBlock[] {
  const { facts, verdict, rules, words, t, article, point } = brief;
  const hadShortNotice =
    facts.disruption.type === 'CANCEL' && facts.disruption.noticeDays < rules.notice.enoughDays;
  return [
    ...paragraph(
      whyTheLawApplies(brief),
      t('letters.rebooking.right', { article: article(rules.rerouting.article) }),
      point('EARLIEST_REROUTING'),
    ),
    ...paragraph(
      t('letters.rebooking.demand', { date: words.longDay(replyBy) }),
      t('letters.rebooking.otherwise'),
    ),
    ...paragraph(
      hadShortNotice &&
        t('letters.rebooking.compensation', {
          article: article(rules.notice.article),
          sum: words.money(fullSum(verdict.band, rules)),
        }),
    ),
  ];
}

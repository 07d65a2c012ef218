import type { CalendarDay } from '../../utils/calendar/days';
import type { Claim } from '../../utils/claims/claim';
import { forumOpensAfter } from '../../utils/claims/forum';
import { Words } from '../../utils/i18n/words';

export function doubtAboutReferral(words: Words, claim: Claim, day: CalendarDay): string | null {
  const opensOn = forumOpensAfter(claim, day);
  return opensOn && words.t('doubts.forumNotOpen', { date: words.day(opensOn) });
}

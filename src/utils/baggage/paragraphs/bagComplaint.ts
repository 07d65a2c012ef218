import { plusDays } from '../../calendar/days';
import { paragraph, type TextBlock } from '../../documents/document';
import { describeBooking } from '../../terms/journey';
import { lostFrom } from '../rules/notices';
import { whyItIsLost, whyTheConventionApplies } from './liability';
import { whatHappenedToTheBag, type BagBrief } from './whatHappenedToTheBag';

/** The letter that keeps the claim alive. It names no sum, so it can go at once. */
export function bagComplaint(brief: BagBrief): TextBlock[] {
  const { facts, limits, words } = brief;
  const { t } = words;
  return [
    ...paragraph(t('montreal.notice.opening', { context: brief.context, count: facts.passengers })),
    ...paragraph(describeBooking(brief), ...whatHappenedToTheBag(brief)),
    ...paragraph(
      limits.cover === 'MONTREAL' ? t('montreal.notice.article31') : whyTheConventionApplies(brief),
      t('montreal.notice.amountsFollow'),
    ),
    ...whileItIsMissing(brief),
    ...paragraph(t('montreal.notice.confirm')),
  ];
}

function whileItIsMissing(brief: BagBrief): TextBlock[] {
  const { facts, limits, words } = brief;
  if (facts.receivedOn) return [];

  const lastDay = words.longDay(plusDays(lostFrom(facts), -1));
  return paragraph(
    !facts.lossAdmitted && words.t('montreal.notice.trace'),
    limits.cover === 'MONTREAL' &&
      (whyItIsLost(brief) || words.t('montreal.notice.lostAfter', { date: lastDay })),
  );
}

import type { Claim } from '../../claims/claim';
import { lettersAskingToBePaid } from '../../claims/court/attempts';
import { airportBehind } from '../../claims/court/dispute';
import type { Plan } from '../../claims/court/plan';
import { ENGLAND } from '../../court/venues';
import { paragraph, type TextBlock } from '../../documents/document';
import { oneLine } from '../../forms/text';
import { MILES } from '../../money/money';
import { present, type Optional } from '../../present';
import { briefFor, type Brief, type LetterOptions } from '../brief';
import { theCaseInFull } from '../escalation';
import { references } from '../parts/heading';

/** What every court paper is written from. `courtName` is empty when the passenger adds it by hand. */
export type CourtBrief = Brief & { plan: Plan; courtName: string };

export function courtBriefFor(
  claim: Claim,
  plan: Plan,
  courtName: string,
  options: LetterOptions,
): CourtBrief {
  return {
    // Own words were written for another reader, and cannot be changed here.
    ...briefFor({ ...claim, ownWords: [] }, 'COMPLAINT', options),
    plan,
    courtName: oneLine(courtName),
  };
}

/** The case as a forum would read it, brought to the one sum that is sued for. */
export function reasons(brief: CourtBrief): TextBlock[] {
  const { plan, words, t } = brief;
  return [
    ...references(brief),
    ...paragraph(lawReliedOn(brief)),
    ...theCaseInFull(brief),
    ...paragraph(
      askedInVain(brief),
      ...valuations(brief, plan.foreign),
      t('courtPapers.inAll', { sum: words.sums(plan.sums) }),
    ),
  ];
}

/** A letter names the law in its opening, and its paragraphs then say only "the Regulation". */
export function lawReliedOn({ underLaw, t }: CourtBrief): string {
  return t('law.claimIsUnder', { underLaw });
}

export function askedInVain({ claim, words, t }: CourtBrief): Optional<string> {
  const [demand] = lettersAskingToBePaid(claim);
  return demand && t('courtPapers.asked', { date: words.longDay(demand.on) });
}

export function valuations({ words, t }: CourtBrief, foreign: Plan['foreign']): string[] {
  return present(
    foreign.map(({ item: { open }, worth }) => {
      const key = open.currency === MILES ? 'courtPapers.milesValued' : 'courtPapers.converted';
      return worth && t(key, { price: words.money(open), sum: words.money(worth) });
    }),
  );
}

/** A figure only where every rate for the time is known, and some interest has built up. */
export function interestAskedFor(brief: CourtBrief): string {
  const { plan, date, words, t } = brief;
  const interest = plan.quote?.interest;
  const values = { sum: words.sums(plan.sums), from: words.longDay(plan.interestFrom) };
  if (!interest) return t('courtPapers.interest.statutory', values);

  const figures = {
    ...values,
    to: words.longDay(date),
    percent: words.number(interest.percent),
    amount: words.money(interest.amount),
    daily: words.money(interest.daily),
  };
  const hasAccrued = interest.amount.minorUnits > 0;
  return plan.court.venue === ENGLAND
    ? t(`courtPapers.interest.${hasAccrued ? 'english' : 'englishDaily'}`, figures)
    : t(`courtPapers.interest.${hasAccrued ? 'figure' : 'statutory'}`, figures);
}

export function whyThisCourt({ claim, plan: { court }, words, t }: CourtBrief): string[] {
  return present([
    ...court.grounds.map(ground =>
      t(`courtPapers.grounds.${ground}`, { airport: words.airport(airportBehind(claim, ground)) }),
    ),
    court.law === 'MONTREAL' && t('courtPapers.montreal'),
  ]);
}

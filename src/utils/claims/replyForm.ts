import { object } from 'yup';
import type { CalendarDay } from '../calendar/days';
import { RULE_SETS } from '../flight/rules/ruleSets';
import { fieldRule, type Problem } from '../forms/problems';
import { answered } from '../forms/reading';
import { readMoney, type TypedMoney } from '../forms/readMoney';
import { textUpTo, tidyLines, wholeNumber } from '../forms/text';
import type { Language } from '../i18n/languages';
import { remaining } from '../money/money';
import type { Ground } from '../terms/grounds';
import { balanceOf, isCompensationOpen, outstanding } from './balances';
import type { Claim } from './claim';
import type { BalanceKind, Happening, Offer, OfferKind } from './events';

export type ReplyKind = 'REFUSED' | 'OFFERED' | 'AGREED' | 'PAYMENT' | 'DECIDED';

export type ReplyForm = {
  ground: Ground | null;
  offer: OfferKind | null;
  miles: string;
  amount: TypedMoney;
  towards: BalanceKind;
  /** Whether the passenger accepts a short payment as the whole of that balance. */
  settles: boolean;
  won: boolean | null;
  on: CalendarDay;
  note: string;
};

export function emptyReplyForm(claim: Claim, today: CalendarDay): ReplyForm {
  const currency =
    outstanding(claim)[0]?.currency ?? RULE_SETS[claim.verdict.ruleSet].sums.currency;
  return {
    ground: null,
    offer: null,
    miles: '',
    amount: { text: '', currency },
    towards: isCompensationOpen(claim) ? 'COMPENSATION' : 'COSTS',
    settles: false,
    won: null,
    on: today,
    note: '',
  };
}

export function asksForAmount(kind: ReplyKind, { offer }: ReplyForm): boolean {
  if (kind === 'OFFERED') return offer === 'VOUCHER' || offer === 'LOWER_SUM';
  return kind === 'AGREED' || kind === 'PAYMENT';
}

/** True when the typed payment would leave some of its balance open. */
export function fallsShort(claim: Claim, form: ReplyForm, language: Language): boolean {
  const { value } = readMoney(form.amount, language);
  return value !== undefined && remaining(balanceOf(claim, form.towards).open, [value]).length > 0;
}

export function replyFormSchema(claim: Claim, kind: ReplyKind, language: Language) {
  const rule = fieldRule<ReplyForm>;
  return object({
    ground: rule(form => kind === 'REFUSED' && !form.ground && 'groundMissing'),
    offer: rule(form => kind === 'OFFERED' && !form.offer && 'offerMissing'),
    miles: rule(form => form.offer === 'MILES' && milesProblem(form.miles)),
    amount: rule(form => asksForAmount(kind, form) && amountProblem(claim, kind, form, language)),
    won: rule(form => kind === 'DECIDED' && form.won === null && 'decisionMissing'),
    note: textUpTo(4000),
  });
}

/** The form must have passed its schema. */
export function readReplyForm(
  claim: Claim,
  kind: ReplyKind,
  form: ReplyForm,
  language: Language,
): Happening {
  const note = tidyLines(form.note);
  const amount = () => answered(readMoney(form.amount, language).value);
  switch (kind) {
    case 'REFUSED':
      return { type: kind, ground: answered(form.ground), note };
    case 'OFFERED': {
      const offerKind = answered(form.offer);
      const offer: Offer =
        offerKind === 'MILES'
          ? { kind: offerKind, miles: answered(readMiles(form.miles)) }
          : { kind: offerKind, value: amount() };
      const isAllThatIsOwed =
        offerKind === 'LOWER_SUM' && remaining(outstanding(claim), [amount()]).length === 0;
      return isAllThatIsOwed
        ? { type: 'AGREED', amount: amount(), note }
        : { type: kind, offer, note };
    }
    case 'AGREED':
      return { type: kind, amount: amount(), note };
    case 'PAYMENT': {
      const writesOffTheRest = form.settles && fallsShort(claim, form, language);
      const clears = writesOffTheRest ? balanceOf(claim, form.towards).open : [amount()];
      return { type: kind, towards: form.towards, amount: amount(), clears, note };
    }
    case 'DECIDED':
      return { type: kind, won: answered(form.won), note };
  }
}

/** More than one balance, while the other is open, is most likely one transfer for both. */
function amountProblem(
  claim: Claim,
  kind: ReplyKind,
  form: ReplyForm,
  language: Language,
): Problem | undefined {
  const { value, problem } = readMoney(form.amount, language);
  if (problem || kind !== 'PAYMENT') return problem;

  const { open } = balanceOf(claim, form.towards);
  const other = balanceOf(claim, form.towards === 'COSTS' ? 'COMPENSATION' : 'COSTS');
  const isTooMuch = open.some(
    sum => sum.currency === value.currency && sum.minorUnits < value.minorUnits,
  );
  return isTooMuch && other.open.length > 0 ? 'paymentCoversBoth' : undefined;
}

/** Miles are whole, so a mark before three digits only groups thousands. */
function readMiles(text: string): number | undefined {
  return wholeNumber(text.replace(/[\s.,'’](?=\d{3}\b)/g, ''));
}

function milesProblem(text: string): Problem | undefined {
  return readMiles(text) ? undefined : 'milesUnreadable';
}

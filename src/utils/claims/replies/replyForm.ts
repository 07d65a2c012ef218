import * as v from 'valibot';
import { calendarDaySchema, type CalendarDay } from '../../calendar/days';
import { asTyped, typedMoneySchema } from '../../forms/readMoney';
import type { Language } from '../../i18n/languages';
import { remaining, totalIn, type Money } from '../../money/money';
import { GROUNDS, seenOnTheDaySchema, type SeenOnTheDay } from '../../terms/grounds';
import { attachmentSchema, attachmentsOfReply } from '../attachments';
import { outstanding } from '../balances';
import type { Claim } from '../claim';
import { OFFER_KINDS, WANTED, type EventOf, type ReplyKind } from '../events';
import { claimedOn } from '../items';
import { termsOf } from '../matter';
import { progressOf } from '../progress';
import { seenOnTheDayOf } from '../refusals';
import { claimBefore } from '../steps';
import { wasAcceptedShort } from './coverage';

const NOT_SURE: SeenOnTheDay = { othersLeft: null, earlierSeat: null };

export const replyFormSchema = v.object({
  ground: v.nullable(v.picklist(GROUNDS)),
  seen: seenOnTheDaySchema,
  offer: v.nullable(v.picklist(OFFER_KINDS)),
  miles: v.string(),
  amount: typedMoneySchema,
  /** Null until the passenger ticks an item. Until then the ticks follow the amount. */
  covers: v.nullable(v.array(v.string())),
  /** Whether the passenger accepts a payment as the whole of what it covers. */
  settles: v.boolean(),
  /** What is still owed after a payment in another currency, as typed, by currency. */
  left: v.record(v.string(), v.string()),
  wanted: v.array(v.picklist(WANTED)),
  won: v.nullable(v.boolean()),
  on: calendarDaySchema,
  note: v.string(),
  attachments: v.array(attachmentSchema),
});
export type ReplyForm = v.InferOutput<typeof replyFormSchema>;

/** What a reply is entered against. `saved` is the one being corrected. */
export type ReplySetting = {
  claim: Claim;
  kind: ReplyKind;
  saved: EventOf<ReplyKind> | undefined;
  language: Language;
};

export function replyForm(setting: ReplySetting, today: CalendarDay): ReplyForm {
  const { claim, saved } = setting;
  const empty: ReplyForm = {
    ground: null,
    seen: seenOnTheDayOf(claim) ?? NOT_SURE,
    offer: null,
    miles: '',
    amount: { text: '', currency: outstanding(claim)[0]?.currency ?? termsOf(claim).currency },
    covers: null,
    settles: false,
    left: {},
    wanted: [],
    won: null,
    on: today,
    note: '',
    attachments: saved ? attachmentsOfReply(claim, saved.id) : [],
  };
  return saved ? { ...empty, on: saved.on, note: saved.note, ...answersIn(saved, setting) } : empty;
}

export function asksForAmount(kind: ReplyKind, { offer }: ReplyForm): boolean {
  if (kind === 'OFFERED') return offer === 'VOUCHER' || offer === 'LOWER_SUM';
  return kind === 'AGREED' || kind === 'PAYMENT';
}

function answersIn(saved: EventOf<ReplyKind>, setting: ReplySetting): Partial<ReplyForm> {
  const { language } = setting;
  switch (saved.type) {
    case 'REFUSED':
      return { ground: saved.ground, seen: saved.seen ?? NOT_SURE };
    case 'OFFERED':
      return saved.offer.kind === 'MILES'
        ? { offer: 'MILES', miles: String(saved.offer.miles) }
        : { offer: saved.offer.kind, amount: asTyped(saved.offer.value, language) };
    case 'AGREED':
      return { amount: asTyped(saved.amount, language), covers: saved.covers };
    case 'PAYMENT':
      return {
        amount: asTyped(saved.amount, language),
        covers: saved.covers,
        ...settlementIn(saved, setting),
      };
    case 'DOCUMENTS_ASKED':
      return { wanted: saved.wanted };
    case 'ON_HOLD':
      return {};
    case 'DECIDED':
      return { won: saved.won };
  }
}

function settlementIn(
  payment: EventOf<'PAYMENT'>,
  { claim, language }: ReplySetting,
): Partial<ReplyForm> {
  const { covers, settledUpTo } = payment;
  if (!settledUpTo || progressOf(claim).paymentInDoubt?.id === payment.id) return {};

  const claimed = claimedOn(
    progressOf(claimBefore(claim, payment.on, payment.id)).items.filter(({ id }) =>
      covers.includes(id),
    ),
  );
  const left = remaining(claimed, settledUpTo);
  if (left.length === 0 || wasAcceptedShort(payment)) return { settles: true };

  const typedIn = ({ currency }: Money) => [
    currency,
    asTyped(totalIn(currency, left), language).text,
  ];
  return { left: Object.fromEntries(claimed.map(typedIn)) };
}

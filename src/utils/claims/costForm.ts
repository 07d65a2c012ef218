import * as v from 'valibot';
import { object } from 'yup';
import { calendarDaySchema, plusDays } from '../calendar/days';
import { fieldRule } from '../forms/problems';
import { answered } from '../forms/reading';
import { asTyped, readMoney, typedMoneySchema } from '../forms/readMoney';
import { oneLine, textUpTo } from '../forms/text';
import type { Language } from '../i18n/languages';
import { totalByCurrency, type Money } from '../money/money';
import { clashesWith, costSchema, type Cost, type CostKind } from '../terms/costs';
import { attachmentSchema, receiptsOf, type Attachment } from './attachments';
import { paymentsForUnlistedCosts } from './balances';
import type { Claim } from './claim';
import { termsOf } from './matter';

export const costFormSchema = v.object({
  kind: v.nullable(costSchema.entries.kind),
  amount: typedMoneySchema,
  description: v.string(),
  paidOn: v.nullable(calendarDaySchema),
  /** Whether a payment for costs that were not listed covered this one. */
  wasRepaid: v.nullable(v.boolean()),
  attachments: v.array(attachmentSchema),
});
export type CostForm = v.InferOutput<typeof costFormSchema>;

/** A cost with what belongs to it elsewhere in the claim. */
export type EnteredCost = { cost: Cost; attachments: Attachment[]; wasRepaid: boolean };

export function costForm(claim: Claim, cost: Cost | undefined, language: Language): CostForm {
  const currency = claim.costs.at(-1)?.amount.currency ?? termsOf(claim).currency;
  return {
    kind: cost?.kind ?? null,
    amount: cost ? asTyped(cost.amount, language) : { text: '', currency },
    description: cost?.description ?? '',
    paidOn: cost?.paidOn ?? null,
    wasRepaid: null,
    attachments: cost ? receiptsOf(claim, cost.id) : [],
  };
}

/** What the airline has paid that may have been for this cost. Empty for a cost already listed. */
export function mayHaveRepaid(claim: Claim, costId: string): Money[] {
  if (claim.costs.some(({ id }) => id === costId)) return [];
  return totalByCurrency(paymentsForUnlistedCosts(claim).map(payment => payment.amount));
}

export function costFormRules(claim: Claim, costId: string, language: Language) {
  const rule = fieldRule<CostForm>;
  const others = termsOf(claim).isPartySplit ? [] : claim.costs.filter(({ id }) => id !== costId);
  return object({
    kind: rule(({ kind }) =>
      kind ? clashesWith(kind, others) && 'refundAndReplacement' : 'costKindMissing',
    ),
    amount: rule(form => readMoney(form.amount, language).problem),
    wasRepaid: rule(
      ({ wasRepaid }) =>
        wasRepaid === null && mayHaveRepaid(claim, costId).length > 0 && 'repaidMissing',
    ),
    description: textUpTo(80),
  });
}

/** The form must have passed its rules. */
export function readCostForm(id: string, form: CostForm, language: Language): EnteredCost {
  return {
    cost: {
      id,
      kind: answered(form.kind),
      amount: answered(readMoney(form.amount, language).value),
      description: oneLine(form.description),
      paidOn: form.paidOn,
    },
    attachments: form.attachments.map(attachment => ({ ...attachment, costId: id })),
    wasRepaid: form.wasRepaid === true,
  };
}

const PAID_BEFORE_THE_TRIP: CostKind[] = [
  'REFUND',
  'LOST_BOOKING',
  'ONWARD_TICKET',
  'CONTENTS',
  'BAG_FEE',
];

/** Anything else that is dated before the trouble is likely a slip. */
export function isDatedTooEarly(claim: Claim, { kind, paidOn }: Cost): boolean {
  return (
    !PAID_BEFORE_THE_TRIP.includes(kind) &&
    paidOn !== null &&
    paidOn < plusDays(termsOf(claim).troubleBeganOn, -1)
  );
}

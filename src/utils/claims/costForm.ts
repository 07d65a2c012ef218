import { object } from 'yup';
import type { CalendarDay } from '../calendar/days';
import { fieldRule } from '../forms/problems';
import { answered } from '../forms/reading';
import { oneLine, textUpTo } from '../forms/text';
import type { Language } from '../i18n/languages';
import { asTyped, readMoney, type TypedMoney } from '../forms/readMoney';
import { RULE_SETS } from '../flight/rules/ruleSets';
import type { Claim } from './claim';
import { clashesWith, type Cost, type CostKind } from '../terms/costs';

/** Keeps a case file small enough to print on a phone, and a claim small enough to back up. */
export const MOST_RECEIPTS_PER_CLAIM = 40;

/** A photo carries its picture only until the cost is saved. */
export type ReceiptPhoto = { name: string; unsavedBase64?: string };

export type CostForm = {
  kind: CostKind | null;
  amount: TypedMoney;
  description: string;
  paidOn: CalendarDay | null;
  photos: ReceiptPhoto[];
};

export function costForm(claim: Claim, cost: Cost | undefined, language: Language): CostForm {
  const currency =
    claim.costs.at(-1)?.amount.currency ?? RULE_SETS[claim.verdict.ruleSet].sums.currency;
  return {
    kind: cost?.kind ?? null,
    amount: cost ? asTyped(cost.amount, language) : { text: '', currency },
    description: cost?.description ?? '',
    paidOn: cost?.paidOn ?? null,
    photos: cost?.receipts.map(name => ({ name })) ?? [],
  };
}

export function costFormSchema(otherCosts: Cost[], language: Language) {
  const rule = fieldRule<CostForm>;
  return object({
    kind: rule(({ kind }) =>
      kind ? clashesWith(kind, otherCosts) && 'refundAndReplacement' : 'costKindMissing',
    ),
    amount: rule(form => readMoney(form.amount, language).problem),
    description: textUpTo(80),
  });
}

/** The form must have passed its schema. */
export function readCostForm(id: string, form: CostForm, language: Language): Cost {
  return {
    id,
    kind: answered(form.kind),
    amount: answered(readMoney(form.amount, language).value),
    description: oneLine(form.description),
    paidOn: form.paidOn,
    receipts: form.photos.map(photo => photo.name),
  };
}

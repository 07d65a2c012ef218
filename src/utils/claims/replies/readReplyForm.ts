import { object } from 'yup';
import { fieldRule, type Problem } from '../../forms/problems';
import { answered } from '../../forms/reading';
import { readMiles } from '../../forms/readMiles';
import { readMoney } from '../../forms/readMoney';
import { oneLine, textUpTo, tidyLines } from '../../forms/text';
import type { Language } from '../../i18n/languages';
import { MILES, moneyOf, remaining, type Money } from '../../money/money';
import { WANTED, type Offer, type ReplyKind, type StepOf } from '../events';
import { openOn } from '../items';
import { asksWhatWasSeen } from '../refusals';
import { coverageOf, readLeft, type Coverage } from './coverage';
import { asksForAmount, type ReplyForm, type ReplySetting } from './replyForm';

export function replyFormRules(setting: ReplySetting) {
  const { kind, language } = setting;
  const rule = fieldRule<ReplyForm>;
  const namesItems = kind === 'PAYMENT' || kind === 'AGREED';
  return object({
    ground: rule(form => kind === 'REFUSED' && !form.ground && 'groundMissing'),
    offer: rule(form => kind === 'OFFERED' && !form.offer && 'offerMissing'),
    miles: rule(form => form.offer === 'MILES' && readMiles(form.miles).problem),
    amount: rule(form => asksForAmount(kind, form) && readMoney(form.amount, language).problem),
    covers: rule(
      form => namesItems && coverageOf(form, setting).covers.length === 0 && 'coversMissing',
    ),
    left: rule(form => kind === 'PAYMENT' && leftProblem(form, setting)),
    wanted: rule(form => kind === 'DOCUMENTS_ASKED' && form.wanted.length === 0 && 'wantedMissing'),
    won: rule(form => kind === 'DECIDED' && form.won === null && 'decisionMissing'),
    note: textUpTo(4000).test({
      message: 'quoteMissing' satisfies Problem,
      test: (note, { parent }) => parent.ground !== 'OTHER' || oneLine(note) !== '',
    }),
  });
}

/** The form must have passed its rules. A corrected reply keeps the time it gave the airline. */
export function readReplyForm(
  form: ReplyForm,
  setting: ReplySetting,
  intervalDays: number,
): StepOf<ReplyKind> {
  const { kind, saved, language } = setting;
  const note = tidyLines(form.note);
  const daysToPay = saved && 'daysToPay' in saved ? saved.daysToPay : intervalDays;
  const amount = () => answered(readMoney(form.amount, language).value);
  const coverage = coverageOf(form, setting);

  switch (kind) {
    case 'REFUSED': {
      const refusal = { type: kind, ground: answered(form.ground), note };
      return asksWhatWasSeen(setting.claim, form.ground)
        ? { ...refusal, seen: form.seen }
        : refusal;
    }
    case 'OFFERED': {
      const owed = openOn(coverage.items);
      const offer = readOffer(form, owed, language);
      const isAllThatIsOwed =
        offer.kind === 'LOWER_SUM' &&
        owed.length > 0 &&
        remaining(owed, [offer.value]).length === 0;
      const covers = coverage.items.map(item => item.id);
      return isAllThatIsOwed
        ? { type: 'AGREED', amount: offer.value, covers, daysToPay, note }
        : { type: kind, offer, note };
    }
    case 'AGREED':
      return { type: kind, amount: amount(), covers: coverage.covers, daysToPay, note };
    case 'PAYMENT': {
      const settledUpTo = settledByPassengersWord(form, coverage, language);
      return { type: kind, amount: amount(), covers: coverage.covers, settledUpTo, note };
    }
    case 'DOCUMENTS_ASKED':
      return { type: kind, wanted: WANTED.filter(one => form.wanted.includes(one)), note };
    case 'ON_HOLD':
      return { type: kind, note };
    case 'DECIDED':
      return { type: kind, won: answered(form.won), daysToPay, note };
  }
}

/** Where miles are what is owed, they are a sum like any other, and no substitute for one. */
function readOffer(form: ReplyForm, owed: Money[], language: Language): Offer {
  const kind = answered(form.offer);
  if (kind !== 'MILES') return { kind, value: answered(readMoney(form.amount, language).value) };

  const miles = answered(readMiles(form.miles).value);
  return owed.some(({ currency }) => currency === MILES)
    ? { kind: 'LOWER_SUM', value: moneyOf(miles, MILES) }
    : { kind, miles };
}

function settledByPassengersWord(
  form: ReplyForm,
  coverage: Coverage,
  language: Language,
): Money[] | null {
  const { claimed, addedSince, fallsShort, isInOtherCurrency } = coverage;
  if (form.settles && (fallsShort || isInOtherCurrency)) return remaining(claimed, addedSince);
  if (!isInOtherCurrency) return null;
  return claimed.map(sum => {
    const left = answered(readLeft(form, sum, language).value);
    return { currency: sum.currency, minorUnits: sum.minorUnits - left.minorUnits };
  });
}

function leftProblem(form: ReplyForm, setting: ReplySetting): Problem | undefined {
  const { claimed, isInOtherCurrency } = coverageOf(form, setting);
  if (form.settles || !isInOtherCurrency) return undefined;
  return claimed.map(sum => readLeft(form, sum, setting.language).problem).find(Boolean);
}

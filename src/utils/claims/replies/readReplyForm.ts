import { object } from 'yup';
import { fieldRule, type Problem } from '../../forms/problems';
import { answered } from '../../forms/reading';
import { readMoney } from '../../forms/readMoney';
import { oneLine, textUpTo, tidyLines, wholeNumber } from '../../forms/text';
import type { Language } from '../../i18n/languages';
import { remaining, type Money } from '../../money/money';
import { WANTED, type ReplyKind, type StepOf } from '../events';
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
    miles: rule(form => form.offer === 'MILES' && !readMiles(form.miles) && 'milesUnreadable'),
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
      const offerKind = answered(form.offer);
      if (offerKind === 'MILES') {
        return {
          type: kind,
          offer: { kind: offerKind, miles: answered(readMiles(form.miles)) },
          note,
        };
      }
      const isAllThatIsOwed =
        offerKind === 'LOWER_SUM' && remaining(openOn(coverage.items), [amount()]).length === 0;
      const covers = coverage.items.map(item => item.id);
      return isAllThatIsOwed
        ? { type: 'AGREED', amount: amount(), covers, daysToPay, note }
        : { type: kind, offer: { kind: offerKind, value: amount() }, note };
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

function settledByPassengersWord(
  form: ReplyForm,
  coverage: Coverage,
  language: Language,
): Money[] | null {
  const { claimed, fallsShort, isInOtherCurrency } = coverage;
  if (form.settles && (fallsShort || isInOtherCurrency)) return claimed;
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

/** Miles are whole, so a mark before three digits only groups thousands. */
function readMiles(text: string): number | undefined {
  return wholeNumber(text.replace(/[\s.,'’](?=\d{3}\b)/g, ''));
}

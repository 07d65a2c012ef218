import { array, object, string } from 'yup';
import { chargeFor, type CourtAnswers } from '../../court/courtAnswers';
import type { Problem } from '../../forms/problems';
import { answered, type Reading } from '../../forms/reading';
import { asTyped, readMoney } from '../../forms/readMoney';
import type { Language } from '../../i18n/languages';
import type { Money } from '../../money/money';
import type { Claim } from '../claim';
import type { Item } from '../items';

/** As typed, one for each item. */
type ChargesForm = { amounts: string[] };

/** `items` are those that the court needs in its `currency`. */
type Setting = { claim: Claim; items: Item[]; currency: string; language: Language };

export function chargesForm({ claim, items, currency, language }: Setting): ChargesForm {
  const charges = items.map(item => chargeFor(item, currency, claim.courtAnswers.charges));
  return { amounts: charges.map(charge => (charge ? asTyped(charge.charged, language).text : '')) };
}

export function chargesRules(setting: Setting) {
  const amount = string().test((text = '', context) => {
    const { problem } = readCharge(text, setting);
    return problem ? context.createError({ message: problem }) : true;
  });
  return object({ amounts: array(amount) });
}

/** The form must have passed its rules. */
export function withCharges({ amounts }: ChargesForm, setting: Setting): CourtAnswers {
  const { courtAnswers } = setting.claim;
  const given = setting.items.map(({ id, claimed }, index) => ({
    itemId: id,
    price: claimed,
    charged: answered(readCharge(answered(amounts[index]), setting).value),
  }));
  const kept = courtAnswers.charges.filter(
    ({ itemId, charged }) =>
      charged.currency !== setting.currency || given.every(one => one.itemId !== itemId),
  );
  return { ...courtAnswers, charges: [...kept, ...given] };
}

function readCharge(text: string, { currency, language }: Setting): Reading<Money, Problem> {
  const reading = readMoney({ text, currency }, language);
  return reading.value && reading.value.currency !== currency
    ? { problem: 'notTheCourtsCurrency' }
    : reading;
}

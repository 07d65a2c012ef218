import { array, object, string } from 'yup';
import type { AirlineContact } from '../directory/airlineContact';
import type { Problem } from '../forms/problems';
import { isFilledIn, oneLine, requiredText, textUpTo, tidyLines } from '../forms/text';
import { withCountryTranslated } from '../i18n/addresses';
import type { Words } from '../i18n/words';
import { ACCOUNT_RULES, accountForm, readAccountForm, type AccountForm } from './bankAccount';
import type { Claim, Details } from './claim';

export type DetailsForm = AccountForm & {
  claimant: string;
  companions: string[];
  bookingRef: string;
  address: string;
  email: string;
  phone: string;
  caseNumber: string;
  airlineAddress: string;
  airlineEmail: string;
};

const emailRule = textUpTo(80).test({
  message: 'emailUnreadable' satisfies Problem,
  test: text => string().email().isValidSync(oneLine(text)),
});

/** A person dials it, so any usual way of writing a number will do. */
const phoneRule = textUpTo(30).test({
  message: 'phoneUnreadable' satisfies Problem,
  test: text =>
    !isFilledIn(text) || /^\+?\d{6,17}$/.test(oneLine(text).replace(/[ ()./\u2010-\u2015-]/g, '')),
});

export const detailsFormSchema = object({
  claimant: requiredText(80, 'nameMissing'),
  companions: array(textUpTo(80)),
  bookingRef: requiredText(30, 'bookingRefMissing'),
  address: textUpTo(300),
  email: emailRule,
  phone: phoneRule,
  ...ACCOUNT_RULES,
  caseNumber: textUpTo(30),
  airlineAddress: textUpTo(300),
  airlineEmail: emailRule,
});

/** The contact as its form shows it, with the country in the reader's language. */
export function contactToEdit(contact: AirlineContact, words: Words): AirlineContact {
  return { ...contact, address: withCountryTranslated(contact.address, words) };
}

export function detailsForm(
  passengers: number,
  contact: AirlineContact,
  details?: Partial<Omit<Details, 'passengerNames'>> & { passengerNames: string[] },
): DetailsForm {
  const [claimant = '', ...companions] = details?.passengerNames ?? [];
  return {
    claimant,
    companions: Array.from({ length: passengers - 1 }, (_, index) => companions[index] ?? ''),
    bookingRef: details?.bookingRef ?? '',
    address: details?.address ?? '',
    email: details?.email ?? '',
    phone: details?.phone ?? '',
    ...accountForm(details?.account),
    caseNumber: details?.caseNumber ?? '',
    airlineAddress: contact.address,
    airlineEmail: contact.email,
  };
}

/** The ways to reach and pay the claimant, emptied. */
export const NOBODY: Partial<DetailsForm> = { address: '', email: '', phone: '', ...accountForm() };

export function readDetailsForm(
  form: DetailsForm,
  contact: AirlineContact,
): Pick<Claim, 'details' | 'contact'> {
  const airlineAddress = tidyLines(form.airlineAddress);
  return {
    details: {
      passengerNames: [oneLine(form.claimant), ...form.companions.filter(isFilledIn).map(oneLine)],
      bookingRef: oneLine(form.bookingRef).replace(/ /g, '').toUpperCase(),
      address: tidyLines(form.address),
      email: oneLine(form.email),
      phone: oneLine(form.phone),
      account: readAccountForm(form, oneLine(form.claimant)),
      caseNumber: oneLine(form.caseNumber),
    },
    contact: {
      ...contact,
      careOf: airlineAddress === contact.address ? contact.careOf : null,
      address: airlineAddress,
      email: oneLine(form.airlineEmail),
    },
  };
}

/** Lowering the passenger count keeps the extra names saved, but out of the letters. */
export function namesOnClaim({ details, journey }: Claim): string[] {
  return details.passengerNames.slice(0, journey.passengers);
}

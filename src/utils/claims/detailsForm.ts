import { array, object, string } from 'yup';
import type { AirlineContact } from '../directory/airlineContact';
import type { Problem } from '../forms/problems';
import { oneLine, textUpTo, tidyLines } from '../forms/text';
import { withCountryTranslated } from '../i18n/addresses';
import type { Words } from '../i18n/words';
import type { Claim, Details } from './claim';

export type DetailsForm = {
  claimant: string;
  companions: string[];
  bookingRef: string;
  address: string;
  caseNumber: string;
  airlineAddress: string;
  airlineEmail: string;
};

const isFilledIn = (text: string) => oneLine(text) !== '';
const isEmail = (text: string) => string().email().isValidSync(oneLine(text));

export const detailsFormSchema = object({
  claimant: textUpTo(80).test({ message: 'nameMissing' satisfies Problem, test: isFilledIn }),
  companions: array(textUpTo(80)),
  bookingRef: textUpTo(30).test({
    message: 'bookingRefMissing' satisfies Problem,
    test: isFilledIn,
  }),
  address: textUpTo(300),
  caseNumber: textUpTo(30),
  airlineAddress: textUpTo(300),
  airlineEmail: textUpTo(80).test({ message: 'emailUnreadable' satisfies Problem, test: isEmail }),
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
    caseNumber: details?.caseNumber ?? '',
    airlineAddress: contact.address,
    airlineEmail: contact.email,
  };
}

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

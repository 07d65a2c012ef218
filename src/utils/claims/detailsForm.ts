import * as v from 'valibot';
import { array, object, string } from 'yup';
import type { AirlineContact } from '../directory/airlineContact';
import { fieldRule, type Problem } from '../forms/problems';
import { isFilledIn, oneLine, requiredText, textUpTo, tidyLines } from '../forms/text';
import { withCountryTranslated } from '../i18n/addresses';
import type { Words } from '../i18n/words';
import { ACCOUNT_RULES, accountForm, accountFormSchema, readAccountForm } from './bankAccount';
import type { Claim, Details } from './claim';

const valuesSchema = v.object({
  claimant: v.string(),
  /** The claimant did not fly, and `child` is the first passenger. */
  isForChild: v.boolean(),
  child: v.string(),
  companions: v.array(v.string()),
  ...v.entriesFromList(['bookingRef', 'address', 'email', 'phone', 'caseNumber'], v.string()),
  ...accountFormSchema.entries,
  isBusinessTrip: v.boolean(),
  /** The reference that the form started with, such as a boarding pass's. */
  suggestedRef: v.string(),
  /** Asked only when a claim is made. */
  hasCosts: v.nullable(v.boolean()),
  ...v.entriesFromList(['airline', 'airlineAddress', 'airlineEmail'], v.string()),
});
export type DetailsForm = v.InferOutput<typeof valuesSchema>;

/** Takes back a kept form. The check may since have named another airline, booking or party. */
export function keptDetailsSchema(fresh: DetailsForm) {
  const { airline, airlineAddress, airlineEmail, bookingRef, suggestedRef } = fresh;
  return v.pipe(
    valuesSchema,
    v.transform(kept => ({
      ...kept,
      companions: fresh.companions.map((_, index) => kept.companions[index] ?? ''),
      ...(kept.suggestedRef !== suggestedRef && { bookingRef, suggestedRef }),
      ...(kept.airline !== airline && { airline, airlineAddress, airlineEmail }),
    })),
  );
}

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
  child: string().when('isForChild', { is: true, then: () => requiredText(80, 'childMissing') }),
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

export const detailsAndCostsSchema = detailsFormSchema.shape({
  hasCosts: fieldRule<DetailsForm>(({ hasCosts }) => hasCosts === null && 'hasCostsMissing'),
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
  const [first = '', ...companions] = details?.passengerNames ?? [];
  return {
    claimant: details?.parent ?? first,
    isForChild: details?.parent !== undefined,
    child: details?.parent ? first : '',
    companions: Array.from({ length: passengers - 1 }, (_, index) => companions[index] ?? ''),
    bookingRef: details?.bookingRef ?? '',
    suggestedRef: details?.bookingRef ?? '',
    address: details?.address ?? '',
    email: details?.email ?? '',
    phone: details?.phone ?? '',
    ...accountForm(details?.account),
    caseNumber: details?.caseNumber ?? '',
    isBusinessTrip: details?.isBusinessTrip ?? false,
    hasCosts: null,
    airline: contact.legalName,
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
      parent: form.isForChild ? oneLine(form.claimant) : undefined,
      passengerNames: [
        oneLine(form.isForChild ? form.child : form.claimant),
        ...form.companions.filter(isFilledIn).map(oneLine),
      ],
      bookingRef: oneLine(form.bookingRef).replace(/ /g, '').toUpperCase(),
      address: tidyLines(form.address),
      email: oneLine(form.email),
      phone: oneLine(form.phone),
      account: readAccountForm(form, oneLine(form.claimant)),
      caseNumber: oneLine(form.caseNumber),
      isBusinessTrip: form.isBusinessTrip || undefined,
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

/** Who writes and signs the letters. */
export function claimantOf({ details }: Claim): string {
  return details.parent ?? details.passengerNames[0];
}

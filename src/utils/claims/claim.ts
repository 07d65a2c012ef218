import * as v from 'valibot';
import { calendarDaySchema, instantSchema } from '../calendar/days';
import { courtAnswersSchema } from '../court/courtAnswers';
import { airlineContactSchema } from '../directory/airlineContact';
import { carrierSchema } from '../directory/carrier';
import { LANGUAGES } from '../i18n/languages';
import { costSchema } from '../terms/costs';
import { journeySchema } from '../terms/journey';
import { attachmentSchema } from './attachments';
import { bankAccountSchema } from './bankAccount';
import { copySchema } from './copies';
import { eventSchema } from './events';
import { matterSchema } from './matter';
import { ownWordsSchema } from './ownWords';

const detailsSchema = v.object({
  /** The claimant, where that is a parent who did not fly. The passengers are then their children. */
  parent: v.optional(v.string()),
  /** The claimant first, if they flew. There may be fewer names than passengers. */
  passengerNames: v.tupleWithRest([v.string()], v.string()),
  bookingRef: v.string(),
  /** Empty when not given, as are the next three. */
  address: v.string(),
  email: v.string(),
  phone: v.string(),
  caseNumber: v.string(),
  isBusinessTrip: v.optional(v.boolean()),
  account: v.nullable(bankAccountSchema),
});
export type Details = v.InferOutput<typeof detailsSchema>;

const respondentEntries = {
  airline: carrierSchema,
  /** The code of the airline whose office handles the claim. Each event names one too. */
  brand: v.string(),
  contact: airlineContactSchema,
};

export const claimSchema = v.object({
  id: v.pipe(v.string(), v.regex(/^[\w-]{1,64}$/)),
  /** An id for each change the passenger saved. It orders two copies without trusting a clock. */
  revisions: v.array(v.string()),
  createdOn: calendarDaySchema,
  createdAt: instantSchema,
  updatedAt: instantSchema,
  isFreeClaim: v.boolean(),
  journey: journeySchema,
  matter: matterSchema,
  ...respondentEntries,
  /** Those that the claim was against before, the latest first, kept for changing back. */
  formerAirlines: v.array(v.object({ ...respondentEntries, caseNumber: v.string() })),
  details: detailsSchema,
  /** Null until the passenger chooses one for this claim. */
  letterLanguage: v.nullable(v.picklist(LANGUAGES)),
  ownWords: v.array(ownWordsSchema),
  courtAnswers: courtAnswersSchema,
  costs: v.array(costSchema),
  attachments: v.array(attachmentSchema),
  /** In the order they were entered, removed ones included. */
  events: v.array(eventSchema),
  copies: v.array(copySchema),
});
export type Claim = v.InferOutput<typeof claimSchema>;

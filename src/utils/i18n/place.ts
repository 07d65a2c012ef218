import * as v from 'valibot';
import { LANGUAGES } from './languages';

/** Enough of an airport to name it, so that showing a claim never loads the airport table. */
export const placeSchema = v.object({
  iata: v.string(),
  city: v.string(),
  cityNames: v.optional(v.record(v.picklist(LANGUAGES), v.string())),
});
export type Place = v.InferOutput<typeof placeSchema>;

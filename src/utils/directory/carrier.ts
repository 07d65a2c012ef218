import * as v from 'valibot';

export const carrierSchema = v.object({
  iata: v.string(),
  name: v.string(),
  licenceCountry: v.string(),
  /** Typed in by the passenger, so its code says nothing about the bundled airlines. */
  unlisted: v.optional(v.boolean()),
});
export type Carrier = v.InferOutput<typeof carrierSchema>;

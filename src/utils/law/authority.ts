import * as v from 'valibot';
import { RULING_IDS } from '../directory/rulings';

export const authoritySchema = v.object({
  article: v.optional(v.string()),
  ruling: v.optional(v.picklist(RULING_IDS)),
});
export type Authority = v.InferOutput<typeof authoritySchema>;

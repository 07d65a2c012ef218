import * as v from 'valibot';
import { claimSchema } from '../claims/claim';

/** Android saves a value of over 2 MB but cannot read it back. A character takes up to 3 bytes. */
const MOST_CHARACTERS = 600_000;

/** A claim that the phone can save and open again. */
export const storableClaimSchema = v.pipe(
  claimSchema,
  v.check(claim => JSON.stringify(claim).length <= MOST_CHARACTERS),
);

import * as v from 'valibot';
import type { Carrier } from '../directory/carrier';
import { flightMatterSchema } from '../flight/flightMatter';
import { flightPleading } from '../flight/flightPleading';
import { flightTerms } from '../flight/flightTerms';
import type { Pleading, Writing } from '../terms/pleading';
import type { Terms } from '../terms/terms';

/** What is claimed, and under which law. The rest of a claim is the same for every kind. */
export const matterSchema = v.variant('kind', [flightMatterSchema]);
export type Matter = v.InferOutput<typeof matterSchema>;

/** What a finished check hands to a claim. */
export type Checked = { flightNumber: string; matter: Matter };

export function termsOf({ matter }: { matter: Matter }): Terms {
  switch (matter.kind) {
    case 'FLIGHT':
      return flightTerms(matter);
  }
}

export function pleadingFor(matter: Matter, writing: Writing): Pleading {
  switch (matter.kind) {
    case 'FLIGHT':
      return flightPleading(matter, writing);
  }
}

/** Whom to claim from. */
export function respondentOf(matter: Matter): Carrier {
  switch (matter.kind) {
    case 'FLIGHT':
      return matter.verdict.airline;
  }
}

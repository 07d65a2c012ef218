import * as v from 'valibot';
import { airlineLiable, baggageMatterSchema, delayLossMatterSchema } from '../baggage/matters';
import { montrealContact } from '../baggage/montrealContact';
import { baggagePleading, delayLossPleading } from '../baggage/montrealPleading';
import { baggageTerms, delayLossTerms } from '../baggage/montrealTerms';
import { pleadingWithFurtherLoss, termsWithFurtherLoss } from '../baggage/withFurtherLoss';
import { contactFor, type AirlineContact } from '../directory/airlineContact';
import type { Carrier } from '../directory/carrier';
import { flightMatterSchema } from '../flight/flightMatter';
import { flightPleading } from '../flight/flightPleading';
import { flightTerms } from '../flight/flightTerms';
import type { Strength } from '../law/strength';
import type { Pleading, Writing } from '../terms/pleading';
import type { Terms } from '../terms/terms';

/** What is claimed, and under which law. The rest of a claim is the same for every kind. */
export const matterSchema = v.variant('kind', [
  flightMatterSchema,
  baggageMatterSchema,
  delayLossMatterSchema,
]);
export type Matter = v.InferOutput<typeof matterSchema>;

/** What a finished check hands to a claim. */
export type Checked = { flightNumber: string; matter: Matter };

export function termsOf({ matter }: { matter: Matter }): Terms {
  switch (matter.kind) {
    case 'FLIGHT':
      return termsWithFurtherLoss(flightTerms(matter), matter);
    case 'BAGGAGE':
      return baggageTerms(matter);
    case 'DELAY_LOSS':
      return delayLossTerms(matter);
  }
}

export function pleadingFor(matter: Matter, writing: Writing): Pleading {
  switch (matter.kind) {
    case 'FLIGHT':
      return pleadingWithFurtherLoss(flightPleading(matter, writing), matter, writing);
    case 'BAGGAGE':
      return baggagePleading(matter, writing);
    case 'DELAY_LOSS':
      return delayLossPleading(matter, writing);
  }
}

/** How likely the fixed sum is. Proven losses have no rating. */
export function strengthOf(matter: Matter): Strength | null {
  switch (matter.kind) {
    case 'FLIGHT':
      return matter.verdict.eligible ? matter.verdict.strength : null;
    case 'BAGGAGE':
    case 'DELAY_LOSS':
      return null;
  }
}

/** Whom to claim from. */
export function respondentOf(matter: Matter): Carrier {
  switch (matter.kind) {
    case 'FLIGHT':
      return matter.verdict.airline;
    case 'BAGGAGE':
    case 'DELAY_LOSS':
      return airlineLiable(matter);
  }
}

/** Where that airline takes this kind of claim. */
export function contactOf(matter: Matter): AirlineContact {
  switch (matter.kind) {
    case 'FLIGHT':
      return contactFor(matter.verdict.airline);
    case 'BAGGAGE':
    case 'DELAY_LOSS':
      return montrealContact(matter);
  }
}

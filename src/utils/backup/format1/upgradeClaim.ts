import * as v from 'valibot';
import { earlierOf } from '../../calendar/days';
import { NO_COURT_ANSWERS } from '../../court/courtAnswers';
import { brandOf } from '../../directory/airlineContact';
import { claim1Schema, type Claim1 } from './schema';
import { upgradeEvents } from './upgradeEvents';
import { upgradeLetter } from './upgradeLetter';

/** Format 1's default, for a backup, which held no settings, and for settings that are lost. */
const DEFAULT_INTERVAL_DAYS = 14;

/**
 * A claim of format 1 as format 2 holds it, for today's schema to check. Undefined if it is no
 * such claim. Format 1 worked every wait out from the interval in Settings, so that is needed too.
 */
export function upgradeClaim(data: unknown, intervalDays = DEFAULT_INTERVAL_DAYS): unknown {
  const parsed = v.safeParse(claim1Schema, data, { abortEarly: true });
  if (!parsed.success) return undefined;

  const old = parsed.output;
  const { flightNumber, facts, verdict, costsOnly, places, handedOut, ...unchanged } = old;
  const brand = brandOf(verdict.airline);
  return {
    ...unchanged,
    journey: {
      flightNumber,
      flightDate: facts.flightDate,
      passengers: facts.passengers,
      ...places,
    },
    matter: { kind: 'FLIGHT', facts, verdict: { ...verdict, ...deadlinesIn(old) }, costsOnly },
    airline: verdict.airline,
    brand,
    formerAirlines: [],
    details: { ...old.details, email: '', phone: '', account: null },
    ownWords: [],
    attachments: old.costs.flatMap(({ id: costId, receipts }) =>
      receipts.map(fileName => ({
        id: fileName,
        fileName,
        mimeType: 'image/jpeg',
        kind: 'RECEIPT',
        costId,
      })),
    ),
    events: upgradeEvents(old, intervalDays),
    courtAnswers: NO_COURT_ANSWERS,
    copies: handedOut.map(copy => ({
      version: upgradeLetter(copy, intervalDays),
      brand,
      sentIn: null,
    })),
  };
}

/** Under the amended EU law, format 1's deadline was the day to ask by, even where court came first. */
function deadlinesIn({ facts, verdict: { ruleSet, deadline, courtDeadline } }: Claim1) {
  const hadToAsk = deadline && ruleSet === 'EU_2027' && facts.disruption.type !== 'DOWNGRADE';
  return hadToAsk
    ? { askBy: deadline, deadline: earlierOf(deadline, courtDeadline) }
    : { askBy: null };
}

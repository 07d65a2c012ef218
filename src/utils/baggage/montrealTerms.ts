import { present } from '../present';
import { CARE_KINDS, LOSS_KINDS, type BagCostKind, type CostKind } from '../terms/costs';
import { earliestFirst, type Deadline, type Terms } from '../terms/terms';
import {
  airlineLiable,
  currencyOf,
  type BaggageMatter,
  type DelayLossMatter,
  type MontrealMatter,
} from './matters';
import { bagGrounds, DELAY_GROUNDS } from './refusals';
import { wasDamaged, type BaggageFacts } from './rules/facts';
import { montrealForum } from './rules/forum';
import { wasLeftToFindAWay } from './rules/furtherLoss';
import { noticesOf, type Notice } from './rules/notices';

export function baggageTerms(matter: BaggageMatter): Terms {
  const { facts, limits } = matter;
  const shared = montrealTerms(matter);
  const notices = limits.cover === 'MONTREAL' ? noticesOf(facts) : [];
  return {
    ...shared,
    deadlines: earliestFirst([...notices.map(asDeadline), ...shared.deadlines]),
    costKinds: bagCostKinds(facts),
    grounds: () => bagGrounds(facts),
  };
}

export function delayLossTerms(matter: DelayLossMatter): Terms {
  return {
    ...montrealTerms(matter),
    costKinds: present<CostKind>([
      wasLeftToFindAWay(matter.facts) && 'REPLACEMENT',
      ...LOSS_KINDS,
      ...CARE_KINDS,
    ]),
    grounds: () => DELAY_GROUNDS,
  };
}

function montrealTerms(matter: MontrealMatter): Omit<Terms, 'costKinds' | 'grounds'> {
  const { facts, limits, regime, forumState } = matter;
  const sueBy = limits.cover === 'MONTREAL' ? limits.sueBy : null;
  return {
    fixedSum: null,
    currency: currencyOf(matter),
    language: regime === 'UK' ? 'en' : null,
    courtDeadline: sueBy,
    deadlines: sueBy ? [{ kind: 'COURT', day: sueBy }] : [],
    daysToReply: 0,
    troubleBeganOn: facts.flightDate,
    regulatorId: forumState,
    regulatorTakesReports: false,
    forumFor: open =>
      forumState && montrealForum(forumState, airlineLiable(matter), open, matter.facts.passengers),
  };
}

/** A report at the airport may not count everywhere, so the passenger still writes in time. */
function asDeadline({ of, by, givenOn }: Notice): Deadline {
  return { kind: `BAG_${of}`, day: by, isPrecaution: givenOn !== null };
}

export function bagCostKinds(facts: BaggageFacts): BagCostKind[] {
  const isMissing = facts.receivedOn === null;
  return present<BagCostKind>([
    (isMissing || facts.harms.includes('LATE')) && 'PURCHASES',
    facts.harms.includes('DAMAGED') && 'REPAIR',
    (isMissing || wasDamaged(facts)) && 'CONTENTS',
    facts.mobilityAid && 'HIRE',
    'BAG_FEE',
  ]);
}

import { airportOf } from '../../directory/airports';
import { legsOf } from '../../directory/route';
import type { Authority } from '../../law/authority';
import {
  gotThere,
  isAlsoADelay,
  wasMovedTooLittle,
  type Cancellation,
  type Delay,
  type DeniedBoarding,
  type FlightFacts,
} from './facts';
import { declinedOtherAirports } from './replacement';
import { noticeTierFor, type RuleSet } from './ruleSets';
import type { Failure } from './verdict';

/** The rule that stands between this disruption and the fixed sum, if any. */
export function failedRule(facts: FlightFacts, rules: RuleSet): Failure | null {
  const { disruption } = facts;
  if (disruption.type === 'DOWNGRADE') return null;
  if (rules.scope.excludesGreenlandConnections && wentWrongInsideGreenland(facts)) {
    return { failed: 'GREENLAND_CONNECTION', article: '3(7)' };
  }
  switch (disruption.type) {
    case 'DELAY':
      return delayFailure(disruption, rules);
    case 'CANCEL':
      return cancellationFailure(disruption, rules);
    case 'DENIED':
      return deniedBoardingFailure(disruption, rules);
  }
}

export function delayAuthority({ delay }: RuleSet): Authority {
  return delay.article ? { article: delay.article } : { ruling: 'sturgeon' };
}

function wentWrongInsideGreenland(facts: FlightFacts): boolean {
  const leg = facts.disruptedLeg === undefined ? undefined : legsOf(facts)[facts.disruptedLeg];
  return leg !== undefined && [leg.from, leg.to].every(end => airportOf(end).countryCode === 'GL');
}

function delayFailure(delay: Delay, rules: RuleSet): Failure | null {
  if (!gotThere(delay)) return { failed: 'DID_NOT_TRAVEL', ruling: 'laudamotion-no-show' };
  if (delay.delayMinutes >= rules.delay.fromMinutes) return null;
  return delay.madeOwnWay
    ? { failed: 'DELAY_TOO_SHORT', ruling: 'laudamotion-self-rebook' }
    : { failed: 'DELAY_TOO_SHORT', ...delayAuthority(rules) };
}

function cancellationFailure(cancellation: Cancellation, rules: RuleSet): Failure | null {
  if (wasMovedTooLittle(cancellation)) return { failed: 'MOVED_TOO_LITTLE', ruling: 'azurair' };

  const { article, enoughDays } = rules.notice;
  if (cancellation.noticeDays >= enoughDays) return { failed: 'ENOUGH_NOTICE', article };

  const isExcused =
    replacementWasClose(cancellation, rules) &&
    !isAlsoADelay(cancellation) &&
    !declinedOtherAirports(cancellation);
  return isExcused ? { failed: 'CLOSE_REPLACEMENT', article } : null;
}

export function replacementWasClose(
  { noticeDays, reroute }: Cancellation,
  rules: RuleSet,
): boolean {
  const tier = noticeTierFor(rules, noticeDays);
  if (!reroute || !tier) return false;
  return (
    reroute.departsEarlyMinutes <= tier.earlyByAtMostMinutes &&
    reroute.arrivesLateMinutes < tier.lateByUnderMinutes
  );
}

function deniedBoardingFailure(denied: DeniedBoarding, rules: RuleSet): Failure | null {
  if (denied.justified) {
    return { failed: 'JUSTIFIED_REFUSAL', article: rules.deniedBoarding.groundsArticle };
  }
  if (!denied.volunteered) return null;

  const { article, keepTheSum } = rules.volunteers;
  if (!keepTheSum) return { failed: 'VOLUNTEERED', article };
  return denied.waivedInWriting ? { failed: 'WAIVED', article } : null;
}

import { complaintsSent } from '../../utils/claims/bagClaim';
import type { Claim } from '../../utils/claims/claim';
import { hasReachedAirline } from '../../utils/claims/moves';
import type { FlightMatter } from '../../utils/flight/flightMatter';
import { BagCards } from '../bag/BagCards';
import { Ceiling } from '../bag/Ceiling';
import { BandCard } from '../result/BandCard';
import { FlightDeadlineCard } from '../result/DeadlineCard';
import { StrengthCard } from '../result/StrengthCard';

/** What the result of the check said, as far as it still matters to the claim. */
export function MatterCards({ claim }: { claim: Claim }) {
  const { matter } = claim;
  switch (matter.kind) {
    case 'FLIGHT':
      return <FlightCards claim={claim} matter={matter} />;
    case 'BAGGAGE':
      return <BagCards matter={matter} complaintsSent={complaintsSent(claim)} />;
    case 'DELAY_LOSS':
      return <Ceiling matter={matter} />;
  }
}

function FlightCards({
  claim,
  matter: { facts, verdict, costsOnly },
}: {
  claim: Claim;
  matter: FlightMatter;
}) {
  if (!verdict.eligible || costsOnly) return null;
  return (
    <>
      <StrengthCard facts={facts} verdict={verdict} />
      <BandCard facts={facts} verdict={verdict} />
      {!hasReachedAirline(claim) && <FlightDeadlineCard facts={facts} verdict={verdict} />}
    </>
  );
}

import { useWords } from '../../store/hooks';
import type { Claim } from '../../utils/claims/claim';
import { describeFlight } from '../../utils/claims/describe';
import { prospectOf } from '../../utils/claims/prospect';
import type { Money } from '../../utils/money/money';
import { TICKET_INKS } from '../components/Slip';
import { Sum, SUM_LOOKS } from '../components/Sum';
import { Text } from '../components/Text';
import { Ticket } from '../components/Ticket';

export function CourtTicket({
  claim,
  label,
  sums,
}: {
  claim: Claim;
  label: string;
  sums: Money[];
}) {
  const words = useWords();
  const prospect = prospectOf(claim);
  const look = SUM_LOOKS[prospect].ticket;
  return (
    <Ticket look={look} places={claim.journey} caption={describeFlight(words, claim)}>
      <Text variant="small" color={TICKET_INKS[look].muted}>
        {label}
      </Text>
      <Sum prospect={prospect}>{words.sums(sums)}</Sum>
    </Ticket>
  );
}

import { View } from 'react-native';
import { useToday, useWords } from '../../store/hooks';
import type { Claim } from '../../utils/claims/claim';
import { describeFlight, describeSum } from '../../utils/claims/describe';
import { prospectOf } from '../../utils/claims/prospect';
import { badgeOf } from '../../utils/claims/status';
import { Spread, Stack } from '../components/Layout';
import { TICKET_INKS } from '../components/Slip';
import { StatusBadge } from '../components/StatusBadge';
import { Sum, SUM_LOOKS } from '../components/Sum';
import { Text } from '../components/Text';
import { Ticket } from '../components/Ticket';
import { Milestones } from './Milestones';
import { useShownOnChange } from './useShownOnChange';

export function ClaimTicket({ claim }: { claim: Claim }) {
  const words = useWords();
  const badge = badgeOf(claim, useToday());
  const prospect = prospectOf(claim);
  const look = SUM_LOOKS[prospect].ticket;
  // A step is often recorded from further down the page, and its news is up here.
  const ticket = useShownOnChange(badge);

  return (
    <View ref={ticket} collapsable={false}>
      <Ticket look={look} places={claim.journey} caption={describeFlight(words, claim)}>
        <Stack gap="m">
          <Stack>
            <Spread>
              <Text variant="small" color={TICKET_INKS[look].muted}>
                {words.t(`claim.prospect.${prospect}`)}
              </Text>
              <StatusBadge badge={badge} />
            </Spread>
            <Sum prospect={prospect}>{describeSum(words, claim)}</Sum>
          </Stack>
          <Milestones claim={claim} look={look} />
        </Stack>
      </Ticket>
    </View>
  );
}

import { useWords } from '../../store/hooks';
import { deadlinesOf } from '../../utils/claims/deadlines';
import { describeFlight, lawName } from '../../utils/claims/describe';
import { namesOnClaim } from '../../utils/claims/detailsForm';
import { Stack } from '../components/Layout';
import { Fact, Row, RowGroup } from '../components/Row';
import { Screen } from '../components/Screen';
import { Ticket } from '../components/Ticket';
import type { ClaimScreenProps } from '../navigation/routes';
import { MatterCards } from './MatterCards';

export function FactsScreen({ claim, navigation }: ClaimScreenProps<'Facts'>) {
  const words = useWords();
  const { t } = words;
  const { id: claimId, journey, matter, details } = claim;

  return (
    <Screen title={t('claim.facts.title')}>
      <Ticket places={journey} caption={describeFlight(words, claim)}>
        <Stack gap="s">
          {journey.via.length > 0 && (
            <Fact
              label={t('claim.facts.via')}
              value={words.list(journey.via.map(place => words.airport(place)))}
            />
          )}
          <Fact
            label={t('check.passengers.count', { count: journey.passengers })}
            value={namesOnClaim(claim).join(', ')}
          />
          <Fact label={t('details.bookingRef')} value={details.bookingRef} />
          {details.caseNumber !== '' && (
            <Fact label={t('claim.facts.caseNumber')} value={details.caseNumber} />
          )}
          <Fact label={t('claim.facts.law')} value={lawName(words, matter)} />
          {deadlinesOf(claim).map(({ kind, day }) => (
            <Fact key={kind} label={t(`deadlines.${kind}.label`)} value={words.day(day)} />
          ))}
        </Stack>
      </Ticket>
      <MatterCards claim={claim} />
      <RowGroup>
        <Row
          icon="airplane-edit"
          label={t('claim.menu.editFlight')}
          onPress={() => navigation.navigate('Check', { claimId })}
        />
        <Row
          icon="account-edit-outline"
          label={t('claim.menu.editDetails')}
          onPress={() => navigation.navigate('EditDetails', { claimId })}
        />
      </RowGroup>
    </Screen>
  );
}

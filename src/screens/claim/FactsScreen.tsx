import { useWords } from '../../store/hooks';
import { hasReachedAirline } from '../../utils/claims/dates';
import { describeFlight } from '../../utils/claims/describe';
import { namesOnClaim } from '../../utils/claims/details';
import { Stack } from '../components/Layout';
import { Fact, Row, RowGroup } from '../components/Row';
import { Screen } from '../components/Screen';
import { Ticket } from '../components/Ticket';
import type { ClaimScreenProps } from '../navigation/routes';
import { BandCard } from '../result/BandCard';
import { DeadlineCard } from '../result/DeadlineCard';
import { StrengthCard } from '../result/StrengthCard';

export function FactsScreen({ claim, navigation }: ClaimScreenProps<'Facts'>) {
  const words = useWords();
  const { t } = words;
  const { id: claimId, facts, verdict, places, details } = claim;

  return (
    <Screen title={t('claim.facts.title')}>
      <Ticket places={places} caption={describeFlight(words, claim)}>
        <Stack gap="s">
          {places.via.length > 0 && (
            <Fact
              label={t('claim.facts.via')}
              value={words.list(places.via.map(place => words.airport(place)))}
            />
          )}
          <Fact
            label={t('check.passengers.count', { count: facts.passengers })}
            value={namesOnClaim(claim).join(', ')}
          />
          <Fact label={t('details.bookingRef')} value={details.bookingRef} />
          {details.caseNumber !== '' && (
            <Fact label={t('claim.facts.caseNumber')} value={details.caseNumber} />
          )}
          <Fact label={t('claim.facts.law')} value={t(`law.regimes.${verdict.regime}`)} />
          <Fact label={t('forum.courtDeadline')} value={words.day(verdict.courtDeadline)} />
        </Stack>
      </Ticket>
      {verdict.eligible && !claim.costsOnly && (
        <>
          <StrengthCard facts={facts} verdict={verdict} />
          <BandCard facts={facts} verdict={verdict} />
          {!hasReachedAirline(claim) && <DeadlineCard verdict={verdict} />}
        </>
      )}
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

import { useNavigation } from '@react-navigation/native';
import { useActions, useToday, useWords } from '../../store/hooks';
import type { Claim } from '../../utils/claims/claim';
import {
  canSue,
  courtQuestions,
  courtsFor,
  doubtAboutSuing,
  otherLawAt,
} from '../../utils/claims/court/dispute';
import { lacksCharges, planFor, type Plan } from '../../utils/claims/court/plan';
import type { CourtAnswers } from '../../utils/court/courtAnswers';
import { procedureName } from '../../utils/court/procedures';
import { searchVenues } from '../../utils/court/searchVenues';
import { shortCodeOf, venueName, venueOfAirport, type Venue } from '../../utils/court/venues';
import { YesNoField } from '../components/Choices';
import { Card } from '../components/Layout';
import { Notice, Point } from '../components/Notice';
import { Row } from '../components/Row';
import { Screen } from '../components/Screen';
import { SearchField } from '../components/SearchField';
import { Heading } from '../components/Text';
import { CostWarnings } from '../costs/CostWarnings';
import { useTask } from '../hooks/useTask';
import type { ClaimScreenProps } from '../navigation/routes';
import { FeeFact, LastSafeDay, SmallPrint } from './CourtFacts';
import { CardIssuerNotice } from './CourtNotices';
import { NotInCourt } from './NotInCourt';
export function CourtsScreen({ claim }: ClaimScreenProps<'Courts'>) {
  const words = useWords();
  const { t } = words;
  const today = useToday();
  const { editClaim } = useActions();
  const task = useTask();
  if (!canSue(claim)) return <NotInCourt />;

  const { home } = claim.courtAnswers;
  const answer = (answers: Partial<CourtAnswers>) =>
    task.save(() => editClaim(claim.id, { courtAnswers: { ...claim.courtAnswers, ...answers } }));
  const courts = courtsFor(claim, today);
  const questions = courtQuestions(claim, today);
  const isAnswered = home !== null && questions.every(name => claim.courtAnswers[name] !== null);
  const doubt = doubtAboutSuing(claim, words, today);

  return (
    <Screen title={t('court.title')} message={task.message}>
      {doubt && <Notice tone="warning" text={t(`court.doubts.${doubt}`)} />}
      <CostWarnings claim={claim} />
      <CardIssuerNotice claim={claim} />
      <SearchField<Venue>
        label={t('court.home')}
        hint={t('court.homeHint')}
        placeholder={t('court.homePlaceholder')}
        value={home}
        suggestions={[
          ...new Set(
            [claim.journey.from, claim.journey.to].map(({ iata }) => venueOfAirport(iata)),
          ),
        ]}
        search={query => searchVenues(query, words)}
        describe={venue => ({ code: shortCodeOf(venue), title: venueName(words, venue) })}
        onChange={venue => answer({ home: venue })}
      />
      {questions.map(name => (
        <YesNoField
          key={name}
          label={t(`court.questions.${name}`)}
          value={claim.courtAnswers[name]}
          onChange={yes => answer({ [name]: yes })}
        />
      ))}
      {isAnswered && courts.length === 0 && <Notice tone="warning" text={t('court.unknownLaw')} />}
      {isAnswered && courts.length > 0 && (
        <>
          <Heading>{t('court.open')}</Heading>
          {courts.map(court => (
            <CourtSummary
              key={court.venue}
              claim={claim}
              plan={planFor(claim, court, null, today)}
            />
          ))}
          {courts.some(({ law }) => law === 'MONTREAL') && (
            <Point tone="muted" text={t('court.whereBought')} />
          )}
        </>
      )}
    </Screen>
  );
}

function CourtSummary({ claim, plan }: { claim: Claim; plan: Plan }) {
  const words = useWords();
  const { t } = words;
  const navigation = useNavigation();
  const { court, procedure, quote } = plan;
  const otherLaw = otherLawAt(claim, court);
  return (
    <Card gap="s">
      <Row
        icon="gavel"
        label={venueName(words, court.venue)}
        detail={procedureName(words, procedure)}
        onPress={() => navigation.navigate('Court', { claimId: claim.id, venue: court.venue })}
      />
      <LastSafeDay court={court} />
      {quote && !otherLaw && <FeeFact label={t('court.money.fee')} fee={quote.fee} />}
      {lacksCharges(plan) && !otherLaw && <SmallPrint text={t('court.money.feeLater')} />}
      {otherLaw && <Point tone="info" text={t(`court.otherLaw.${otherLaw}`)} />}
    </Card>
  );
}

import { useState } from 'react';
import { useToday, useWords } from '../../store/hooks';
import type { Claim } from '../../utils/claims/claim';
import { readinessOf } from '../../utils/claims/court/attempts';
import {
  airportBehind,
  canSue,
  mayNotHearLosses,
  otherLawAt,
} from '../../utils/claims/court/dispute';
import { lacksCharges, planAt, type Plan } from '../../utils/claims/court/plan';
import type { OpenCourt } from '../../utils/court/openCourts';
import { procedureName, procedureOf, type ProcedureId } from '../../utils/court/procedures';
import { currencyAt, describedAs, ENGLAND, venueName } from '../../utils/court/venues';
import { letterForFirstStep } from '../../utils/letters/court/letterForFirstStep';
import { Button, LinkButton } from '../components/Button';
import { ChipField } from '../components/Choices';
import { LegalNotice } from '../components/LegalNotice';
import { Notice, Point } from '../components/Notice';
import { Screen } from '../components/Screen';
import { Text } from '../components/Text';
import { Topic } from '../components/Topic';
import { useTask, type Task } from '../hooks/useTask';
import { useUnlockGate } from '../hooks/useUnlockGate';
import type { ClaimScreenProps } from '../navigation/routes';
import { LastSafeDay, OfficialLink } from './CourtFacts';
import { FirstStepNotice } from './CourtNotices';
import { NotInCourt } from './NotInCourt';
import { SumCard } from './SumCard';

/** One court: what the passenger would ask for, how it works, and what it risks. */
export function CourtScreen({ claim, navigation, route }: ClaimScreenProps<'Court'>) {
  const { claimId, venue } = route.params;
  const words = useWords();
  const { t } = words;
  const today = useToday();
  const task = useTask();
  const [chosen, setChosen] = useState<ProcedureId | null>(null);
  const plan = canSue(claim) && planAt(claim, { venue, procedure: chosen }, today);
  if (!plan) return <NotInCourt />;

  const { court, procedure } = plan;
  const { matter, journey } = claim;
  const otherLaw = otherLawAt(claim, court);

  let action = {
    label: t('court.papers.prepare'),
    onPress: () => navigation.navigate('CourtPapers', { claimId, venue, procedure }),
  };
  if (otherLaw && matter.kind === 'FLIGHT') {
    const facts = { ...matter.facts, chosenLaw: otherLaw };
    action = {
      label: t('court.recheck'),
      onPress: () =>
        navigation.navigate('EditedResult', { claimId, facts, flightNumber: journey.flightNumber }),
    };
  } else if (lacksCharges(plan)) {
    action = {
      label: t('court.charges.give', { currency: currencyAt(venue) }),
      onPress: () => navigation.navigate('Charges', { claimId, venue }),
    };
  }

  return (
    <Screen title={venueName(words, venue)} message={task.message} footer={<Button {...action} />}>
      {otherLaw ? (
        <Notice tone="info" text={t(`court.otherLaw.${otherLaw}`)} />
      ) : (
        <SumCard claim={claim} plan={plan} />
      )}
      {plan.quote?.isTooSmall && <Notice tone="warning" text={t('court.tooSmall')} />}
      {!otherLaw && <WhatComesFirst claim={claim} court={court} />}
      <ProcedureCard plan={plan} task={task} onChoose={setChosen} />
      <WhyHere claim={claim} court={court} />
      <Topic icon="scale-unbalanced" title={t('court.parts.losing')}>
        <Text variant="small">
          {t(`courts.losing.${procedure === 'EUROPEAN' ? procedure : describedAs(venue)}`)}
        </Text>
      </Topic>
      <LegalNotice />
    </Screen>
  );
}

type Props = { claim: Claim; court: OpenCourt };

function WhatComesFirst({ claim, court: { first } }: Props) {
  const { t } = useWords();
  const gate = useUnlockGate(claim);
  const readiness = readinessOf(claim, first, useToday());
  const isToDo = readiness.status === 'TO_DO' || readiness.status === 'TO_DO_BY';
  const letter = isToDo && letterForFirstStep(claim, first);
  return (
    <FirstStepNotice step={first} readiness={readiness}>
      {letter && (
        <LinkButton
          label={t(`letters.kinds.${letter}.name`)}
          onPress={() => gate.openLetter(letter)}
        />
      )}
    </FirstStepNotice>
  );
}

function ProcedureCard({
  plan,
  task,
  onChoose,
}: {
  plan: Plan;
  task: Task;
  onChoose(id: ProcedureId): void;
}) {
  const words = useWords();
  const { t } = words;
  const { court, procedure, procedures, quote } = plan;
  if (!procedure) {
    return (
      <Notice
        tone="warning"
        text={t(`court.noProcedure.${court.procedures.length > 0 ? 'tooLarge' : 'unknown'}`)}
      />
    );
  }
  return (
    <Topic icon="gavel" title={procedureName(words, procedure)}>
      <Text variant="small">{t(`courts.procedures.${procedure}.how`)}</Text>
      {court.venue === 'FR' && procedure === 'EUROPEAN' && (
        <Point tone="warning" text={t('court.frenchFormA')} />
      )}
      {quote?.lawyerAbove && (
        <Point tone="warning" text={t('court.lawyer', { sum: words.money(quote.lawyerAbove) })} />
      )}
      <OfficialLink url={procedureOf(procedure).url} task={task} />
      {procedures.length > 1 && (
        <ChipField
          label={t('court.procedure')}
          options={procedures.map(value => ({ value, label: procedureName(words, value) }))}
          value={procedure}
          onChange={onChoose}
        />
      )}
    </Topic>
  );
}

function WhyHere({ claim, court }: Props) {
  const words = useWords();
  const { t } = words;
  const grounds = court.grounds.map(ground =>
    t(`courts.grounds.${ground}`, {
      airline: claim.airline.name,
      airport: words.airport(airportBehind(claim, ground)),
    }),
  );
  return (
    <Topic icon="map-marker-outline" title={t('court.parts.where')}>
      <Text variant="small">{grounds.join(' ')}</Text>
      {!court.isSure && (
        <Point
          tone="warning"
          text={t(`courts.unsure.${court.venue === ENGLAND ? 'address' : 'rules'}`)}
        />
      )}
      {mayNotHearLosses(claim, court) && <Point tone="warning" text={t('court.lossesElsewhere')} />}
      <LastSafeDay court={court} />
    </Topic>
  );
}

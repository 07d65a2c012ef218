import { useState } from 'react';
import { useAppState, useWords } from '../../store/hooks';
import { canCreateClaim } from '../../store/state';
import { airlineLiable, type DelayLossMatter } from '../../utils/baggage/matters';
import {
  ticketKindMatters,
  ticketKindOf,
  type TicketKind,
} from '../../utils/baggage/questions/ticketKind';
import { minutesLate } from '../../utils/baggage/rules/furtherLoss';
import { furtherLossOn } from '../../utils/baggage/withFurtherLoss';
import { Ceiling } from '../bag/Ceiling';
import { TicketKindField } from '../bag/TicketKindField';
import { Button } from '../components/Button';
import { LegalNotice } from '../components/LegalNotice';
import { Notice } from '../components/Notice';
import { Screen } from '../components/Screen';
import { usePaywall } from '../hooks/usePaywall';
import type { ClaimScreenProps, ScreenProps } from '../navigation/routes';
import { SaveEditScreen } from '../result/SaveEditScreen';
import { FurtherLossCard } from './FurtherLossCard';

/** The terms of a claim for what a delay cost, where no fixed sum is due. */
export function FurtherLossScreen({ navigation, route }: ScreenProps<'FurtherLoss'>) {
  const { facts, flightNumber } = route.params;
  const { t } = useWords();
  const ifAllowed = usePaywall(useAppState(canCreateClaim));
  const [ticketKind, setTicketKind] = useState<TicketKind | null>(null);
  const checked = { flightNumber, matter: furtherLossOn(facts, ticketKind) };

  return (
    <Screen
      title={t('furtherLoss.screenTitle')}
      footer={
        <Button
          label={t('result.create')}
          onPress={() => ifAllowed(() => navigation.navigate('Details', { checked }))}
        />
      }
    >
      <FurtherLoss matter={checked.matter} ticketKind={ticketKind} onTicketKind={setTicketKind} />
    </Screen>
  );
}

export function EditedFurtherLoss({
  claim,
  saved,
  route,
}: ClaimScreenProps<'EditedResult'> & { saved: DelayLossMatter }) {
  const { facts, flightNumber } = route.params;
  const [ticketKind, setTicketKind] = useState(ticketKindOf(saved.facts));
  const matter = minutesLate(facts) === null ? null : furtherLossOn(facts, ticketKind);

  return (
    <SaveEditScreen claim={claim} checked={matter && { flightNumber, matter }}>
      {matter && (
        <FurtherLoss matter={matter} ticketKind={ticketKind} onTicketKind={setTicketKind} />
      )}
    </SaveEditScreen>
  );
}

type Props = {
  matter: DelayLossMatter;
  ticketKind: TicketKind | null;
  onTicketKind(kind: TicketKind): void;
};

function FurtherLoss({ matter, ticketKind, onTicketKind }: Props) {
  const { t } = useWords();
  return (
    <>
      {ticketKindMatters(matter.facts, airlineLiable(matter)) && (
        <TicketKindField value={ticketKind} onChange={onTicketKind} />
      )}
      <Ceiling matter={matter} />
      <FurtherLossCard matter={matter} joinsFixedSum={false} />
      {matter.limits.cover === 'UNCONFIRMED' && (
        <Notice tone="warning" text={t('furtherLoss.unconfirmed')} />
      )}
      <Notice tone="info" text={t('furtherLoss.proof')} />
      <LegalNotice />
    </>
  );
}

import { useToday, useWords } from '../../store/hooks';
import { baggageMatter } from '../../utils/baggage/matters';
import { isTooLate, outlookFor } from '../../utils/baggage/outlook';
import { bagSummaryOf } from '../../utils/check/bagSummary';
import { complaintsSent } from '../../utils/claims/bagClaim';
import { Button } from '../components/Button';
import { LegalNotice } from '../components/LegalNotice';
import { Notice } from '../components/Notice';
import { Screen } from '../components/Screen';
import type { ClaimScreenProps, ScreenProps } from '../navigation/routes';
import { AnswersCard } from '../result/AnswersCard';
import { CreateClaimButton } from '../result/CreateClaimButton';
import { SaveEditScreen } from '../result/SaveEditScreen';
import { BagCards, type BagCardsProps } from './BagCards';
import { OutlookTicket } from './OutlookTicket';

export function BagResultScreen({ navigation, route }: ScreenProps<'BagResult'>) {
  const { facts, flightNumber } = route.params;
  const { t } = useWords();
  const outlook = outlookFor(facts, useToday());
  const matter = baggageMatter(facts);

  return (
    <Screen
      title={t('result.title')}
      footer={
        outlook.kind === 'OUT_OF_TIME' ? (
          <Button label={t('common.done')} onPress={() => navigation.popTo('Home')} />
        ) : (
          <CreateClaimButton
            label={t(outlook.kind === 'NOTICE_MISSED' ? 'bag.askForGoodwill' : 'result.create')}
            checked={{ flightNumber, matter }}
          />
        )
      }
    >
      <BagResult matter={matter} flightNumber={flightNumber} />
    </Screen>
  );
}

export function EditedBagResultScreen({ claim, route }: ClaimScreenProps<'EditedBagResult'>) {
  const { facts, flightNumber } = route.params;
  const matter = baggageMatter(facts);
  return (
    <SaveEditScreen claim={claim} checked={{ flightNumber, matter }}>
      <BagResult
        matter={matter}
        flightNumber={flightNumber}
        complaintsSent={complaintsSent({ ...claim, matter })}
      />
    </SaveEditScreen>
  );
}

function BagResult({ flightNumber, ...props }: BagCardsProps & { flightNumber: string }) {
  const { facts } = props.matter;
  const words = useWords();
  const { t } = words;
  const outlook = outlookFor(facts, useToday(), props.complaintsSent);
  return (
    <>
      <OutlookTicket facts={facts} outlook={outlook} />
      {isTooLate(outlook) ? (
        <Notice tone="info" text={t('bagCheck.tryInsurer')} />
      ) : (
        <BagCards {...props} />
      )}
      <AnswersCard answers={bagSummaryOf(facts, flightNumber, words)} />
      <LegalNotice />
    </>
  );
}

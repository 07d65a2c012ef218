import { useNavigation } from '@react-navigation/native';
import { useWords } from '../../store/hooks';
import type { Claim } from '../../utils/claims/claim';
import { lacksCharges, totalToAskFor, type Plan } from '../../utils/claims/court/plan';
import { procedureOf } from '../../utils/court/procedures';
import { currencyAt } from '../../utils/court/venues';
import { LinkButton } from '../components/Button';
import { Card, Stack } from '../components/Layout';
import { Fact } from '../components/Row';
import { FeeFact, SmallPrint } from './CourtFacts';
import { CourtTicket } from './CourtTicket';
export function SumCard({ claim, plan }: { claim: Claim; plan: Plan }) {
  const { t } = useWords();
  const navigation = useNavigation();
  const { venue } = plan.court;
  return (
    <>
      <CourtTicket claim={claim} label={t('court.money.total')} sums={totalToAskFor(plan)} />
      <Card gap="s">
        {lacksCharges(plan) ? (
          <SmallPrint text={t('court.money.feeLater')} />
        ) : (
          <Breakdown plan={plan} />
        )}
        {plan.foreign.length > 0 && !lacksCharges(plan) && (
          <LinkButton
            icon="pencil-outline"
            label={t('court.charges.title', { currency: currencyAt(venue) })}
            onPress={() => navigation.navigate('Charges', { claimId: claim.id, venue })}
          />
        )}
      </Card>
    </>
  );
}

function Breakdown({ plan: { sums, procedure, interestFrom, quote } }: { plan: Plan }) {
  const words = useWords();
  const { t } = words;
  const date = words.day(interestFrom);
  const interest = quote?.interest;
  const rules = procedure && procedureOf(procedure);
  return (
    <>
      <Fact label={t('court.money.claim')} value={words.sums(sums)} />
      <Stack>
        <Fact
          label={t('court.money.interest')}
          value={interest ? words.money(interest.amount) : t('court.money.missing')}
        />
        <SmallPrint
          text={
            interest
              ? t('court.money.rate', {
                  date,
                  percent: words.number(interest.percent),
                  daily: words.money(interest.daily),
                })
              : t('court.money.statutory', { date })
          }
        />
      </Stack>
      <Stack>
        <FeeFact label={t('court.money.fee')} fee={quote?.fee ?? null} />
        {procedure === 'EUROPEAN' && quote?.fee && <SmallPrint text={t('court.money.usualFee')} />}
        {rules?.feeIsLost && <SmallPrint text={t('court.money.feeIsLost')} />}
      </Stack>
      {rules?.hearingFee && (
        <FeeFact label={t('court.money.hearingFee')} fee={quote?.hearingFee ?? null} />
      )}
    </>
  );
}

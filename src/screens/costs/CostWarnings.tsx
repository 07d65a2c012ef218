import { useWords } from '../../store/hooks';
import { currencyOf, type MontrealMatter } from '../../utils/baggage/matters';
import { hasMontrealForum } from '../../utils/baggage/rules/forum';
import { isSetOffCompulsory, leastAfterSetOff } from '../../utils/baggage/rules/furtherLoss';
import { approximateCap, exceedsCap, lastDayToSue } from '../../utils/baggage/rules/limits';
import type { Claim } from '../../utils/claims/claim';
import { fixedSumOf, type FlightMatter } from '../../utils/flight/flightMatter';
import { present } from '../../utils/present';
import { lossesAmong, totalOf, type Cost } from '../../utils/terms/costs';
import { Notice } from '../components/Notice';

/** Where the law may pay less than the passenger has listed. */
export function CostWarnings({ claim }: { claim: Claim }) {
  const { matter, costs } = claim;
  return matter.kind === 'FLIGHT' ? (
    <SetOff matter={matter} costs={costs} />
  ) : (
    <OverTheCap matter={matter} costs={costs} />
  );
}

function SetOff({ matter, costs }: { matter: FlightMatter; costs: Cost[] }) {
  const words = useWords();
  const { t } = words;
  const losses = totalOf(lossesAmong(costs));
  if (losses.length === 0) return null;

  const fixedSum = fixedSumOf(matter);
  const least = fixedSum && leastAfterSetOff(losses, fixedSum);
  const most = words.sums(losses);
  const sentences = present([
    least && t('furtherLoss.setOff.range', { least: words.money(least), most }),
    fixedSum && !least && t('furtherLoss.setOff.otherCurrency', { most }),
    fixedSum && isSetOffCompulsory(matter.verdict) && t('furtherLoss.setOff.compulsory'),
    t('furtherLoss.ownLimit', { date: words.day(lastDayToSue(matter.facts.flightDate)) }),
    !hasMontrealForum(matter.verdict.regulatorId) && t('furtherLoss.courtOnly'),
  ]);
  return <Notice tone="warning" text={sentences.join(' ')} />;
}

function OverTheCap({ matter, costs }: { matter: MontrealMatter; costs: Cost[] }) {
  const words = useWords();
  const { facts, limits } = matter;
  if (
    limits.cover === 'UNCONFIRMED' ||
    !exceedsCap(totalOf(costs), limits.capSdr, facts.passengers)
  )
    return null;

  const sum = words.money(approximateCap(limits.capSdr, currencyOf(matter)));
  return <Notice tone="warning" text={words.t('bag.cap.exceeded', { sum })} />;
}

import { useToday, useWords } from '../../store/hooks';
import { airlineLiable, type BaggageMatter } from '../../utils/baggage/matters';
import { bagCostKinds } from '../../utils/baggage/montrealTerms';
import { missedOnlyDamage, noticesOf, restsOnAReport } from '../../utils/baggage/rules/notices';
import type { ComplaintSent } from '../../utils/terms/standing';
import { Notice, Point } from '../components/Notice';
import { Fact } from '../components/Row';
import { Topic } from '../components/Topic';
import { Ceiling } from './Ceiling';

export type BagCardsProps = { matter: BaggageMatter; complaintsSent?: ComplaintSent[] };

/** The ceiling, the time limits and what can be claimed, on a result and on its claim. */
export function BagCards({ matter, complaintsSent }: BagCardsProps) {
  const { t } = useWords();
  const first = matter.facts.airline.name;
  const last = airlineLiable(matter).name;
  return (
    <>
      <Ceiling matter={matter} />
      <TimeLimits matter={matter} complaintsSent={complaintsSent} />
      {first !== last && <Notice tone="info" text={t('bag.severalAirlines', { first, last })} />}
      <Topic icon="receipt-text-outline" title={t('bag.claimable')}>
        {bagCostKinds(matter.facts).map(kind => (
          <Point
            key={kind}
            tone={kind === 'BAG_FEE' ? 'info' : 'good'}
            text={t(`bag.kinds.${kind}`)}
          />
        ))}
      </Topic>
    </>
  );
}

function TimeLimits({ matter: { facts, limits }, complaintsSent = [] }: BagCardsProps) {
  const words = useWords();
  const { t } = words;
  const today = useToday();
  if (limits.cover === 'UNCONFIRMED') return null;

  const notices = noticesOf(facts, complaintsSent);

  return (
    <Topic icon="calendar-clock" title={t('bag.dates.title')}>
      {notices.map(({ of, by, givenOn }) => (
        <Fact
          key={of}
          label={t(`bag.dates.${of}`)}
          value={
            givenOn && today > by
              ? t('bag.dates.doneOn', { date: words.day(givenOn) })
              : words.day(by)
          }
        />
      ))}
      <Fact label={t('bag.dates.sue')} value={words.day(limits.sueBy)} />
      {!facts.receivedOn && <Point tone="info" text={t('bag.dates.onceBack')} />}
      {restsOnAReport(facts, complaintsSent, today) && (
        <Point tone="info" text={t('bag.dates.writeAsWell')} />
      )}
      {missedOnlyDamage(notices, today) && (
        <Point tone="warning" text={t('bag.dates.damageMissed')} />
      )}
    </Topic>
  );
}

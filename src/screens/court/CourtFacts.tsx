import { useToday, useWords } from '../../store/hooks';
import type { Fee } from '../../utils/court/fees';
import type { OpenCourt } from '../../utils/court/openCourts';
import { LinkButton } from '../components/Button';
import { Stack } from '../components/Layout';
import { Point } from '../components/Notice';
import { Fact } from '../components/Row';
import { Text } from '../components/Text';
import { useBrowser } from '../forum/useBrowser';
import type { Task } from '../hooks/useTask';
/** A fee never appears without the day on which it was true. */
export function FeeFact({ label, fee }: { label: string; fee: Fee | null }) {
  const words = useWords();
  const { t } = words;
  const amount =
    fee && (fee.amount.minorUnits > 0 ? words.money(fee.amount) : t('court.money.free'));
  return (
    <Stack>
      <Fact label={label} value={amount ?? t('court.money.missing')} />
      <SmallPrint
        text={
          fee
            ? t('court.money.trueOn', { date: words.day(fee.trueOn) })
            : t('court.money.askTheCourt')
        }
      />
    </Stack>
  );
}

export function LastSafeDay({ court }: { court: OpenCourt }) {
  const words = useWords();
  const today = useToday();
  return (
    <>
      <Fact label={words.t('court.lastSafeDay')} value={words.day(court.lastSafeDay)} />
      {court.lastSafeDay < today && <Point tone="warning" text={words.t('court.tooLate')} />}
    </>
  );
}

export function OfficialLink({ url, task }: { url: string | null | undefined; task: Task }) {
  const { t } = useWords();
  const open = useBrowser(task);
  if (!url) return <SmallPrint text={t('court.noLink')} />;
  return (
    <LinkButton icon="open-in-new" label={t('court.officialPage')} onPress={() => open(url)} />
  );
}

export function SmallPrint({ text }: { text: string }) {
  return (
    <Text variant="caption" color="muted">
      {text}
    </Text>
  );
}

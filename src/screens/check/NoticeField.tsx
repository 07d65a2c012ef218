import { useToday, useWords } from '../../store/hooks';
import { earlierOf } from '../../utils/calendar/days';
import type { Answers } from '../../utils/check/answers';
import { noticeTurnsOnTheHour, readNotice } from '../../utils/check/readings';
import { wordingOf } from '../../utils/check/wording';
import { answered } from '../../utils/forms/reading';
import { LinkButton } from '../components/Button';
import { DayField } from '../components/DayField';
import { TextField } from '../components/Input';
import { Stack } from '../components/Layout';
import { SpokenNotice } from '../components/Notice';
import type { StepProps } from './StepFrame';

export function NoticeField({ form }: StepProps) {
  const words = useWords();
  const { t } = words;
  const { notice, flightDate } = form.values;
  const lastDay = earlierOf(answered(flightDate), useToday());
  const wording = wordingOf('notice', form.values, words);
  const days = readNotice(form.values).value;
  const changeNotice = (fields: Partial<Answers['notice']>) =>
    form.change({ notice: { ...notice, ...fields } });

  return (
    <Stack gap="s">
      {notice.byDate ? (
        <DayField
          {...wording}
          value={notice.toldOn}
          opensOn={lastDay}
          latest={lastDay}
          onChange={toldOn => changeNotice({ toldOn })}
        />
      ) : (
        <TextField
          {...wording}
          {...form.field('notice')}
          inputMode="numeric"
          maxLength={6}
          value={notice.days}
          onChangeText={text => changeNotice({ days: text })}
        />
      )}
      {notice.byDate && days !== undefined && (
        <SpokenNotice tone="info" text={t('check.notice.worked', { count: days })} />
      )}
      {days !== undefined && noticeTurnsOnTheHour(form.values, days) && (
        <SpokenNotice tone="warning" text={t('check.notice.hourCounts', { days: days - 1 })} />
      )}
      <LinkButton
        icon={notice.byDate ? 'keyboard-outline' : 'calculator-variant-outline'}
        label={t(notice.byDate ? 'check.gap.typeInstead' : 'check.notice.pickDay')}
        onPress={() => changeNotice({ byDate: !notice.byDate })}
      />
    </Stack>
  );
}

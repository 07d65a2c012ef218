import { useWords } from '../../store/hooks';
import type { Answers } from '../../utils/check/answers';
import { noticeTurnsOnTheHour, readNotice } from '../../utils/check/questions';
import { emptyGap } from '../../utils/check/gap';
import { answered } from '../../utils/forms/reading';
import { LinkButton } from '../components/Button';
import { ChipField } from '../components/Choices';
import { DayField } from '../components/DayField';
import { TextField } from '../components/Input';
import { Stack } from '../components/Layout';
import { SpokenNotice } from '../components/Notice';
import type { StepProps } from './StepFrame';

export function NoticeQuestions({ form }: StepProps) {
  const { t } = useWords();
  const { notice, movedEarlier } = form.values;
  const flightDate = answered(form.values.flightDate);
  const days = readNotice(form.values).value;
  const changeNotice = (fields: Partial<Answers['notice']>) =>
    form.change({ notice: { ...notice, ...fields } });

  /** A flight moved earlier usually lands earlier, and a replacement later. */
  function setMovedEarlier(wasMoved: boolean) {
    if (wasMoved === movedEarlier) return;
    const direction = wasMoved ? 'EARLIER' : 'LATER';
    form.change({
      movedEarlier: wasMoved,
      replacementArrival: emptyGap(direction),
    });
  }

  return (
    <>
      <ChipField
        label={t('check.notice.what')}
        value={movedEarlier}
        options={[
          { value: false, label: t('check.notice.cancelled') },
          { value: true, label: t('check.notice.movedEarlier') },
        ]}
        onChange={setMovedEarlier}
      />
      <Stack gap="s">
        {notice.byDate ? (
          <DayField
            label={t('check.notice.toldOn')}
            hint={t('check.notice.toldOnHint')}
            value={notice.toldOn}
            opensOn={flightDate}
            latest={flightDate}
            onChange={toldOn => changeNotice({ toldOn })}
          />
        ) : (
          <TextField
            {...form.field('notice')}
            label={t('check.notice.days')}
            hint={t('check.notice.daysHint')}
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
    </>
  );
}

import { useWords } from '../../store/hooks';
import { TROUBLES, withTrouble, type Answers } from '../../utils/check/answers';
import { Choices } from '../components/Choices';
import type { IconName } from '../components/Icon';
import { FlightHeading, type StepProps } from './StepFrame';

const ICONS: Record<Answers['trouble'], IconName> = {
  DELAY: 'clock-alert-outline',
  CANCEL: 'airplane-off',
  DENIED: 'account-cancel-outline',
  DIVERTED: 'directions-fork',
  DOWNGRADE: 'seat-recline-normal',
};

export function TroubleStep({ form }: StepProps) {
  const { t } = useWords();
  const troubles = form.values.isAhead ? (['CANCEL'] as const) : TROUBLES;
  return (
    <>
      <FlightHeading title={t('check.trouble.title')} answers={form.values} />
      <Choices
        label={t('check.trouble.title')}
        value={form.values.trouble}
        options={troubles.map(trouble => ({
          value: trouble,
          icon: ICONS[trouble],
          label: t(`check.trouble.${trouble}.label`),
          detail: t(`check.trouble.${trouble}.detail`),
        }))}
        onChange={trouble => form.change(withTrouble(form.values, trouble))}
      />
    </>
  );
}

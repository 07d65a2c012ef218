import { useWords } from '../../store/hooks';
import { TROUBLES, withTrouble, type Answers } from '../../utils/check/answers';
import { Choices } from '../components/Choices';
import type { IconName } from '../components/Icon';
import { FlightHeading, type StepProps } from './StepFrame';

type Choice = Answers['trouble'] | 'BAG';

const ICONS: Record<Choice, IconName> = {
  DELAY: 'clock-alert-outline',
  CANCEL: 'airplane-off',
  DENIED: 'account-cancel-outline',
  DIVERTED: 'directions-fork',
  DOWNGRADE: 'seat-recline-normal',
  BAG: 'bag-suitcase-outline',
};

export function TroubleStep({ form: { values, change }, editing }: StepProps) {
  const { t } = useWords();
  return (
    <>
      <FlightHeading title={t('check.trouble.title')} answers={values} />
      <Choices<Choice>
        label={t('check.trouble.title')}
        value={values.isAboutBag ? 'BAG' : values.trouble}
        options={choicesFor(values, editing).map(choice => ({
          value: choice,
          icon: ICONS[choice],
          label: t(`${textsFor(choice)}.label`),
          detail: t(`${textsFor(choice)}.detail`),
        }))}
        onChange={choice =>
          change(choice === 'BAG' ? { isAboutBag: true } : withTrouble(values, choice))
        }
      />
    </>
  );
}

function textsFor(choice: Choice) {
  return choice === 'BAG' ? 'bagCheck.choice' : (`check.trouble.${choice}` as const);
}

function choicesFor({ isAhead }: Answers, editing: StepProps['editing']): Choice[] {
  if (editing === 'BAGGAGE') return ['BAG'];
  if (isAhead) return ['CANCEL'];
  return editing ? [...TROUBLES] : [...TROUBLES, 'BAG'];
}

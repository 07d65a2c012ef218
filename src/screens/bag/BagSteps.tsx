import { useWords } from '../../store/hooks';
import { tripOf } from '../../utils/check/trip';
import { Passengers } from '../check/Passengers';
import { FlightHeading, type StepProps } from '../check/StepFrame';
import { HarmFields } from './HarmFields';
import { ReportFields } from './ReportFields';

/** The wizard's fourth step, for a bag. */
export function HarmStep({ form }: StepProps) {
  const { t } = useWords();
  return (
    <>
      <FlightHeading title={t('bagCheck.harmTitle')} answers={form.values} />
      <HarmFields form={form} trip={tripOf(form.values)} />
    </>
  );
}

/** And its fifth. */
export function ReportStep({ form }: StepProps) {
  const { t } = useWords();
  return (
    <>
      <FlightHeading title={t('bag.reportTitle')} answers={form.values} />
      <ReportFields form={form} trip={tripOf(form.values)} />
      <Passengers form={form} hint={t('bag.ask.whoCounts')} />
    </>
  );
}

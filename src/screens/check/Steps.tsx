import { Activity, memo, type ComponentType } from 'react';
import type { Answers, Step } from '../../utils/check/answers';
import { present } from '../../utils/present';
import { HarmStep, ReportStep } from '../bag/BagSteps';
import { Stack } from '../components/Layout';
import { Scroller } from '../components/Scroller';
import { fieldsOf, type FormState } from '../hooks/fields';
import type { Form } from '../hooks/useForm';
import { useIsIdleSince } from '../hooks/useIsIdleSince';
import { DetailsStep } from './DetailsStep';
import { FlightStep } from './FlightStep';
import { ReasonStep } from './ReasonStep';
import { RouteStep } from './RouteStep';
import type { StepProps } from './StepFrame';
import { TroubleStep } from './TroubleStep';

const STEP_VIEWS: Record<Step, ComponentType<StepProps>> = {
  route: RouteStep,
  flight: FlightStep,
  trouble: TroubleStep,
  details: DetailsStep,
  reason: ReasonStep,
};

const BAG_STEP_VIEWS = { ...STEP_VIEWS, details: HarmStep, reason: ReportStep };

type Props = StepProps & {
  form: Form<Answers>;
  /** The answers as Next will leave them, once the step in hand is complete. */
  ahead: Answers | undefined;
};

/**
 * Shows the step in hand. Once it is complete, the next is drawn out of sight, so that Next has only
 * to show it. A changed answer throws that one away, with whatever it had made of the old answers.
 */
export function Steps({ form, ahead, question, editing }: Props) {
  const isIdle = useIsIdleSince(ahead ?? null);
  return present([form.values, isIdle && ahead]).map(answers => (
    <Activity key={answers.step} mode={answers.step === form.values.step ? 'visible' : 'hidden'}>
      <StepPage {...form.stateWith(answers)} question={question} editing={editing} />
    </Activity>
  ));
}

type PageProps = FormState<Answers> & Omit<StepProps, 'form'>;

/** Next changes none of these props, so showing a page does not draw it again. */
const StepPage = memo(function StepPage({ question, editing, ...state }: PageProps) {
  const form = fieldsOf(state);
  const { step, isAboutBag } = form.values;
  const StepView = (isAboutBag ? BAG_STEP_VIEWS : STEP_VIEWS)[step];
  return (
    <Scroller>
      <Stack gap="xl">
        <StepView form={form} question={question} editing={editing} />
      </Stack>
    </Scroller>
  );
});

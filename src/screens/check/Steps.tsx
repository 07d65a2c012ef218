import { Activity, type ComponentType } from 'react';
import type { Step } from '../../utils/check/answers';
import { present } from '../../utils/present';
import { HarmStep, ReportStep } from '../bag/BagSteps';
import { Stack } from '../components/Layout';
import { Scroller } from '../components/Scroller';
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

/**
 * Shows the step in hand. Once it is complete, the next is drawn out of sight, so that Next has only
 * to show it. A changed answer throws that one away, with whatever it had made of the old answers.
 */
export function Steps({ next, ...props }: StepProps & { next: Step | undefined }) {
  const { values, firstProblem } = props.form;
  return present([values.step, !firstProblem && next]).map(step => (
    <StepPage key={step} step={step} {...props} />
  ));
}

function StepPage({ step, form, question, editing }: StepProps & { step: Step }) {
  const isInHand = step === form.values.step;
  const isDrawnAhead = useIsIdleSince(isInHand ? null : form.values);
  if (!isInHand && !isDrawnAhead) return null;

  const StepView = (form.values.isAboutBag ? BAG_STEP_VIEWS : STEP_VIEWS)[step];
  return (
    <Activity mode={isInHand ? 'visible' : 'hidden'}>
      <Scroller>
        <Stack gap="xl">
          <StepView form={form} question={question} editing={editing} />
        </Stack>
      </Scroller>
    </Activity>
  );
}

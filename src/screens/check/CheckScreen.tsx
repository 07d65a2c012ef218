import { useState, type ComponentType } from 'react';
import { Keyboard } from 'react-native';
import { useAppState, useWords } from '../../store/hooks';
import { STEPS, type Step } from '../../utils/check/answers';
import { HarmStep, ReportStep } from '../bag/BagSteps';
import { DiscardSheet } from '../components/AskBeforeLeaving';
import { Button, IconButton } from '../components/Button';
import { FooterHint } from '../components/FooterHint';
import { Stack } from '../components/Layout';
import { Screen } from '../components/Screen';
import { Scroller } from '../components/Scroller';
import type { ScreenProps } from '../navigation/routes';
import { useBackGuard } from '../navigation/useBackGuard';
import { PassScreen } from '../passes/PassScreen';
import { DetailsStep } from './DetailsStep';
import { FlightStep } from './FlightStep';
import { ReasonStep } from './ReasonStep';
import { RouteStep } from './RouteStep';
import { Progress, type StepProps } from './StepFrame';
import { TroubleStep } from './TroubleStep';
import { useWizard } from './useWizard';

const STEP_VIEWS: Record<Step, ComponentType<StepProps>> = {
  route: RouteStep,
  flight: FlightStep,
  trouble: TroubleStep,
  details: DetailsStep,
  reason: ReasonStep,
};

const BAG_STEP_VIEWS = { ...STEP_VIEWS, details: HarmStep, reason: ReportStep };

export function CheckScreen({ navigation, route }: ScreenProps<'Check'>) {
  const { claimId, change, readsPasses, opened } = route.params;
  const { t } = useWords();
  const claim = useAppState(state => (claimId ? state.claims.get(claimId) : undefined));
  const { form, index, previous, next, goTo, hasNewAnswers } = useWizard(
    { navigation, route },
    claim,
  );
  const [isAskingToDiscard, setIsAskingToDiscard] = useState(false);
  const { step } = form.values;

  function leave() {
    if (claimId) navigation.popTo('Claim', { claimId });
    else navigation.popTo('Home');
  }

  function close() {
    Keyboard.dismiss();
    if (hasNewAnswers()) setIsAskingToDiscard(true);
    else leave();
  }

  useBackGuard(!readsPasses && (form.isChanged || index > 0), () =>
    previous ? goTo(previous) : close(),
  );

  if (readsPasses) {
    return (
      <PassScreen
        form={form}
        opened={opened}
        onOpenedTaken={() => navigation.setParams({ opened: undefined })}
        onClose={() => navigation.setParams({ readsPasses: false, change: undefined })}
      />
    );
  }

  const StepView = (form.values.isAboutBag ? BAG_STEP_VIEWS : STEP_VIEWS)[step];
  return (
    <Screen
      scrolls={false}
      title={t('check.step', { step: index + 1, steps: STEPS.length })}
      action={<IconButton icon="close" label={t('check.close')} onPress={close} />}
      footer={
        <>
          {form.firstProblem && <FooterHint>{t(`problems.${form.firstProblem}`)}</FooterHint>}
          <Button
            label={t(next ? 'check.next' : 'check.seeResult')}
            disabled={form.firstProblem !== undefined}
            onPress={() => (next ? goTo(next) : form.submit())}
          />
        </>
      }
    >
      <Progress done={index + 1} />
      <Scroller key={`${step} ${change?.question}`}>
        <Stack gap="xl">
          <StepView form={form} question={change?.question} editing={claim?.matter.kind} />
        </Stack>
      </Scroller>
      {isAskingToDiscard && (
        <DiscardSheet onDiscard={leave} onClose={() => setIsAskingToDiscard(false)} />
      )}
    </Screen>
  );
}

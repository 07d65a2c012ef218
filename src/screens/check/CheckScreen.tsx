import { useState, type ComponentType } from 'react';
import { Keyboard } from 'react-native';
import { useAppState, useToday, useWords } from '../../store/hooks';
import { NO_ANSWERS, type Answers } from '../../utils/check/answers';
import { answersForBag, answersToEdit, bagFromAnswers } from '../../utils/check/bagCheck';
import { factsFromAnswers } from '../../utils/check/factsFromAnswers';
import { flightNumberOf } from '../../utils/check/operator';
import { STEPS, stepSchema, type Step } from '../../utils/check/stepSchemas';
import { HarmStep, ReportStep } from '../bag/BagSteps';
import { DiscardSheet } from '../components/AskBeforeLeaving';
import { Button, IconButton } from '../components/Button';
import { Stack } from '../components/Layout';
import { Screen } from '../components/Screen';
import { Scroller } from '../components/Scroller';
import { Text } from '../components/Text';
import { useForm } from '../hooks/useForm';
import type { ScreenProps } from '../navigation/routes';
import { useBackGuard } from '../navigation/useBackGuard';
import { DetailsStep } from './DetailsStep';
import { FlightStep } from './FlightStep';
import { ReasonStep } from './ReasonStep';
import { RouteStep } from './RouteStep';
import { Progress, type StepProps } from './StepFrame';
import { TroubleStep } from './TroubleStep';

const STEP_VIEWS: Record<Step, ComponentType<StepProps>> = {
  route: RouteStep,
  flight: FlightStep,
  trouble: TroubleStep,
  details: DetailsStep,
  reason: ReasonStep,
};

const BAG_STEP_VIEWS = { ...STEP_VIEWS, details: HarmStep, reason: ReportStep };

export function CheckScreen({ navigation, route }: ScreenProps<'Check'>) {
  const { claimId, chosenLaw, bagOn } = route.params;
  const { t, language } = useWords();
  const today = useToday();
  const claim = useAppState(state => (claimId ? state.claims.get(claimId) : undefined));
  const [step, setStep] = useState<Step>(bagOn ? 'details' : 'route');
  const [isAskingToDiscard, setIsAskingToDiscard] = useState(false);

  const index = STEPS.indexOf(step);
  const previous = STEPS[index - 1];
  const next = STEPS[index + 1];

  const freshAnswers = bagOn ? answersForBag(bagOn.facts, bagOn.flightNumber) : NO_ANSWERS;
  const form = useForm({
    initialValues: claim ? answersToEdit(claim, language, today) : freshAnswers,
    schema: stepSchema(step, today, language, claim?.createdOn),
    onSubmit: answers => (next ? setStep(next) : showResult(answers)),
  });

  function showResult(answers: Answers) {
    if (answers.isAboutBag) showBagResult(answers);
    else showFlightResult(answers);
  }

  function showBagResult(answers: Answers) {
    const bag = { facts: bagFromAnswers(answers), flightNumber: flightNumberOf(answers) };
    if (claimId) navigation.navigate('EditedBagResult', { ...bag, claimId });
    else navigation.navigate('BagResult', bag);
  }

  function showFlightResult(answers: Answers) {
    const flight = {
      facts: { ...factsFromAnswers(answers, language), chosenLaw },
      flightNumber: flightNumberOf(answers),
    };
    if (claimId) navigation.navigate('EditedResult', { ...flight, claimId });
    else navigation.navigate('Result', flight);
  }

  function leave() {
    if (claimId) navigation.popTo('Claim', { claimId });
    else navigation.popTo('Home');
  }

  function close() {
    Keyboard.dismiss();
    if (form.isChanged) setIsAskingToDiscard(true);
    else leave();
  }

  useBackGuard(form.isChanged || index > 0, () => (previous ? setStep(previous) : close()));

  const StepView = (form.values.isAboutBag ? BAG_STEP_VIEWS : STEP_VIEWS)[step];
  return (
    <Screen
      scrolls={false}
      title={t('check.step', { step: index + 1, steps: STEPS.length })}
      action={<IconButton icon="close" label={t('check.close')} onPress={close} />}
      footer={
        <>
          {form.firstProblem && (
            <Text aria-live="polite" variant="caption" color="muted" centred>
              {t(`problems.${form.firstProblem}`)}
            </Text>
          )}
          <Button
            label={t(next ? 'check.next' : 'check.seeResult')}
            disabled={form.firstProblem !== undefined}
            onPress={form.submit}
          />
        </>
      }
    >
      <Progress done={index + 1} />
      <Scroller key={step}>
        <Stack gap="xl">
          <StepView form={form} editing={claim?.matter.kind} />
        </Stack>
      </Scroller>
      {isAskingToDiscard && (
        <DiscardSheet onDiscard={leave} onClose={() => setIsAskingToDiscard(false)} />
      )}
    </Screen>
  );
}

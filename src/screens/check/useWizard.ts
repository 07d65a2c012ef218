import type { NavigationAction } from '@react-navigation/native';
import { useEffect, useEffectEvent } from 'react';
import * as v from 'valibot';
import { useActions, useToday, useWords } from '../../store/hooks';
import { NO_ANSWERS, STEPS, type Answers, type Step } from '../../utils/check/answers';
import { answersForBag, answersToEdit } from '../../utils/check/bagCheck';
import { filesOf } from '../../utils/check/passes';
import {
  currentStepSchema,
  firstOpenStep,
  keptAnswersSchema,
  saySomethingElse,
  type Setting,
} from '../../utils/check/progress';
import type { Claim } from '../../utils/claims/claim';
import { useForm } from '../hooks/useForm';
import type { Routes, ScreenProps } from '../navigation/routes';
import { resultFor } from './resultFor';

/** The wizard's form and its way from step to step. It is kept on the phone until the check ends. */
export function useWizard({ navigation, route }: ScreenProps<'Check'>, claim: Claim | undefined) {
  const { claimId, bagOn, change: cameToChange } = route.params;
  const { dropForm } = useActions();
  const setting = useSetting(claim);
  const { language, today } = setting;

  const freshAnswers: Answers = bagOn
    ? { ...answersForBag(bagOn.facts, bagOn.flightNumber), step: 'details' }
    : NO_ANSWERS;
  const initialValues = claim ? answersToEdit(claim, language, today) : freshAnswers;
  const form = useForm<Answers>({
    initialValues,
    schema: currentStepSchema(setting),
    // A bag on a known flight is a new check. The passenger has agreed to drop any other.
    keeping: {
      id: { form: 'CHECK', claimId },
      schema: bagOn ? v.never() : keptAnswersSchema(setting),
      fileNamesIn: ({ passes }) => filesOf(passes).map(file => file.fileName),
    },
    onSubmit: answers => {
      navigation.navigate(...resultFor(answers, claim, setting));
      // Only now, since any other move would drop the preloaded result.
      if (cameToChange) navigation.setParams({ change: undefined });
    },
  });

  const index = STEPS.indexOf(form.values.step);
  // After a change from the result, only the steps that it has reopened are gone through.
  const next = cameToChange ? firstOpenStep(form.values, setting) : STEPS[index + 1];
  const ahead = next && !form.firstProblem ? { ...form.values, step: next } : undefined;
  const result = next || form.firstProblem ? undefined : resultFor(form.values, claim, setting);
  const { change } = form;
  const goTo = (step: Step) => change({ step });

  function goOn() {
    if (!ahead) return form.submit();
    // A keystroke that came with the tap has not been checked, so the step stays.
    form.update(latest => (latest === form.values ? ahead : latest));
  }

  const openChange = useEffectEvent(() => cameToChange && goTo(cameToChange.step));
  useEffect(() => {
    openChange();
  }, [cameToChange]);

  // Whichever screen ends the check, it does so by going back to Home or to the claim.
  // An edit that is only swept away, on another check's way Home, stays to be finished.
  useEffect(
    () =>
      navigation.addListener('beforeRemove', ({ data: { action } }) => {
        if (goesBackTo(claimId ? 'Claim' : 'Home', action)) dropForm({ form: 'CHECK', claimId });
      }),
    [navigation, dropForm, claimId],
  );

  return {
    form,
    index,
    previous: STEPS[index - 1],
    next,
    ahead,
    result,
    goOn,
    goTo,
    hasNewAnswers: () => saySomethingElse(form.values, initialValues),
  };
}

/** A hook, so that the React Compiler keeps the schemas that are made from it. */
function useSetting(claim: Claim | undefined): Setting {
  const { language } = useWords();
  return { today: useToday(), language, claimedOn: claim?.createdOn };
}

function goesBackTo(screen: keyof Routes, { type, payload = {} }: NavigationAction): boolean {
  return type === 'POP_TO' && 'name' in payload && payload.name === screen;
}

import { useState } from 'react';
import { Keyboard } from 'react-native';
import { useAppState, useWords } from '../../store/hooks';
import { STEPS } from '../../utils/check/answers';
import { DiscardSheet } from '../components/AskBeforeLeaving';
import { Button, IconButton } from '../components/Button';
import { FooterHint } from '../components/FooterHint';
import { Screen } from '../components/Screen';
import { Preload } from '../navigation/Preload';
import type { ScreenProps } from '../navigation/routes';
import { useBackGuard } from '../navigation/useBackGuard';
import { PassScreen } from '../passes/PassScreen';
import { Progress } from './StepFrame';
import { Steps } from './Steps';
import { useWizard } from './useWizard';

export function CheckScreen({ navigation, route }: ScreenProps<'Check'>) {
  const { claimId, change, readsPasses, opened } = route.params;
  const { t } = useWords();
  const claim = useAppState(state => (claimId ? state.claims.get(claimId) : undefined));
  const { form, index, previous, next, ahead, result, goOn, goTo, hasNewAnswers } = useWizard(
    { navigation, route },
    claim,
  );
  const [isAskingToDiscard, setIsAskingToDiscard] = useState(false);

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
            onPress={goOn}
          />
        </>
      }
    >
      <Progress done={index + 1} />
      <Steps
        key={change?.question}
        form={form}
        ahead={ahead}
        question={change?.question}
        editing={claim?.matter.kind}
      />
      {result && <Preload destination={result} />}
      {isAskingToDiscard && (
        <DiscardSheet onDiscard={leave} onClose={() => setIsAskingToDiscard(false)} />
      )}
    </Screen>
  );
}

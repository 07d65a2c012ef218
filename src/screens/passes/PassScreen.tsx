import { useEffect, useEffectEvent, useState } from 'react';
import { Keyboard } from 'react-native';
import type { Opened } from '../../api/openIn';
import { useActions, useToday, useWords } from '../../store/hooks';
import type { PassSource } from '../../store/passActions';
import type { Answers, Step } from '../../utils/check/answers';
import { replacesAJourney, withFlights } from '../../utils/check/answersFromPasses';
import { withPass } from '../../utils/check/passes';
import { stepAfterPasses } from '../../utils/check/progress';
import { LARGEST_ATTACHMENT_MEGABYTES } from '../../utils/claims/attachments';
import { ReplaceCheckSheet } from '../check/ReplaceCheckSheet';
import type { Form } from '../hooks/useForm';
import { useTask } from '../hooks/useTask';
import { useBackGuard } from '../navigation/useBackGuard';
import { ChooseSource } from './ChooseSource';
import { ConfirmFlights } from './ConfirmFlights';

type Props = {
  form: Form<Answers>;
  /** What another app has just handed over. */
  opened?: Opened;
  onOpenedTaken(): void;
  onClose(): void;
};

/** Stands in the wizard's place while passes are read. They are kept among its answers. */
export function PassScreen({ form, opened, onOpenedTaken, onClose }: Props) {
  const { t, language } = useWords();
  const today = useToday();
  const { readPass } = useActions();
  const task = useTask();
  const [isAddingAnother, setIsAddingAnother] = useState(false);
  const [unconfirmed, setUnconfirmed] = useState<Answers | null>(null);
  const { passes } = form.values;

  const read = (source: PassSource) =>
    task.run(async () => {
      Keyboard.dismiss();
      const reading = await readPass(source);
      if (!reading) return;
      if (reading.problem) {
        const megabytes = LARGEST_ATTACHMENT_MEGABYTES;
        const { problem } = reading;
        const text =
          problem === 'NOT_ALLOWED' || problem === 'NO_CAMERA'
            ? t(`attachments.problems.${problem}`)
            : t(`passes.problems.${problem}`, { megabytes });
        return { tone: 'warning', text };
      }
      form.change({ passes: withPass(passes, reading.value) });
      setIsAddingAnother(false);
    }, t('passes.failed'));

  function finishWith(answers: Answers) {
    form.change(answers);
    onClose();
  }

  function goOn(filledIn: Answers, step?: Step) {
    const answers = { ...filledIn, step: step ?? stepAfterPasses(filledIn, { today, language }) };
    if (replacesAJourney(form.values, answers)) setUnconfirmed(answers);
    else finishWith(answers);
  }

  const take = useEffectEvent((shared: Opened) => {
    onOpenedTaken();
    read(shared);
  });
  useEffect(() => {
    if (opened && !task.busy) take(opened);
  }, [opened, task.busy]);

  useBackGuard(true, () => (isAddingAnother ? setIsAddingAnother(false) : onClose()));

  if (passes.length === 0 || isAddingAnother) {
    return (
      <ChooseSource task={task} onRead={read} onType={isAddingAnother ? undefined : onClose} />
    );
  }
  return (
    <>
      <ConfirmFlights
        key={passes.length}
        passes={passes}
        task={task}
        onAdd={() => setIsAddingAnother(true)}
        onStartAgain={() => form.change({ passes: [] })}
        onConfirm={(flights, troubled) => goOn(withFlights(form.values, flights, troubled))}
        onCorrect={(flights, troubled) =>
          goOn(withFlights(form.values, flights, troubled), 'route')
        }
      />
      {unconfirmed && (
        <ReplaceCheckSheet onReplace={() => finishWith(unconfirmed)} onKeep={onClose} />
      )}
    </>
  );
}

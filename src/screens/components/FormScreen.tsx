import { useState, type ReactNode } from 'react';
import { Keyboard } from 'react-native';
import { useWords } from '../../store/hooks';
import type { Form } from '../hooks/useForm';
import type { Task } from '../hooks/useTask';
import { useBackGuard } from '../navigation/useBackGuard';
import { Button } from './Button';
import { Stack } from './Layout';
import type { Message } from './Notice';
import { Screen } from './Screen';
import { QuestionSheet } from './Sheet';

type Props<Values extends object> = {
  title: string;
  submitLabel: string;
  form: Form<Values>;
  task: Task;
  action?: ReactNode;
  children: ReactNode;
};

/** A form with one button. It asks before anything typed is thrown away. */
export function FormScreen<Values extends object>(props: Props<Values>) {
  const { title, submitLabel, form, task, action, children } = props;
  const { t } = useWords();

  function submit() {
    // It would hide the fields that need mending.
    Keyboard.dismiss();
    form.submit();
  }

  const needsMending: Message | null =
    form.wasTurnedDown && form.firstProblem
      ? { tone: 'danger', text: t('common.checkForm') }
      : null;

  return (
    <Screen
      title={title}
      action={action}
      message={needsMending ?? task.message}
      footer={<Button label={submitLabel} busy={task.busy} onPress={submit} />}
    >
      <Stack gap="xl">{children}</Stack>
      <AskBeforeLeaving when={form.isChanged} />
    </Screen>
  );
}

/** Which file's `discard` texts put the question. */
type Wording = { wording?: 'common' | 'airlinePage' };

export function AskBeforeLeaving({ when, wording }: Wording & { when: boolean }) {
  const [question, setQuestion] = useState<{ leave(): void } | null>(null);
  useBackGuard(when, leave => setQuestion({ leave }));
  return (
    question && (
      <DiscardSheet
        wording={wording}
        onDiscard={question.leave}
        onClose={() => setQuestion(null)}
      />
    )
  );
}

type DiscardProps = Wording & { onDiscard(): void; onClose(): void };

export function DiscardSheet({ wording = 'common', onDiscard, onClose }: DiscardProps) {
  const { t } = useWords();
  return (
    <QuestionSheet
      destructive
      title={t(`${wording}.discard.title`)}
      body={t(`${wording}.discard.body`)}
      confirmLabel={t('common.discard.confirm')}
      cancelLabel={t('common.discard.cancel')}
      onConfirm={() => {
        onClose();
        onDiscard();
      }}
      onCancel={onClose}
    />
  );
}

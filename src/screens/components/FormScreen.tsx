import type { ReactNode } from 'react';
import { Keyboard } from 'react-native';
import { useWords } from '../../store/hooks';
import type { Form } from '../hooks/useForm';
import type { Task } from '../hooks/useTask';
import { AskBeforeLeaving } from './AskBeforeLeaving';
import { Button } from './Button';
import { Stack } from './Layout';
import type { Message } from './Notice';
import { Screen } from './Screen';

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
      <AskBeforeLeaving when={form.isChanged} onLeave={form.discard} />
    </Screen>
  );
}

import { useState, type ReactNode } from 'react';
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
  const [question, setQuestion] = useState<{ leave(): void } | null>(null);
  useBackGuard(form.isChanged, leave => setQuestion({ leave }));

  const needsMending: Message | null =
    form.wasTurnedDown && form.firstProblem
      ? { tone: 'danger', text: t('common.checkForm') }
      : null;

  return (
    <Screen
      title={title}
      action={action}
      message={needsMending ?? task.message}
      footer={<Button label={submitLabel} busy={task.busy} onPress={form.submit} />}
    >
      <Stack gap="xl">{children}</Stack>
      {question && <DiscardSheet onDiscard={question.leave} onClose={() => setQuestion(null)} />}
    </Screen>
  );
}

export function DiscardSheet({ onDiscard, onClose }: { onDiscard(): void; onClose(): void }) {
  const { t } = useWords();
  return (
    <QuestionSheet
      destructive
      title={t('common.discard.title')}
      body={t('common.discard.body')}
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

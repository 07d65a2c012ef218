import { useServices, useWords } from '../../store/hooks';
import type { Task } from './useTask';

/** Returns a way to put a text on the clipboard and say so. */
export function useCopy(task: Task) {
  const { t } = useWords();
  const { clipboard } = useServices();
  return (text: string, confirmation: string = t('sending.copied')) =>
    task.run(async () => {
      clipboard.copy(text);
      return { tone: 'good', text: confirmation };
    });
}

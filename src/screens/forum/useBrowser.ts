import { useServices } from '../../store/hooks';
import type { Task } from '../hooks/useTask';

export function useBrowser(task: Task) {
  const { links } = useServices();
  return (url: string) => task.runOnline(() => links.openInBrowser(url));
}

import { Row } from '../components/Row';
import type { Task } from '../hooks/useTask';
import { useBrowser } from './useBrowser';

type Props = { label: string; detail?: string; url: string; task: Task };

export function WebRow({ url, task, ...labels }: Props) {
  const open = useBrowser(task);
  return <Row {...labels} icon="web" trailingIcon="open-in-new" onPress={() => open(url)} />;
}

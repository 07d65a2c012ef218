import type { IconName } from '../components/Icon';
import { Point } from '../components/Notice';
import { Topic } from '../components/Topic';

type Props = { icon: IconName; title: string; advice: string[] };

/** Shows nothing where there is nothing to say. */
export function AdviceCard({ advice, ...topic }: Props) {
  if (advice.length === 0) return null;
  return (
    <Topic {...topic}>
      {advice.map(text => (
        <Point key={text} tone="info" text={text} />
      ))}
    </Topic>
  );
}

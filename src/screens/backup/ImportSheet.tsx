import { useWords } from '../../store/hooks';
import type { ImportPlan } from '../../utils/backup/importPlan';
import { Point } from '../components/Notice';
import { QuestionSheet } from '../components/Sheet';
import { Text } from '../components/Text';
import type { Tone } from '../theme/colors';

const GROUPS: { group: keyof ImportPlan; tone: Tone }[] = [
  { group: 'added', tone: 'good' },
  { group: 'updated', tone: 'good' },
  { group: 'upToDate', tone: 'muted' },
  { group: 'diverged', tone: 'warning' },
];

const MOST_NAMED = 5;

type Props = { plan: ImportPlan; onConfirm(): void; onCancel(): void };

export function ImportSheet({ plan, onConfirm, onCancel }: Props) {
  const words = useWords();
  const { t } = words;
  return (
    <QuestionSheet
      title={t('backup.plan.title')}
      confirmLabel={t('backup.plan.confirm')}
      onConfirm={onConfirm}
      onCancel={onCancel}
    >
      {GROUPS.filter(({ group }) => plan[group].length > 0).map(({ group, tone }) => (
        <Point
          key={group}
          tone={tone}
          text={t(`backup.plan.${group}`, { count: plan[group].length })}
        >
          {plan[group].length <= MOST_NAMED &&
            plan[group].map(claim => (
              <Text key={claim.id} variant="caption" color="muted">
                {`${words.route(claim.places)} · ${words.day(claim.facts.flightDate)}`}
              </Text>
            ))}
        </Point>
      ))}
    </QuestionSheet>
  );
}

import { useState } from 'react';
import { useActions, useAppState, useToday, useWords } from '../../store/hooks';
import type { Backup } from '../../utils/backup/backupFile';
import type { ImportChoices, ImportPlan } from '../../utils/backup/importPlan';
import { dayOf } from '../../utils/calendar/days';
import type { Claim } from '../../utils/claims/claim';
import { describeEvent, describeSum } from '../../utils/claims/describe';
import { timelineOf } from '../../utils/claims/timeline';
import { Words } from '../../utils/i18n/words';
import { present } from '../../utils/present';
import { Button } from '../components/Button';
import { ChoiceCard, ChoiceField, type Option } from '../components/Choices';
import { Point } from '../components/Notice';
import { Sheet } from '../components/Sheet';
import { Heading, Text } from '../components/Text';
import type { Tone } from '../theme/colors';

const GROUPS: { group: keyof ImportPlan; tone: Tone }[] = [
  { group: 'added', tone: 'good' },
  { group: 'updated', tone: 'good' },
  { group: 'upToDate', tone: 'muted' },
];

const MOST_NAMED = 5;

type Props = { backup: Backup; onConfirm(choices: ImportChoices): void; onCancel(): void };

export function ImportSheet({ backup, onConfirm, onCancel }: Props) {
  const words = useWords();
  const { t } = words;
  const { previewImport } = useActions();
  const [{ plan, hasOtherSettings, hasOwnSettings }] = useState(() => previewImport(backup));
  const [keep, setKeep] = useState<ImportChoices['keep']>({});
  const [takeSettings, setTakeSettings] = useState(hasOtherSettings && !hasOwnSettings);

  return (
    <Sheet onClose={onCancel}>
      <Heading variant="heading">{t('backup.plan.title')}</Heading>
      {GROUPS.filter(({ group }) => plan[group].length > 0).map(({ group, tone }) => (
        <Point
          key={group}
          tone={tone}
          text={t(`backup.plan.${group}`, { count: plan[group].length })}
        >
          {plan[group].length <= MOST_NAMED &&
            plan[group].map(claim => (
              <Text key={claim.id} variant="caption" color="muted">
                {nameOf(words, claim)}
              </Text>
            ))}
        </Point>
      ))}
      {plan.diverged.length > 0 && (
        <Point tone="warning" text={t('backup.plan.diverged', { count: plan.diverged.length })} />
      )}
      {plan.diverged.map(claim => (
        <ConflictField
          key={claim.id}
          incoming={claim}
          value={keep[claim.id] ?? null}
          onChange={side => setKeep({ ...keep, [claim.id]: side })}
        />
      ))}
      {hasOtherSettings && (
        <ChoiceCard
          role="checkbox"
          label={t('backup.plan.settings')}
          checked={takeSettings}
          onPress={() => setTakeSettings(!takeSettings)}
        />
      )}
      <Button
        label={t('backup.plan.confirm')}
        disabled={plan.diverged.some(({ id }) => !keep[id])}
        onPress={() => onConfirm({ keep, takeSettings })}
      />
      <Button label={t('common.cancel')} look="secondary" onPress={onCancel} />
    </Sheet>
  );
}

type Side = 'PHONE' | 'BACKUP';
type ConflictProps = { incoming: Claim; value: Side | null; onChange(side: Side): void };

function ConflictField({ incoming, ...choice }: ConflictProps) {
  const words = useWords();
  const today = useToday();
  const local = useAppState(state => state.claims.get(incoming.id));

  function optionFor(value: Side, claim: Claim): Option<Side> {
    const latest = timelineOf(claim, today).at(-1);
    const detail = present([
      describeSum(words, claim),
      latest && describeEvent(words, claim, latest),
      words.t('backup.plan.changedOn', { date: words.day(dayOf(new Date(claim.updatedAt))) }),
    ]);
    return { value, label: words.t(`backup.plan.keep.${value}`), detail: detail.join(' · ') };
  }

  const options = present([local && optionFor('PHONE', local), optionFor('BACKUP', incoming)]);
  return <ChoiceField {...choice} label={nameOf(words, incoming)} options={options} />;
}

function nameOf(words: Words, { journey }: Claim): string {
  return `${words.route(journey)} · ${words.day(journey.flightDate)}`;
}

import { useActions, useAppState, useServices, useWords } from '../../store/hooks';
import { LANGUAGE_OPTIONS } from '../../utils/i18n/languages';
import { REGIMES } from '../../utils/law/regime';
import { REMINDER_INTERVALS, type Settings } from '../../utils/settings/settings';
import { ChoiceRow } from '../components/ChoiceRow';
import { Row, RowGroup } from '../components/Row';
import type { Task } from '../hooks/useTask';

export function Preferences({ task }: { task: Task }) {
  const { t } = useWords();
  const { device } = useServices();
  const { changeSettings, askToRemind } = useActions();
  const settings = useAppState(state => state.settings);
  const permission = useAppState(state => state.permission);
  const change = (fields: Partial<Settings>) => task.save(() => changeSettings(fields));

  return (
    <>
      <RowGroup>
        <ChoiceRow
          icon="timer-sand"
          label={t('settings.interval')}
          hint={t('settings.intervalHint')}
          value={settings.intervalDays}
          options={REMINDER_INTERVALS.map(days => ({
            value: days,
            label: t('settings.days', { days }),
          }))}
          onChange={intervalDays => change({ intervalDays })}
        />
        <Row
          icon="bell-outline"
          label={t('settings.notifications')}
          value={t(`settings.permission.${permission}`)}
          onPress={() =>
            task.run(() => (permission === 'NOT_ASKED' ? askToRemind() : device.openSettings()))
          }
        />
        <ChoiceRow
          icon="scale-balance"
          label={t('settings.law')}
          hint={t('settings.lawHint')}
          value={settings.preferredLaw}
          options={[
            { value: null, label: t('settings.byRoute') },
            ...REGIMES.map(value => ({ value, label: t(`law.regimes.${value}`) })),
          ]}
          onChange={preferredLaw => change({ preferredLaw })}
        />
      </RowGroup>
      <RowGroup>
        <ChoiceRow
          icon="translate"
          label={t('settings.language')}
          value={settings.language}
          options={[{ value: null, label: t('settings.likePhone') }, ...LANGUAGE_OPTIONS]}
          onChange={language => change({ language })}
        />
        <ChoiceRow
          icon="file-document-outline"
          label={t('sending.language')}
          hint={t('settings.letterLanguageHint')}
          value={settings.letterLanguage}
          options={[{ value: null, label: t('settings.likeApp') }, ...LANGUAGE_OPTIONS]}
          onChange={letterLanguage => change({ letterLanguage })}
        />
      </RowGroup>
    </>
  );
}

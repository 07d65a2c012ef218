import { useNavigation } from '@react-navigation/native';
import { useState } from 'react';
import { useActions, useToday, useWords } from '../../store/hooks';
import type { CalendarDay } from '../../utils/calendar/days';
import type { Claim } from '../../utils/claims/claim';
import { dayForNewStep } from '../../utils/claims/steps';
import { DaySheet } from '../components/DaySheet';
import { Row } from '../components/Row';
import { doubtAboutReferral } from '../hooks/doubtAboutReferral';
import type { StackNavigation } from '../navigation/routes';

export function MarkReferred({ claim }: { claim: Claim }) {
  const words = useWords();
  const { t } = words;
  const today = useToday();
  const navigation = useNavigation<StackNavigation>();
  const { recordStep } = useActions();
  const [day, setDay] = useState<CalendarDay | null>(null);

  async function save(on: CalendarDay) {
    await recordStep(claim.id, { type: 'REFERRED' }, on);
    navigation.popTo('Claim', { claimId: claim.id });
  }

  return (
    <>
      <Row
        icon="check-circle-outline"
        label={t('forum.markReferred')}
        detail={t('forum.markReferredDetail')}
        onPress={() => setDay(dayForNewStep(claim, today))}
      />
      {day && (
        <DaySheet
          claim={claim}
          title={t('sending.sentDay.title')}
          label={t('sending.sentDay.label')}
          day={day}
          doubt={doubtAboutReferral(words, claim, day)}
          onChange={setDay}
          onSave={() => save(day)}
          onClose={() => setDay(null)}
        />
      )}
    </>
  );
}

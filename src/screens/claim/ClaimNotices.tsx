import { useNavigation } from '@react-navigation/native';
import { useAppState, useToday, useWords } from '../../store/hooks';
import { remindersOn } from '../../store/state';
import type { Claim } from '../../utils/claims/claim';
import { needsFrenchRules } from '../../utils/claims/court/attempts';
import { nextDayToAct, pressingDeadlines } from '../../utils/claims/deadlines';
import { explainDeadline } from '../../utils/claims/describe';
import { BackupOffer } from '../backup/BackupOffer';
import { LinkButton } from '../components/Button';
import { Notice } from '../components/Notice';
import { NotificationsOffNotice } from '../components/NotificationsOffNotice';
import { RemindersUnsetNotice } from '../components/RemindersUnsetNotice';
import { FrenchRulesNotice, TellTheCourtNotice } from '../court/CourtNotices';

type Props = { claim: Claim };

export function ClaimNotices({ claim }: Props) {
  const words = useWords();
  const today = useToday();
  const isAboutFrance = needsFrenchRules(claim, today);
  const deadlines = pressingDeadlines(claim, today).filter(
    ({ kind }) => !(isAboutFrance && kind === 'FORUM'),
  );
  return (
    <>
      {isAboutFrance && <FrenchRulesNotice claim={claim} />}
      {deadlines.map(deadline => (
        <Notice key={deadline.kind} tone="warning" text={explainDeadline(words, deadline, today)} />
      ))}
      <TellTheCourtNotice claim={claim} />
      <ReminderNotice claim={claim} />
      <BackupOffer claimId={claim.id} />
    </>
  );
}

function ReminderNotice({ claim }: Props) {
  const words = useWords();
  const { t } = words;
  const navigation = useNavigation();
  const today = useToday();
  const reminders = useAppState(state => remindersOn(state, claim));
  const day = nextDayToAct(claim, today);
  if (!day) return null;

  const date = words.nearDay(day, today);
  switch (reminders) {
    case 'ON':
    case 'UNSET':
      return <RemindersUnsetNotice />;
    case 'LOCKED':
      return (
        <Notice tone="info" text={t('claim.remindersLocked', { date })}>
          <LinkButton
            label={t('claim.turnOnReminders')}
            onPress={() => navigation.navigate('Paywall')}
          />
        </Notice>
      );
    case 'OFF':
      return <NotificationsOffNotice text={t('claim.notificationsOff', { date })} />;
  }
}

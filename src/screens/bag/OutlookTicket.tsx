import { useToday, useWords } from '../../store/hooks';
import type { Outlook } from '../../utils/baggage/outlook';
import type { BaggageFacts } from '../../utils/baggage/rules/facts';
import type { CalendarDay } from '../../utils/calendar/days';
import { placesOf } from '../../utils/directory/places';
import { Words } from '../../utils/i18n/words';
import { present } from '../../utils/present';
import { Stack } from '../components/Layout';
import { Sum } from '../components/Sum';
import { Heading, Text } from '../components/Text';
import { Ticket } from '../components/Ticket';
import { useAnnouncement } from '../hooks/useAnnouncement';

export function OutlookTicket({ facts, outlook }: { facts: BaggageFacts; outlook: Outlook }) {
  const words = useWords();
  const { t } = words;
  const when = dayToAct(outlook, words, useToday());
  const lead = t(`bag.outlook.${outlook.kind}.lead`);
  const body = t(`bag.outlook.${outlook.kind}.body`, {
    date: 'day' in outlook ? words.day(outlook.day) : undefined,
  });
  useAnnouncement(present([lead, when, body]).join('. '));

  return (
    <Ticket look="hero" places={placesOf(facts)}>
      <Stack gap="xs">
        {when ? (
          <Stack>
            <Text color="onHeroMuted">{lead}</Text>
            <Sum prospect="STRONG">{when}</Sum>
          </Stack>
        ) : (
          <Heading variant="code" color="onHero">
            {lead}
          </Heading>
        )}
        <Text color="onHero">{body}</Text>
      </Stack>
    </Ticket>
  );
}

function dayToAct(outlook: Outlook, words: Words, today: CalendarDay): string | null {
  switch (outlook.kind) {
    case 'WRITE_BY':
    case 'CLAIM_BY':
      return words.nearDay(outlook.day, today);
    case 'MISSING':
    case 'LOST':
    case 'UNCONFIRMED':
      return words.t('common.today');
    case 'NOTICE_MISSED':
    case 'OUT_OF_TIME':
      return null;
  }
}

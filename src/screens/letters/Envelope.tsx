import { useWords } from '../../store/hooks';
import type { Claim } from '../../utils/claims/claim';
import { namesAReplyDay, type Version } from '../../utils/claims/letterKinds';
import { prospectOf } from '../../utils/claims/prospect';
import type { WayToSend } from '../../utils/letters/wayToSend';
import { Icon, type IconName } from '../components/Icon';
import { Inline, Stack } from '../components/Layout';
import { Slip, TICKET_INKS } from '../components/Slip';
import { Sum, SUM_LOOKS } from '../components/Sum';
import { Heading, Text } from '../components/Text';

const WAY_ICONS: Record<WayToSend['kind'], IconName> = {
  FORM: 'form-select',
  CONTACT_PAGE: 'web',
  HELP_PAGE: 'web',
  EMAIL: 'email-outline',
  POST: 'printer-outline',
  SEARCH: 'magnify',
  SIGN: 'draw',
  FORUM: 'scale-balance',
};

type Props = { claim: Claim; version: Version; way: WayToSend };

/** What a letter asks for, by when, and how best to get it there. */
export function Envelope({ claim, version, way }: Props) {
  const words = useWords();
  const { t } = words;
  const { kind, asksFor, replyBy } = version;
  const prospect = prospectOf(claim);
  const look = SUM_LOOKS[prospect].ticket;
  const ink = TICKET_INKS[look];
  const names = { airline: claim.airline.name, email: claim.contact.email };

  const request =
    asksFor.length > 0 ? (
      <>
        <Text variant="small" color={ink.muted}>
          {t('sending.asksFor', names)}
        </Text>
        <Sum prospect={prospect}>{words.sums(asksFor)}</Sum>
      </>
    ) : (
      <Text variant="heading" color={ink.main}>
        {t(`letters.kinds.${kind}.purpose`)}
      </Text>
    );
  const replyDay = namesAReplyDay(kind) && (
    <Text color={ink.main}>{t('sending.replyBy', { date: words.day(replyBy) })}</Text>
  );

  return (
    <Slip
      look={look}
      top={
        <Stack>
          {request}
          {replyDay}
        </Stack>
      }
    >
      <Inline top>
        <Icon name={WAY_ICONS[way.kind]} color={ink.lit} size={22} />
        <Stack fill>
          <Heading color={ink.main}>{t(`sending.ways.${way.kind}.title`)}</Heading>
          <Text variant="small" color={ink.muted}>
            {way.kind === 'SEARCH' && claim.matter.kind !== 'FLIGHT'
              ? t('bag.findPage')
              : t(`sending.ways.${way.kind}.body`, names)}
          </Text>
        </Stack>
      </Inline>
    </Slip>
  );
}

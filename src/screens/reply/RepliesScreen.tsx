import { useWords } from '../../store/hooks';
import type { ReplyKind } from '../../utils/claims/events';
import { wasReferred } from '../../utils/claims/moves';
import type { IconName } from '../components/Icon';
import { Row, RowGroup } from '../components/Row';
import { Screen } from '../components/Screen';
import { Heading } from '../components/Text';
import type { ClaimScreenProps } from '../navigation/routes';

const KINDS: { kind: ReplyKind; icon: IconName }[] = [
  { kind: 'PAYMENT', icon: 'cash-check' },
  { kind: 'AGREED', icon: 'handshake-outline' },
  { kind: 'OFFERED', icon: 'ticket-percent-outline' },
  { kind: 'REFUSED', icon: 'close-circle-outline' },
  { kind: 'DOCUMENTS_ASKED', icon: 'file-question-outline' },
  { kind: 'ON_HOLD', icon: 'pause-circle-outline' },
  { kind: 'DECIDED', icon: 'gavel' },
];

export function RepliesScreen({ claim, navigation }: ClaimScreenProps<'Replies'>) {
  const { t } = useWords();
  const claimId = claim.id;
  const kinds = KINDS.filter(({ kind }) => kind !== 'DECIDED' || wasReferred(claim));
  return (
    <Screen title={t('reply.title')}>
      <Heading variant="title">{t('reply.question')}</Heading>
      <RowGroup>
        {kinds.map(({ kind, icon }) => (
          <Row
            key={kind}
            icon={icon}
            label={t(`reply.kinds.${kind}.label`)}
            detail={t(`reply.kinds.${kind}.detail`)}
            onPress={() => navigation.navigate('Reply', { claimId, kind })}
          />
        ))}
        <Row
          icon="pound"
          label={t('reply.caseNumber')}
          detail={t('details.caseNumberHint')}
          onPress={() => navigation.navigate('EditDetails', { claimId })}
        />
      </RowGroup>
    </Screen>
  );
}

import { useNavigation } from '@react-navigation/native';
import { useServices, useWords } from '../../store/hooks';
import type { Claim } from '../../utils/claims/claim';
import type { Version } from '../../utils/claims/letterKinds';
import type { WayToSend } from '../../utils/letters/wayToSend';
import { Button } from '../components/Button';
import type { Sending } from '../hooks/useSending';

type Props = { claim: Claim; version: Version; way: WayToSend; sending: Sending; busy: boolean };

/** Takes the letter the best way, as far as the app can. */
export function SendButton({ claim, version, way, sending, busy }: Props) {
  const { t } = useWords();
  const navigation = useNavigation();
  const { links } = useServices();

  function send() {
    switch (way.kind) {
      case 'FORM':
      case 'CONTACT_PAGE':
      case 'HELP_PAGE':
        return sending.copyAndOpen(version, () =>
          navigation.navigate('AirlinePage', { claimId: claim.id, kind: version.kind }),
        );
      case 'FORUM':
        return sending.copyAndOpen(version, () => links.openInBrowser(way.url));
      case 'EMAIL':
        return sending.email(version);
      case 'POST':
      case 'SIGN':
        return sending.sharePdf(version);
      case 'SEARCH':
        return sending.copy(version);
    }
  }

  return (
    <Button look="accent" label={t(`sending.ways.${way.kind}.action`)} busy={busy} onPress={send} />
  );
}

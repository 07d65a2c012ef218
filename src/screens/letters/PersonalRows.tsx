import { useNavigation } from '@react-navigation/native';
import { useWords } from '../../store/hooks';
import type { Claim } from '../../utils/claims/claim';
import type { LetterKind } from '../../utils/claims/letterKinds';
import { ownWordsIn } from '../../utils/claims/ownWords';
import { asksTheAirlineToPay } from '../../utils/letters/sumAskedFor';
import { Row } from '../components/Row';

type Props = { claim: Claim; kind: LetterKind; onEdit(): void };

/** What only the passenger can add to a letter. */
export function PersonalRows({ claim, kind, onEdit }: Props) {
  const { t } = useWords();
  const navigation = useNavigation();

  function edit(screen: 'OwnWords' | 'Account') {
    onEdit();
    navigation.navigate(screen, { claimId: claim.id, kind });
  }

  return (
    <>
      <Row
        icon="pencil-outline"
        label={t(ownWordsIn(claim, kind) ? 'own.words.change' : 'own.words.add')}
        onPress={() => edit('OwnWords')}
      />
      {!claim.details.account && asksTheAirlineToPay(claim, kind) && (
        <Row
          icon="bank-outline"
          label={t('own.account.add')}
          detail={t('own.account.why')}
          onPress={() => edit('Account')}
        />
      )}
    </>
  );
}

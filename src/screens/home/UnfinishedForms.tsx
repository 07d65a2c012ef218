import { useNavigation } from '@react-navigation/native';
import { useAppState, useWords } from '../../store/hooks';
import { isPartOfAnother, keyOfForm, type FormId } from '../../store/unfinishedForms';
import { Row, RowGroup } from '../components/Row';
import { useStateWhileInFront } from './useStateWhileInFront';

/** The forms that were open when the app was last stopped. */
export function UnfinishedForms() {
  const forms = useStateWhileInFront(state => state.unfinished).filter(
    ({ id }) => !isPartOfAnother(id),
  );
  if (forms.length === 0) return null;
  return (
    <RowGroup>
      {forms.map(({ id }) => (
        <FormRow key={keyOfForm(id)} id={id} />
      ))}
    </RowGroup>
  );
}

function FormRow({ id }: { id: FormId }) {
  const words = useWords();
  const navigation = useNavigation();
  const claim = useAppState(state => (id.claimId ? state.claims.get(id.claimId) : undefined));

  /** With the screens beneath it, so that saving and going back lead where they usually do. */
  function reopen() {
    const { claimId } = id;
    if (claimId) navigation.navigate('Claim', { claimId });
    switch (id.form) {
      case 'CHECK':
        return navigation.navigate('Check', { claimId });
      case 'COST':
        navigation.navigate('Costs', { claimId: id.claimId });
        return navigation.navigate('Cost', id);
      case 'OWN_WORDS':
        navigation.navigate('Letter', id);
        return navigation.navigate('OwnWords', id);
      case 'REPLY':
        return navigation.navigate('Reply', id);
      case 'COURT_STEP':
        return navigation.navigate('CourtStep', id);
    }
  }

  return (
    <Row
      icon="pencil-outline"
      label={words.t(`home.unfinished.${id.form}`)}
      detail={claim && words.route(claim.journey)}
      onPress={reopen}
    />
  );
}

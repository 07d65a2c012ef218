import { useNavigation } from '@react-navigation/native';
import { useAppState } from '../../store/hooks';
import { canCreateClaim } from '../../store/state';
import type { Checked } from '../../utils/claims/matter';
import { Button } from '../components/Button';
import { usePaywall } from '../hooks/usePaywall';
import { Preload } from '../navigation/Preload';
import type { Destination } from '../navigation/routes';

type Props = { label: string; checked: Checked; look?: 'primary' | 'secondary' };

/** Leads from a result to the passenger's details, by way of the Paywall where it is needed. */
export function CreateClaimButton({ label, checked, look = 'primary' }: Props) {
  const navigation = useNavigation();
  const isAllowed = useAppState(canCreateClaim);
  const ifAllowed = usePaywall(isAllowed);
  const details: Destination = ['Details', { checked }];
  return (
    <>
      <Button
        label={label}
        look={look}
        onPress={() => ifAllowed(() => navigation.navigate(...details))}
      />
      {isAllowed && look === 'primary' && <Preload destination={details} />}
    </>
  );
}

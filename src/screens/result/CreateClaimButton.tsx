import { useAppState } from '../../store/hooks';
import { canCreateClaim } from '../../store/state';
import type { Checked } from '../../utils/claims/matter';
import type { ButtonProps } from '../components/Button';
import { DestinationButton } from '../navigation/DestinationButton';

type Props = Pick<ButtonProps, 'label' | 'look'> & { checked: Checked };

export function CreateClaimButton({ checked, ...button }: Props) {
  const isAllowed = useAppState(canCreateClaim);
  return (
    <DestinationButton {...button} destination={['Details', { checked }]} isAllowed={isAllowed} />
  );
}

import { useNavigation } from '@react-navigation/native';
import { Button, type ButtonProps } from '../components/Button';
import { usePaywall } from '../hooks/usePaywall';
import { Preload } from './Preload';
import type { Destination } from './routes';

type Props = Omit<ButtonProps, 'onPress'> & {
  destination: Destination;
  /** False puts the Paywall first. */
  isAllowed?: boolean;
};

/** Opens another screen. As its screen's main button, it has that one drawn ahead. */
export function DestinationButton({ destination, isAllowed = true, ...button }: Props) {
  const navigation = useNavigation();
  const ifAllowed = usePaywall(isAllowed);
  return (
    <>
      <Button {...button} onPress={() => ifAllowed(() => navigation.navigate(...destination))} />
      {isAllowed && button.look !== 'secondary' && <Preload destination={destination} />}
    </>
  );
}

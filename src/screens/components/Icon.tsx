import {
  MaterialDesignIcons,
  type MaterialDesignIconsIconName,
} from '@react-native-vector-icons/material-design-icons/static';
import { useColors, type ColorName } from '../theme/colors';

export type IconName = MaterialDesignIconsIconName;

type Props = { name: IconName; color?: ColorName; size?: number };

/** Decoration only: the words beside an icon, or its button's label, carry the meaning. */
export function Icon({ name, color = 'text', size = 24 }: Props) {
  const colors = useColors();
  return <MaterialDesignIcons aria-hidden name={name} color={colors[color]} size={size} />;
}

import { Text as NativeText, type TextProps } from 'react-native';
import { useColors, type ColorName } from '../theme/colors';
import { largestScale, typeScale } from '../theme/metrics';

type Props = TextProps & { variant?: keyof typeof typeScale; color?: ColorName; centred?: boolean };

export function Text({ variant = 'body', color = 'text', centred, style, ...rest }: Props) {
  const colors = useColors();
  const type = typeScale[variant];
  return (
    <NativeText
      maxFontSizeMultiplier={largestScale(type)}
      style={[
        type,
        { color: colors[color], flexShrink: 1 },
        centred && { textAlign: 'center' },
        style,
      ]}
      {...rest}
    />
  );
}

export function Heading({ variant = 'strong', ...rest }: Props) {
  return <Text role="heading" variant={variant} {...rest} />;
}

import { Text as NativeText, type TextProps } from 'react-native';
import { useColors, type ColorName } from '../theme/colors';
import { typeScale } from '../theme/metrics';

/** Body text doubles with the phone's setting. Headings stop here, where a word still fits a line. */
const LARGEST_SCALED_SIZE = 36;

type Props = TextProps & { variant?: keyof typeof typeScale; color?: ColorName; centred?: boolean };

export function Text({ variant = 'body', color = 'text', centred, style, ...rest }: Props) {
  const colors = useColors();
  const type = typeScale[variant];
  return (
    <NativeText
      maxFontSizeMultiplier={Math.max(1, LARGEST_SCALED_SIZE / type.fontSize)}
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

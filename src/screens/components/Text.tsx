import { StyleSheet, Text as NativeText, type TextProps } from 'react-native';
import type { ColorName } from '../theme/colors';
import { largestScale, typeScale } from '../theme/metrics';
import { usePaint } from '../theme/paint';
import { stylesFrom } from '../theme/stylesFrom';

type Props = TextProps & { variant?: keyof typeof typeScale; color?: ColorName; centred?: boolean };

export function Text({ variant = 'body', color = 'text', centred, style, ...rest }: Props) {
  const paint = usePaint();
  return (
    <NativeText
      maxFontSizeMultiplier={largestScale(typeScale[variant])}
      style={[variants[variant], paint.ink[color], centred && styles.centred, style]}
      {...rest}
    />
  );
}

export function Heading({ variant = 'strong', ...rest }: Props) {
  return <Text role="heading" variant={variant} {...rest} />;
}

const variants = stylesFrom(typeScale, type => ({ ...type, flexShrink: 1 }));

const styles = StyleSheet.create({
  centred: { textAlign: 'center' },
});

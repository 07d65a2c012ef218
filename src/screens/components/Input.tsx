import { useEffect, useRef, useState, type ComponentRef } from 'react';
import { StyleSheet, TextInput, type TextInputProps } from 'react-native';
import { useWords } from '../../store/hooks';
import { useColors } from '../theme/colors';
import { BUTTON_HEIGHT, fonts, largestScale, radius, space, typeScale } from '../theme/metrics';
import { usePaint } from '../theme/paint';
import { Field, type FieldProps } from './Field';
import { Icon, type IconName } from './Icon';
import { useKeepInView } from './Scroller';
import { Text } from './Text';
import { Touchable } from './Touchable';

export type InputProps = Omit<TextInputProps, 'onBlur'> & {
  /** Takes the keyboard when this turns true, which saves a tap on the next field. */
  focusNow?: boolean;
  onBlur?(): void;
};

export function Input({ focusNow, onBlur, multiline, ...rest }: InputProps) {
  const { t } = useWords();
  const paint = usePaint();
  const colors = useColors();
  const keepInView = useKeepInView();
  const input = useRef<ComponentRef<typeof TextInput>>(null);
  const [isFocused, setIsFocused] = useState(false);

  useEffect(() => {
    if (focusNow) input.current?.focus();
  }, [focusNow]);

  return (
    <TextInput
      ref={input}
      autoCorrect={false}
      multiline={multiline}
      returnKeyType={multiline ? undefined : 'done'}
      // iOS's number pads have no return key, and the button added in its place is in English.
      inputAccessoryViewButtonLabel={t('common.done')}
      maxFontSizeMultiplier={largestScale(typeScale.body)}
      placeholderTextColor={colors.muted}
      onFocus={() => {
        setIsFocused(true);
        keepInView(input.current);
      }}
      onBlur={() => {
        setIsFocused(false);
        keepInView(null);
        onBlur?.();
      }}
      style={[
        styles.box,
        styles.input,
        multiline && styles.multiline,
        paint.ink.text,
        paint.ground.card,
        paint.edge[isFocused ? 'primary' : 'outline'],
        isFocused && [styles.focused, { outlineColor: colors.primary }],
      ]}
      {...rest}
    />
  );
}

export function TextField({ label, hint, problem, ...input }: FieldProps & InputProps) {
  return (
    <Field label={label} hint={hint} problem={problem}>
      <Input aria-label={label} {...input} />
    </Field>
  );
}

type PickerProps = {
  label: string;
  /** Null shows the placeholder. */
  value: string | null;
  placeholder?: string;
  icon: IconName;
  onPress(): void;
};

/** Looks like an input, but opens something to choose from. */
export function PickerBox({ label, value, placeholder, icon, onPress }: PickerProps) {
  const paint = usePaint();
  return (
    <Touchable
      aria-label={value ? `${label}, ${value}` : label}
      onPress={onPress}
      style={[styles.box, styles.picker, paint.ground.card, paint.edge.outline]}
    >
      <Text color={value ? 'text' : 'muted'}>{value ?? placeholder}</Text>
      <Icon name={icon} color="muted" size={20} />
    </Touchable>
  );
}

const styles = StyleSheet.create({
  box: { minHeight: BUTTON_HEIGHT, padding: space.m, borderWidth: 1, borderRadius: radius.control },
  input: { fontFamily: fonts.regular, fontSize: typeScale.body.fontSize },
  multiline: { minHeight: 2.5 * BUTTON_HEIGHT, textAlignVertical: 'top' },
  focused: { outlineWidth: 1, outlineStyle: 'solid' },
  picker: {
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'space-between',
    gap: space.s,
  },
});

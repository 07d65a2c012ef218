import { StyleSheet, type TextStyle } from 'react-native';

/** A style for each step of a scale, made once and not again by every view that is drawn. */
export function stylesFrom<Name extends string, Value, Style extends TextStyle>(
  scale: Record<Name, Value>,
  toStyle: (value: Value) => Style,
): Record<Name, Style> {
  const entries = Object.entries<Value>(scale).map(([name, value]) => [name, toStyle(value)]);
  return StyleSheet.create(Object.fromEntries(entries) as Record<Name, Style>);
}

import { Text } from './Text';

/** Above a footer's button: what it still waits for, or what it would do. */
export function FooterHint({ children }: { children: string }) {
  return (
    <Text aria-live="polite" variant="caption" color="muted" centred>
      {children}
    </Text>
  );
}

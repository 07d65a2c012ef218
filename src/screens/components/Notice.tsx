import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { useAnnouncement } from '../hooks/useAnnouncement';
import type { Tone } from '../theme/colors';
import { radius, space } from '../theme/metrics';
import { usePaint } from '../theme/paint';
import { Icon, type IconName } from './Icon';
import { Inline, Stack } from './Layout';
import { Text } from './Text';

const ICONS: Record<Tone, IconName> = {
  good: 'check-circle',
  warning: 'alert',
  info: 'information',
  danger: 'alert-circle',
  muted: 'information-outline',
};

export type Message = { tone: Tone; text: string };

export function Notice({ tone, text, children }: Message & { children?: ReactNode }) {
  const paint = usePaint();
  return (
    <View style={[styles.notice, paint.ground[`${tone}Ground`]]}>
      <Point tone={tone} text={text}>
        {children}
      </Point>
    </View>
  );
}

/** A notice that answers something the passenger just did, so a screen reader speaks it. */
export function SpokenNotice({ tone, text }: Message) {
  useAnnouncement(text);
  return (
    <View accessible role="alert">
      <Notice tone={tone} text={text} />
    </View>
  );
}

/** One line of a list. Its icon's shape gives the tone, so colour is never the only sign. */
export function Point({ tone, text, children }: Message & { children?: ReactNode }) {
  return (
    <Inline top>
      <Icon name={ICONS[tone]} color={tone} size={20} />
      <Stack fill>
        <Text variant="small">{text}</Text>
        {children}
      </Stack>
    </Inline>
  );
}

const styles = StyleSheet.create({
  notice: { padding: space.m, borderRadius: radius.control },
});

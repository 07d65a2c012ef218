import { useNavigation } from '@react-navigation/native';
import type { ReactNode } from 'react';
import { KeyboardAvoidingView, ScrollView, StyleSheet, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { useWords } from '../../store/hooks';
import { space } from '../theme/metrics';
import { usePaint } from '../theme/paint';
import { IconButton } from './Button';
import { DoubleTapShield } from './DoubleTapShield';
import { Stack } from './Layout';
import { SpokenNotice, type Message } from './Notice';
import { Scroller } from './Scroller';
import { Heading } from './Text';

/** Keeps its content clear of the status bar, the home bar and the keyboard. */
export function SafeFrame({ children }: { children: ReactNode }) {
  const paint = usePaint();
  const { top, bottom, left, right } = useSafeAreaInsets();
  return (
    <View style={[styles.fill, paint.ground.background, { paddingBottom: bottom }]}>
      <KeyboardAvoidingView
        behavior="padding"
        style={[styles.fill, { paddingTop: top, paddingLeft: left, paddingRight: right }]}
      >
        {children}
      </KeyboardAvoidingView>
    </View>
  );
}

type Props = {
  title: string;
  /** A button at the end of the title bar. */
  action?: ReactNode;
  /** How the last action went. It shows above the footer, wherever the page is scrolled to. */
  message?: Message | null;
  footer?: ReactNode;
  /** Off for content that scrolls by itself. */
  scrolls?: boolean;
  children: ReactNode;
};

export function Screen({ title, action, message, footer, scrolls = true, children }: Props) {
  const { t } = useWords();
  const navigation = useNavigation();
  return (
    <SafeFrame>
      <View style={styles.titleBar}>
        <IconButton icon="arrow-left" label={t('common.back')} onPress={navigation.goBack} />
        <Heading style={styles.fill}>{title}</Heading>
        {action}
      </View>
      {scrolls ? <Scroller>{children}</Scroller> : <Stack fill>{children}</Stack>}
      {(message || footer) && (
        <View style={styles.footer}>
          {message && (
            <ScrollView alwaysBounceVertical={false}>
              <SpokenNotice {...message} />
            </ScrollView>
          )}
          {footer}
          <DoubleTapShield key={title} />
        </View>
      )}
    </SafeFrame>
  );
}

const styles = StyleSheet.create({
  fill: { flex: 1 },
  titleBar: { flexDirection: 'row', alignItems: 'center', gap: space.xs, padding: space.xs },
  // In large text a long message scrolls, rather than push the buttons off the screen.
  footer: { flexShrink: 1, gap: space.s, padding: space.l, paddingTop: space.s },
});

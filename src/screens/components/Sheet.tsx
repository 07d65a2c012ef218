import { useIsFocused } from '@react-navigation/native';
import { useEffect, type ReactNode } from 'react';
import { Keyboard, Modal, Pressable, ScrollView, StyleSheet, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { useWords } from '../../store/hooks';
import { radius, space } from '../theme/metrics';
import { usePaint } from '../theme/paint';
import { Button } from './Button';
import { Heading, Text } from './Text';

/** Covers its screen for as long as it is mounted. iOS shows only one at a time. */
export function Sheet({ onClose, children }: { onClose(): void; children: ReactNode }) {
  const { t } = useWords();
  const paint = usePaint();
  const { bottom } = useSafeAreaInsets();
  const isInFront = useIsFocused();

  useEffect(() => Keyboard.dismiss(), []);

  return (
    <Modal
      visible={isInFront}
      transparent
      statusBarTranslucent
      navigationBarTranslucent
      animationType="fade"
      onRequestClose={onClose}
    >
      <View style={[styles.fill, paint.ground.backdrop]} onAccessibilityEscape={onClose}>
        <Pressable
          role="button"
          aria-label={t('common.dismiss')}
          onPress={onClose}
          style={styles.fill}
        />
        <View style={[styles.sheet, paint.ground.card, { paddingBottom: bottom }]}>
          <ScrollView keyboardShouldPersistTaps="handled" contentContainerStyle={styles.content}>
            {children}
          </ScrollView>
        </View>
      </View>
    </Modal>
  );
}

type QuestionProps = {
  title: string;
  body?: string;
  confirmLabel: string;
  cancelLabel?: string;
  destructive?: boolean;
  onConfirm(): void;
  onCancel(): void;
  children?: ReactNode;
};

/** The content of a sheet that asks before acting. */
export function Question(props: QuestionProps) {
  const { t } = useWords();
  const { title, body, confirmLabel, cancelLabel = t('common.cancel'), destructive } = props;
  return (
    <>
      <Heading variant="heading">{title}</Heading>
      {body && <Text color="muted">{body}</Text>}
      {props.children}
      <Button
        label={confirmLabel}
        look={destructive ? 'danger' : 'primary'}
        onPress={props.onConfirm}
      />
      <Button label={cancelLabel} look="secondary" onPress={props.onCancel} />
    </>
  );
}

export function QuestionSheet(props: QuestionProps) {
  return (
    <Sheet onClose={props.onCancel}>
      <Question {...props} />
    </Sheet>
  );
}

const styles = StyleSheet.create({
  fill: { flex: 1 },
  sheet: { maxHeight: '85%', borderTopLeftRadius: radius.card, borderTopRightRadius: radius.card },
  content: { gap: space.m, padding: space.l, paddingTop: space.xl },
});

import { useRef, useState, type ComponentRef } from 'react';
import { StyleSheet, View } from 'react-native';
import { useWords } from '../../store/hooks';
import { present } from '../../utils/present';
import { space } from '../theme/metrics';
import { Field, type FieldProps } from './Field';
import { Input, PickerBox } from './Input';
import { Labels } from './Labels';
import { RowGroup } from './Row';
import { useScrollToTop } from './Scroller';
import { Text } from './Text';
import { Touchable } from './Touchable';

const LONGEST_QUERY = 80;

export type Found = { code: string; title: string; detail?: string };

type Props<Item> = FieldProps & {
  placeholder: string;
  value: Item | null;
  search(query: string): Item[];
  describe(item: Item): Found;
  /** Shown before anything is typed. */
  suggestions?: Item[];
  focusNow?: boolean;
  /** Null when the passenger taps their choice to search again. */
  onChange(item: Item | null): void;
};

export function SearchField<Item>(props: Props<Item>) {
  const { label, hint, problem, placeholder, value, describe, suggestions = [], onChange } = props;
  const { t } = useWords();
  const scrollToTop = useScrollToTop();
  const field = useRef<ComponentRef<typeof View>>(null);
  const [query, setQuery] = useState('');
  const [isChanging, setIsChanging] = useState(false);

  if (value !== null) {
    const { title, code } = describe(value);
    return (
      <Field label={label} hint={hint} problem={problem}>
        <PickerBox
          label={label}
          value={`${title} (${code})`}
          icon="pencil-outline"
          onPress={() => {
            setIsChanging(true);
            onChange(null);
          }}
        />
      </Field>
    );
  }

  const hasQuery = query.trim() !== '';
  const results = hasQuery ? props.search(query) : suggestions;

  function choose(item: Item | undefined) {
    if (item === undefined) return;
    setQuery('');
    onChange(item);
  }

  return (
    <View ref={field} collapsable={false} onLayout={() => hasQuery && scrollToTop(field.current)}>
      <Field label={label} hint={hint} problem={problem}>
        <Input
          aria-label={label}
          placeholder={placeholder}
          value={query}
          maxLength={LONGEST_QUERY}
          focusNow={props.focusNow || isChanging}
          onChangeText={setQuery}
          onSubmitEditing={() => choose(results[0])}
        />
        {results.length > 0 && (
          <RowGroup>
            {results.map((item, index) => (
              <Result key={index} {...describe(item)} onPress={() => choose(item)} />
            ))}
          </RowGroup>
        )}
        {hasQuery && results.length === 0 && (
          <Text aria-live="polite" variant="small" color="muted">
            {t('common.noMatch')}
          </Text>
        )}
      </Field>
    </View>
  );
}

function Result({ code, title, detail, onPress }: Found & { onPress(): void }) {
  const name = present([`${title} (${code})`, detail]).join(', ');
  return (
    <Touchable aria-label={name} onPress={onPress} style={styles.result}>
      <Labels label={title} detail={detail} fill />
      <Text variant="strong" color="muted">
        {code}
      </Text>
    </Touchable>
  );
}

const styles = StyleSheet.create({
  result: { flexDirection: 'row', alignItems: 'center', gap: space.m, paddingVertical: space.s },
});

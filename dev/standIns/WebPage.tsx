import { MaterialDesignIcons } from '@react-native-vector-icons/material-design-icons/static';
import { useEffect, useEffectEvent } from 'react';
import { StyleSheet, Text, View } from 'react-native';
import type { WebPageProps } from '../../src/api/WebPage';
import type { PhoneState } from './phoneState';

/** A page that shows its address and loads nothing. */
export function createFakeWebPage(state: PhoneState) {
  return function FakeWebPage({ url, onLoaded, onFailed }: WebPageProps) {
    const finishLoading = useEffectEvent(() => {
      const { online, webPageFails } = state.getState();
      if (online && !webPageFails) {
        onLoaded();
      } else {
        onFailed();
      }
    });
    useEffect(() => finishLoading(), [url]);

    return (
      <View style={styles.page}>
        <MaterialDesignIcons name="web" size={48} color="#566178" aria-hidden />
        <Text style={styles.address}>{url}</Text>
      </View>
    );
  };
}

const styles = StyleSheet.create({
  page: {
    flex: 1,
    alignItems: 'center',
    justifyContent: 'center',
    gap: 12,
    padding: 24,
    backgroundColor: '#FFFFFF',
  },
  address: {
    alignSelf: 'stretch',
    textAlign: 'center',
    fontFamily: 'IBMPlexSans-Regular',
    fontSize: 15,
    color: '#12203B',
  },
});

import { useRef } from 'react';
import { StyleSheet, View } from 'react-native';
import { WebView } from 'react-native-webview';
import { html } from '../../build/readerPage.json';
import type { ReaderFrameProps } from './reader';

export function ReaderWebView({ onMessage, onStopped }: ReaderFrameProps) {
  const webView = useRef<WebView>(null);

  return (
    <View aria-hidden style={styles.outOfSight}>
      <WebView
        ref={webView}
        source={{ html }}
        // An address outside this list would be opened in the browser, not refused.
        originWhitelist={['*']}
        onShouldStartLoadWithRequest={({ url }) => url === 'about:blank'}
        onMessage={({ nativeEvent }) =>
          onMessage(nativeEvent.data, json => webView.current?.postMessage(json))
        }
        onError={onStopped}
        onRenderProcessGone={onStopped}
        onContentProcessDidTerminate={onStopped}
      />
    </View>
  );
}

const styles = StyleSheet.create({
  // It keeps a size, because a phone may pause a web view that has none.
  outOfSight: { position: 'absolute', width: 1, height: 1, opacity: 0, pointerEvents: 'none' },
});

import { useRef } from 'react';
import { WebView } from 'react-native-webview';

export type PageHistory = { goBack(): void };

export type WebPageProps = {
  url: string;
  onLoaded(): void;
  /** The page could not be reached, or its server says that it is gone. */
  onFailed(): void;
  /** Null while there is no earlier page to go back to. */
  onHistory(history: PageHistory | null): void;
};

/** Bot checks answer 403, 429 or 503 with a page that the person can get past. */
const GONE_STATUSES = [404, 410];

/** A page that has failed stays failed. Mount it anew to try again. */
export function WebPage({ url, onLoaded, onFailed, onHistory }: WebPageProps) {
  const webView = useRef<WebView>(null);
  const failedUrl = useRef<string>(null);

  function fail() {
    failedUrl.current = url;
    onFailed();
  }

  return (
    <WebView
      ref={webView}
      source={{ uri: url }}
      incognito
      onLoad={() => {
        // A server's "not found" page finishes loading like any other.
        if (failedUrl.current !== url) onLoaded();
      }}
      onNavigationStateChange={({ canGoBack }) =>
        onHistory(canGoBack ? { goBack: () => webView.current?.goBack() } : null)
      }
      // These two fire for the page itself, never for its images, scripts or frames.
      onError={fail}
      onHttpError={({ nativeEvent }) => {
        if (GONE_STATUSES.includes(nativeEvent.statusCode)) fail();
      }}
      onRenderProcessGone={fail}
      onContentProcessDidTerminate={fail}
      // The screen explains the failure, in the app's language.
      renderError={() => <></>}
    />
  );
}

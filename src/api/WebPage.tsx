import { useRef } from 'react';
import { Platform } from 'react-native';
import { WebView } from 'react-native-webview';

export type PageHistory = { goBack(): void };

export type WebPageProps = {
  url: string;
  /** It may come just before or after `onFailed`: an error page loads like any other. */
  onLoaded(): void;
  /** The first page is unreachable or gone, or the web view died. Mount it anew to try again. */
  onFailed(): void;
  /** A later page is unreachable or gone. The one before is still in view, or one step back. */
  onLinkFailed(): void;
  /** A link asks for a window of its own. The page stays as it is. */
  onNewWindow(url: string): void;
  /** Null while there is no earlier page to go back to. */
  onHistory(history: PageHistory | null): void;
};

/** Bot checks answer 403, 429 or 503 with a page that the person can get past. */
const GONE_STATUSES = [404, 410];

/** Bot checks work in frames of the last three kinds. The phone opens the rest, such as `tel:`. */
const LOADED_IN_THE_PAGE = ['http://*', 'https://*', 'about:*', 'blob:*', 'data:*'];

export function WebPage(props: WebPageProps) {
  const { url, onLoaded, onFailed, onLinkFailed, onNewWindow, onHistory } = props;
  const webView = useRef<WebView>(null);
  const pagesLoaded = useRef(0);

  const reportFailure = () => (pagesLoaded.current > 0 ? onLinkFailed() : onFailed());

  return (
    <WebView
      ref={webView}
      source={{ uri: url }}
      incognito
      originWhitelist={LOADED_IN_THE_PAGE}
      onLoad={() => {
        pagesLoaded.current += 1;
        onLoaded();
      }}
      onNavigationStateChange={({ canGoBack }) =>
        onHistory(canGoBack ? { goBack: () => webView.current?.goBack() } : null)
      }
      onOpenWindow={({ nativeEvent }) => onNewWindow(nativeEvent.targetUrl)}
      // These two fire for the page itself, never for its images, scripts or frames.
      onError={event => {
        // The library would cover the page with an error view of its own.
        event.preventDefault();
        // Android has just reported this very page as loaded.
        if (Platform.OS === 'android') pagesLoaded.current -= 1;
        reportFailure();
      }}
      onHttpError={({ nativeEvent }) => {
        if (GONE_STATUSES.includes(nativeEvent.statusCode)) reportFailure();
      }}
      onRenderProcessGone={onFailed}
      onContentProcessDidTerminate={onFailed}
    />
  );
}

import { render } from '@testing-library/react-native';
import { WebView } from 'react-native-webview';
import { WebPage } from './WebPage';

jest.mock('react-native-webview', () => ({ WebView: jest.fn(() => null) }));

const url = 'https://airline.example/claim';

async function open() {
  const reports: string[] = [];
  const onHistory = jest.fn();
  await render(
    <WebPage
      url={url}
      onLoaded={() => reports.push('loaded')}
      onFailed={() => reports.push('failed')}
      onHistory={onHistory}
    />,
  );
  return { webView: (WebView as jest.Mock).mock.lastCall[0], reports, onHistory };
}

test("opens the address and keeps none of the airline's cookies", async () => {
  const { webView } = await open();
  expect(webView).toMatchObject({ source: { uri: url }, incognito: true });
});

test('a page loads although one of its images does not', async () => {
  const { webView, reports } = await open();
  webView.onLoadSubResourceError?.({ nativeEvent: { url: 'https://airline.example/logo.png' } });
  webView.onLoad();
  expect(reports).toEqual(['loaded']);
});

test('the first page has no earlier one to go back to', async () => {
  const { webView, onHistory } = await open();
  webView.onNavigationStateChange({ canGoBack: false });
  expect(onHistory).toHaveBeenCalledWith(null);
});

test('a followed link comes with the way back', async () => {
  const { webView, onHistory } = await open();
  webView.ref.current = { goBack: jest.fn() };
  webView.onNavigationStateChange({ canGoBack: true });
  onHistory.mock.lastCall[0].goBack();
  expect(webView.ref.current.goBack).toHaveBeenCalled();
});

test.each([
  [403, 'loaded'],
  [429, 'loaded'],
  [503, 'loaded'],
  [404, 'failed'],
  [410, 'failed'],
])('a page with status %i has %s', async (statusCode, report) => {
  const { webView, reports } = await open();
  webView.onHttpError({ nativeEvent: { statusCode } });
  webView.onLoad();
  expect(reports).toEqual([report]);
});

test.each(['onError', 'onRenderProcessGone', 'onContentProcessDidTerminate'])(
  '%s is a failure',
  async event => {
    const { webView, reports } = await open();
    webView[event]({ nativeEvent: { url } });
    expect(reports).toEqual(['failed']);
  },
);

import { act, render, screen } from '@testing-library/react-native';
import { WebView } from 'react-native-webview';
import { createReader } from './reader';
import { ReaderWebView } from './ReaderWebView';

jest.mock('react-native-webview', () => ({ WebView: jest.fn(() => null) }));
jest.mock('../../build/readerPage.json', () => ({ html: '<p>' }), { virtual: true });

const webView = () => (WebView as jest.Mock).mock.lastCall[0];
const wait = milliseconds => act(() => jest.advanceTimersByTimeAsync(milliseconds));

async function pageSays(...messages) {
  for (const message of messages) {
    await act(async () => webView().onMessage({ nativeEvent: { data: JSON.stringify(message) } }));
  }
}

let reader;
beforeEach(async () => {
  jest.useFakeTimers();
  reader = createReader(ReaderWebView);
  await render(<reader.Host />);
});
afterEach(() => jest.useRealTimers());

test('the file is sent once the page is ready', async () => {
  reader.draw('JVBERi0=', 5);
  await wait(0);
  const postMessage = jest.fn();
  webView().ref.current = { postMessage };
  await pageSays({ type: 'READY' });
  expect(JSON.parse(postMessage.mock.lastCall[0])).toEqual({
    task: 'DRAW',
    base64: 'JVBERi0=',
    mostPages: 5,
  });
});

test('a scan joins the pages, and gives a repeated barcode once', async () => {
  const reading = reader.scan('JVBERi0=');
  await wait(0);
  await pageSays(
    { type: 'PAGE', result: { barcodes: ['ANA'], text: 'Out' } },
    { type: 'PAGE', result: { barcodes: ['ANA', 'LUIS'], text: 'Back' } },
    { type: 'DONE', pageCount: 2 },
  );
  expect(await reading).toEqual({ value: { barcodes: ['ANA', 'LUIS'], text: 'Out\n\nBack' } });
});

test('the web view is there only while a file is read', async () => {
  expect(screen.root).toBeUndefined();
  reader.scan('JVBERi0=');
  await wait(0);
  expect(screen.root).toBeDefined();
  await pageSays({ type: 'DONE', pageCount: 0 });
  expect(screen.root).toBeUndefined();
});

test('a second file waits for the first, and gets its own answer', async () => {
  const readings = Promise.all([reader.draw('AAAA', 1), reader.draw('BBBB', 1)]);
  await wait(0);
  await pageSays({ type: 'FAILED', problem: 'LOCKED' }, { type: 'FAILED', problem: 'DAMAGED' });
  expect(await readings).toEqual([{ problem: 'LOCKED' }, { problem: 'DAMAGED' }]);
});

test('a page that is silent for 15 seconds is given up', async () => {
  const reading = reader.scan('JVBERi0=');
  await wait(15_000);
  expect(await reading).toEqual({ problem: 'NO_ANSWER' });
});

test('a long PDF has as long as its pages keep coming', async () => {
  const reading = reader.draw('JVBERi0=', 2);
  await wait(14_000);
  await pageSays({ type: 'PAGE', result: 'one' });
  await wait(14_000);
  await pageSays({ type: 'DONE', pageCount: 1 });
  expect(await reading).toEqual({ value: { pages: ['one'], pageCount: 1 } });
});

test.each(['onError', 'onRenderProcessGone', 'onContentProcessDidTerminate'])(
  '%s ends the reading at once',
  async event => {
    const reading = reader.scan('JVBERi0=');
    await wait(0);
    await act(async () => webView()[event]());
    expect(await reading).toEqual({ problem: 'NO_ANSWER' });
  },
);

test.each([
  ['about:blank', true],
  ['https://airline.example', false],
  ['tel:123', false],
])('whether the page may go to %s: %s', async (url, allowed) => {
  reader.scan('JVBERi0=');
  await wait(0);
  expect(webView().onShouldStartLoadWithRequest({ url })).toBe(allowed);
});

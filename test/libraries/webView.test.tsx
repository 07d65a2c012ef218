/** The real WebPage and the library's own JavaScript. The tests send what the native view would. */
import { fireEvent, screen } from '@testing-library/react-native';
import { Linking, NativeModules, Platform } from 'react-native';
import { buildClaim } from '../../dev/samples/buildClaim';
import { WebPage } from '../../src/api/WebPage';
import { launch, phoneWith, settle, shown, tap } from '../support/app';

jest.mock('react-native-webview', () => {
  const { NativeModules } = jest.requireActual('react-native');
  NativeModules.RNCWebViewModule = { shouldStartLoadWithLockIdentifier: jest.fn() };
  return jest.requireActual('react-native-webview');
});

const PAGE_FAILED = 'The page didn’t load';
const LINK_FAILED = 'That link didn’t open';

const nativeView = () => screen.container.queryAll(view => view.type === 'RNCWebView')[0];

async function openAirlinePage(platform = 'ios') {
  const phone = await phoneWith({ claims: [buildClaim()] });
  phone.services.WebPage = WebPage;
  await launch(phone);
  await tap(/IB.1331/, 'Airline claim form');
  jest.replaceProperty(Platform, 'OS', platform);
  return phone;
}

async function report(name, nativeEvent = {}) {
  let isPrevented = false;
  await fireEvent(nativeView(), name, {
    nativeEvent,
    persist() {},
    preventDefault: () => (isPrevented = true),
    isDefaultPrevented: () => isPrevented,
  });
  await settle();
}

async function loadWithStatus(statusCode) {
  await report('httpError', { statusCode });
  if (nativeView()) await report('loadingFinish');
}

async function failToConnect() {
  if (Platform.OS === 'android') await report('loadingFinish');
  await report('loadingError', { description: 'No such host' });
}

async function mayLoad(url) {
  await report('shouldStartLoadWithRequest', { url, lockIdentifier: 1 });
  return NativeModules.RNCWebViewModule.shouldStartLoadWithLockIdentifier.mock.lastCall[0];
}

afterEach(() => {
  jest.replaceProperty(Platform, 'OS', 'ios');
});

test('keeps none of the airline’s cookies', async () => {
  await openAirlinePage();

  expect(nativeView()).toHaveProp('incognito', true);
});

test.each(['about:srcdoc', 'blob:https://airline.example/1f0c', 'data:text/html,<p>'])(
  'a bot check may load a frame from %s',
  async url => {
    await openAirlinePage();

    expect(await mayLoad(url)).toBe(true);
  },
);

test('a telephone number is left to the phone', async () => {
  await openAirlinePage();

  expect(await mayLoad('tel:+3490000')).toBe(false);
  expect(Linking.openURL).toHaveBeenCalledWith('tel:+3490000');
});

test('a link to a new window opens in the browser', async () => {
  const phone = await openAirlinePage();

  await report('openWindow', { targetUrl: 'https://airline.example/privacy' });

  expect(phone.browserLinks()).toEqual(['https://airline.example/privacy']);
});

test.each([
  [true, 1],
  [false, 0],
])('with canGoBack %s there are %i buttons to the previous page', async (canGoBack, count) => {
  await openAirlinePage();

  await report('loadingFinish', { canGoBack });

  expect(screen.queryAllByRole('button', { name: 'Previous page' })).toHaveLength(count);
});

describe('the first page', () => {
  test.each([403, 429, 503])('is shown with status %i, which a bot check sends', async status => {
    await openAirlinePage();

    await loadWithStatus(status);

    expect(shown()).not.toContain(PAGE_FAILED);
  });

  test.each([404, 410])('has failed with status %i', async status => {
    await openAirlinePage();

    await loadWithStatus(status);

    expect(shown()).toContain(PAGE_FAILED);
  });

  test.each(['ios', 'android'])('has failed when %s cannot connect', async platform => {
    await openAirlinePage(platform);

    await failToConnect();

    expect(shown()).toContain(PAGE_FAILED);
  });
});

describe('a half-filled form', () => {
  test.each([
    ['a link to a page that is gone', 'ios', () => loadWithStatus(404)],
    ['a dead link', 'ios', failToConnect],
    ['a dead link', 'android', failToConnect],
  ])('outlives %s on %s', async (_, platform, followLink) => {
    await openAirlinePage(platform);
    await report('loadingFinish');
    const form = nativeView();

    await followLink();

    expect(form).toBeOnTheScreen();
    expect(shown()).toContain(LINK_FAILED);
  });

  test('is not covered by the library’s own error text', async () => {
    await openAirlinePage();
    await report('loadingFinish');

    await failToConnect();

    expect(shown()).not.toContain('No such host');
  });

  test.each(['contentProcessDidTerminate', 'renderProcessGone'])(
    'has failed after %s, which leaves the view blank',
    async event => {
      await openAirlinePage();
      await report('loadingFinish');

      await report(event);

      expect(shown()).toContain(PAGE_FAILED);
    },
  );
});

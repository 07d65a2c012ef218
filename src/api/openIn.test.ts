import { Linking, Platform } from 'react-native';
import { FileSystem } from 'react-native-file-access';
import { openIn } from './openIn';

jest.mock('react-native-file-access', () =>
  jest.requireActual('react-native-file-access/jest/mock'),
);
jest.mock('@react-native-documents/picker', () => ({}));

const uri = 'file:///Documents/Inbox/pass.pdf';

async function listenAfterStartingWith(url) {
  const listener = jest.fn();
  Linking.getInitialURL.mockResolvedValue(url);
  openIn.onOpen(listener);
  await Linking.getInitialURL();
  return listener;
}

beforeEach(async () => {
  jest.clearAllMocks();
  FileSystem.mkdir = jest.fn();
  await FileSystem.writeFile(uri, '%PDF-');
});

test('reports the file that the app was started with', async () => {
  expect(await listenAfterStartingWith(uri)).toHaveBeenCalledWith({ uri });
});

test('reports nothing after an ordinary start', async () => {
  expect(await listenAfterStartingWith(null)).not.toHaveBeenCalled();
});

test('a letter or document that the app itself is sharing is not taken for a boarding pass', async () => {
  const ownLetter = 'content://app.landedlate.rnshare.fileprovider/rnshare2/shared/letter.pdf';
  expect(await listenAfterStartingWith(ownLetter)).not.toHaveBeenCalled();
});

test('reports text that is shared while the app runs', async () => {
  const listener = await listenAfterStartingWith(null);
  const [, onLink] = Linking.addEventListener.mock.lastCall;
  onLink({ url: 'text:Flug%20LH9%20versp%C3%A4tet' });
  expect(listener).toHaveBeenCalledWith({ text: 'Flug LH9 verspätet' });
});

test('a collected file can be read', async () => {
  expect(await (await openIn.collect(uri)).readText()).toBe('%PDF-');
});

test.each([
  ['ios', 'removes the copy in its inbox', false],
  ['android', 'leaves the other app’s file alone', true],
])('on %s, collecting %s', async (system, _, remains) => {
  jest.replaceProperty(Platform, 'OS', system);
  await openIn.collect(uri);
  expect(await FileSystem.exists(uri)).toBe(remains);
});

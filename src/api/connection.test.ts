import NetInfo from '@react-native-community/netinfo';
import { createConnection } from './connection';

jest.mock('@react-native-community/netinfo', () =>
  jest.requireActual('@react-native-community/netinfo/jest/netinfo-mock'),
);

test('turns off the request to a server before the library is asked anything', () => {
  jest.clearAllMocks();
  createConnection();
  expect((NetInfo.configure as jest.Mock).mock.lastCall[0].reachabilityShouldRun()).toBe(false);
  expect(NetInfo.refresh).not.toHaveBeenCalled();
});

test.each([
  [true, true],
  [false, false],
  [null, true],
])('isConnected %s means online %s, whatever reachability says', async (isConnected, online) => {
  (NetInfo.refresh as jest.Mock).mockResolvedValueOnce({ isConnected, isInternetReachable: false });
  expect(await createConnection().isOnline()).toBe(online);
});

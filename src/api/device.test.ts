import { AppState } from 'react-native';
import { device } from './device';

jest.mock('react-native-localize', () => jest.requireActual('react-native-localize/mock/jest'));

test('lists the languages in order, without their regions', () => {
  expect(device.languages()).toEqual(['en', 'fr']);
});

test('reports a return to the foreground, and not the leaving', () => {
  const listener = jest.fn();
  device.onForeground(listener);
  const changeTo = (AppState.addEventListener as jest.Mock).mock.lastCall[1];
  ['inactive', 'background', 'active'].forEach(changeTo);
  expect(listener).toHaveBeenCalledTimes(1);
});

test('stops listening when told to', () => {
  const remove = jest.fn();
  (AppState.addEventListener as jest.Mock).mockReturnValueOnce({ remove });
  const stop = device.onForeground(jest.fn());
  stop();
  expect(remove).toHaveBeenCalled();
});

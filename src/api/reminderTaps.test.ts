import notifee, { EventType, type EventDetail } from 'react-native-notify-kit';
import { handleNotificationEvent, onReminderTap } from './reminderTaps';

jest.mock('react-native-notify-kit', () => jest.requireActual('react-native-notify-kit/jest-mock'));

const reminder = (claimId: string, at = '2027-02-01T09:00:00.000Z') => ({
  notification: { data: { claimId, kind: 'chase', at } },
});
const tapOn = (detail: EventDetail) => ({ type: EventType.PRESS, detail });

let stop: () => void;
afterEach(() => stop());

async function listen(initialNotification: EventDetail | null = null) {
  const opened: string[] = [];
  (notifee.getInitialNotification as jest.Mock).mockResolvedValueOnce(initialNotification);
  stop = onReminderTap(claimId => opened.push(claimId));
  await new Promise(setImmediate);
  return opened;
}

test('a tap in the foreground opens its claim', async () => {
  const opened = await listen();
  await jest.mocked(notifee.onForegroundEvent).mock.lastCall?.[0](tapOn(reminder('front')));
  expect(opened).toEqual(['front']);
});

test('a tap in the background opens its claim', async () => {
  const opened = await listen();
  await handleNotificationEvent(tapOn(reminder('back')));
  expect(opened).toEqual(['back']);
});

test('a cold start opens the claim once when its event comes before the app listens', async () => {
  await handleNotificationEvent(tapOn(reminder('early')));
  expect(await listen(reminder('early'))).toEqual(['early']);
});

test('a cold start opens the claim once when its event comes afterwards', async () => {
  const opened = await listen(reminder('late'));
  await handleNotificationEvent(tapOn(reminder('late')));
  expect(opened).toEqual(['late']);
});

test('a later reminder of the same kind opens the claim again', async () => {
  const opened = await listen(reminder('twice'));
  await handleNotificationEvent(tapOn(reminder('twice', '2027-02-15T09:00:00.000Z')));
  expect(opened).toEqual(['twice', 'twice']);
});

test.each(['DELIVERED', 'DISMISSED'] as const)('a %s event opens nothing', async type => {
  const opened = await listen();
  await handleNotificationEvent({ type: EventType[type], detail: reminder('untouched') });
  expect(opened).toEqual([]);
});

test('a listener that has stopped hears no more', async () => {
  const opened = await listen();
  stop();
  await handleNotificationEvent(tapOn(reminder('stopped')));
  expect(opened).toEqual([]);
});

import notifee, { AlarmType, AuthorizationStatus, TriggerType } from 'react-native-notify-kit';
import { reminders } from './reminders';

jest.mock('react-native-notify-kit', () => jest.requireActual('react-native-notify-kit/jest-mock'));

const at = new Date('2027-02-01T09:00:00Z');
const chase = {
  kind: 'chase',
  title: 'Time to chase',
  body: 'Iberia has not answered.',
  channelName: 'Reminders',
};

jest.useFakeTimers({ now: new Date('2027-01-08') });

async function scheduleChase() {
  await reminders.schedule('c1', at, chase);
  const [notification, trigger] = (notifee.createTriggerNotification as jest.Mock).mock.lastCall;
  return { notification, trigger };
}

test('a reminder is known by its claim and its kind', async () => {
  const { notification } = await scheduleChase();
  expect(notification).toMatchObject({ id: 'c1:chase', title: chase.title, body: chase.body });
});

test('the alarm is inexact', async () => {
  const { trigger } = await scheduleChase();
  expect(trigger).toEqual({
    type: TriggerType.TIMESTAMP,
    timestamp: at.getTime(),
    alarmManager: { type: AlarmType.SET_AND_ALLOW_WHILE_IDLE },
  });
});

test('Android gets a named channel and our icon', async () => {
  const { notification } = await scheduleChase();
  const [channel] = jest.mocked(notifee.createChannel).mock.lastCall;
  expect(channel.name).toBe('Reminders');
  expect(notification.android).toMatchObject({
    channelId: channel.id,
    smallIcon: 'ic_notification',
  });
});

test('a reminder makes a sound on iOS', async () => {
  const { notification } = await scheduleChase();
  expect(notification.ios.sound).toBe('default');
});

test('a channel with a sound takes the place of the silent one', async () => {
  await scheduleChase();
  const [channel] = jest.mocked(notifee.createChannel).mock.lastCall;
  expect(channel).toMatchObject({ id: expect.not.stringMatching(/^reminders$/), sound: 'default' });
  expect(notifee.deleteChannel).toHaveBeenCalledWith('reminders');
});

test('a time that has passed, which the library would refuse, comes at once', async () => {
  await reminders.schedule('c1', new Date('2027-01-07'), chase);
  const [, trigger] = jest.mocked(notifee.createTriggerNotification).mock.lastCall;
  expect(trigger.timestamp).toBe(Date.now() + 5000);
});

test('reads back what it scheduled, and skips what it does not recognise', async () => {
  (notifee.getTriggerNotifications as jest.Mock).mockResolvedValueOnce([
    await scheduleChase(),
    { notification: { id: 'other' } },
  ]);
  expect(await reminders.pending()).toEqual([
    { claimId: 'c1', kind: 'chase', at, title: chase.title, body: chase.body },
  ]);
});

test('cancels every kind for one claim, and nothing of a claim with a longer id', async () => {
  jest
    .mocked(notifee.getTriggerNotificationIds)
    .mockResolvedValueOnce(['c1:chase', 'c10:chase', 'c1:forum']);
  await reminders.cancel('c1');
  expect(notifee.cancelTriggerNotifications).toHaveBeenLastCalledWith(['c1:chase', 'c1:forum']);
});

test.each([
  ['NOT_DETERMINED', 'NOT_ASKED'],
  ['DENIED', 'DENIED'],
  ['AUTHORIZED', 'GRANTED'],
  ['PROVISIONAL', 'GRANTED'],
] as const)('reads the status %s as %s', async (status, permission) => {
  (notifee.getNotificationSettings as jest.Mock).mockResolvedValueOnce({
    authorizationStatus: AuthorizationStatus[status],
  });
  expect(await reminders.permissionStatus()).toBe(permission);
});

test("a channel switched off in Android's settings counts as denied", async () => {
  jest.mocked(notifee.isChannelBlocked).mockResolvedValueOnce(true);
  expect(await reminders.permissionStatus()).toBe('DENIED');
});

test("asking for permission gives the person's answer", async () => {
  (notifee.requestPermission as jest.Mock).mockResolvedValueOnce({
    authorizationStatus: AuthorizationStatus.DENIED,
  });
  expect(await reminders.requestPermission()).toBe('DENIED');
});

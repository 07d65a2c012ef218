import notifee, {
  AlarmType,
  AndroidStyle,
  AuthorizationStatus,
  TriggerType,
  type NotificationSettings,
} from 'react-native-notify-kit';
import { reminderDataOf, type ReminderData } from './reminderData';
import { onReminderTap } from './reminderTaps';

export type NotificationPermission = 'GRANTED' | 'DENIED' | 'NOT_ASKED';

export type ReminderMessage = {
  /** A claim holds one reminder of each kind. Scheduling the same kind again replaces it. */
  kind: string;
  title: string;
  body: string;
  /** What Android's settings call these notifications. */
  channelName: string;
};

export type PendingReminder = Omit<ReminderMessage, 'channelName'> & { claimId: string; at: Date };

export interface ReminderScheduler {
  /** A time that has passed comes at once. */
  schedule(claimId: string, at: Date, message: ReminderMessage): Promise<void>;
  /** Cancels every pending reminder of this claim. */
  cancel(claimId: string): Promise<void>;
  /**
   * Those not yet shown. Android shows some late, and goes on listing those whose alarms it dropped
   * when the app was force-stopped.
   */
  pending(): Promise<PendingReminder[]>;
  permissionStatus(): Promise<NotificationPermission>;
  /** Shows the phone's question if the phone is still willing to ask it. */
  requestPermission(): Promise<NotificationPermission>;
  /**
   * Calls back when a reminder is tapped, including the tap that started the app.
   * Returns the way to stop.
   */
  onOpen(listener: (claimId: string) => void): () => void;
}

/** Android never lets a channel's sound change, so version 1.0's silent channel is replaced. */
const CHANNEL_ID = 'reminders-with-sound';
const SILENT_CHANNEL_ID = 'reminders';

/** The library refuses a time that is not in the future. */
const SOONEST_MS = 5000;

async function permissionOf(settings: NotificationSettings): Promise<NotificationPermission> {
  // Only iOS says this. Android says DENIED until the person has agreed.
  if (settings.authorizationStatus === AuthorizationStatus.NOT_DETERMINED) return 'NOT_ASKED';
  if (settings.authorizationStatus === AuthorizationStatus.DENIED) return 'DENIED';
  return (await notifee.isChannelBlocked(CHANNEL_ID)) ? 'DENIED' : 'GRANTED';
}

export const reminders: ReminderScheduler = {
  async schedule(claimId, at, { kind, title, body, channelName }) {
    const data: ReminderData = { claimId, kind, at: at.toISOString() };
    // Creating the channel again only renames it, so its name follows the app's language.
    await notifee.createChannel({ id: CHANNEL_ID, name: channelName, sound: 'default' });
    await notifee.deleteChannel(SILENT_CHANNEL_ID);
    await notifee.createTriggerNotification(
      {
        id: `${claimId}:${kind}`,
        title,
        body,
        data,
        ios: { sound: 'default' },
        android: {
          channelId: CHANNEL_ID,
          smallIcon: 'ic_notification',
          style: { type: AndroidStyle.BIGTEXT, text: body },
          pressAction: { id: 'default', launchActivity: 'default' },
        },
      },
      {
        type: TriggerType.TIMESTAMP,
        timestamp: Math.max(at.getTime(), Date.now() + SOONEST_MS),
        // Inexact, so it needs no permission, and it still fires while the phone dozes.
        alarmManager: { type: AlarmType.SET_AND_ALLOW_WHILE_IDLE },
      },
    );
  },

  async cancel(claimId) {
    const ids = await notifee.getTriggerNotificationIds();
    await notifee.cancelTriggerNotifications(ids.filter(id => id.startsWith(`${claimId}:`)));
  },

  async pending() {
    const scheduled = await notifee.getTriggerNotifications();
    return scheduled.flatMap(({ notification }) => {
      const data = reminderDataOf(notification);
      const { title = '', body = '' } = notification;
      return data ? [{ ...data, at: new Date(data.at), title, body }] : [];
    });
  },

  permissionStatus: () => notifee.getNotificationSettings().then(permissionOf),

  requestPermission: () =>
    notifee.requestPermission({ badge: false, carPlay: false }).then(permissionOf),

  onOpen: onReminderTap,
};

import notifee, { EventType, type Event, type Notification } from 'react-native-notify-kit';
import { reminderDataOf } from './reminderData';

const listeners = new Set<(claimId: string) => void>();

/** One tap can be reported twice: as an event, and as the initial notification. */
const deliveredTaps = new Set<string>();

function deliver(notification: Notification | undefined): void {
  const data = reminderDataOf(notification);
  // A tap that nobody hears yet is not lost: the library keeps it as the initial notification.
  if (!data || listeners.size === 0) return;

  const tap = `${data.claimId}:${data.kind}:${data.at}`;
  if (deliveredTaps.has(tap)) return;
  deliveredTaps.add(tap);
  listeners.forEach(listener => listener(data.claimId));
}

/** Takes events from the foreground and, registered in index.js, from the background. */
export async function handleNotificationEvent({ type, detail }: Event): Promise<void> {
  if (type === EventType.PRESS) deliver(detail.notification);
}

export function onReminderTap(listener: (claimId: string) => void): () => void {
  listeners.add(listener);
  const stopForegroundEvents = notifee.onForegroundEvent(handleNotificationEvent);
  notifee.getInitialNotification().then(initial => deliver(initial?.notification));
  return () => {
    listeners.delete(listener);
    stopForegroundEvents();
  };
}

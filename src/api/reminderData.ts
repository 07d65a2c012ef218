import type { Notification } from 'react-native-notify-kit';
import * as v from 'valibot';

const reminderDataSchema = v.object({ claimId: v.string(), kind: v.string(), at: v.string() });

/** What a reminder's notification carries, to be recognised when the phone hands it back. */
export type ReminderData = v.InferOutput<typeof reminderDataSchema>;

export function reminderDataOf(notification: Notification | undefined): ReminderData | null {
  const parsed = v.safeParse(reminderDataSchema, notification?.data);
  return parsed.success ? parsed.output : null;
}

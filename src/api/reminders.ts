export type NotificationPermission = 'GRANTED' | 'DENIED' | 'NOT_ASKED';

export type ReminderMessage = {
  /** A claim holds one reminder of each kind. Scheduling the same kind again replaces it. */
  kind: string;
  title: string;
  body: string;
  /** What Android's settings call these notifications. */
  channelName: string;
};

export type PendingReminder = { claimId: string; kind: string; at: Date; body: string };

export interface ReminderScheduler {
  /** Rejects when `at` is not in the future. */
  schedule(claimId: string, at: Date, message: ReminderMessage): Promise<void>;
  /** Cancels every pending reminder of this claim. */
  cancel(claimId: string): Promise<void>;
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

import type { Clock } from '../../src/api/clock';
import type { NotificationPermission, ReminderScheduler } from '../../src/api/reminders';
import { failIfArmed } from './faults';
import type { PhoneState } from './phoneState';

/** Android's limit. iOS holds 64. */
const MOST_PENDING = 50;

export function createFakeReminders(state: PhoneState, clock: Clock) {
  const listeners = new Set<(claimId: string) => void>();
  let tappedWhileClosed: string | null = null;

  function permission(): NotificationPermission {
    const { notificationsAsked, notificationAnswer } = state.getState();
    return notificationsAsked ? notificationAnswer : 'NOT_ASKED';
  }

  /** Without permission, a reminder falls due unseen. */
  function deliverDue(): void {
    const now = clock.now().getTime();
    const { scheduled, delivered, holdsAlarms } = state.getState();
    if (holdsAlarms) return;
    const due = scheduled
      .filter(reminder => reminder.timestamp <= now && !reminder.hasLostItsAlarm)
      .sort((one, other) => one.timestamp - other.timestamp);
    state.setState({
      scheduled: scheduled.filter(reminder => !due.includes(reminder)),
      delivered: permission() === 'GRANTED' ? [...delivered, ...due] : delivered,
    });
  }

  function forceStop(): void {
    const { scheduled } = state.getState();
    state.setState({ scheduled: scheduled.map(one => ({ ...one, hasLostItsAlarm: true })) });
  }

  function holdAlarms(holdsAlarms: boolean): void {
    state.setState({ holdsAlarms });
    deliverDue();
  }

  /** Counts from 0 in order of delivery; the latest by default. A closed app hears at its launch. */
  function tapNotification(index = -1): void {
    const notification = state.getState().delivered.at(index);
    if (!notification) {
      throw new Error(`No notification has been delivered at position ${index}.`);
    }
    tappedWhileClosed = listeners.size === 0 ? notification.claimId : null;
    listeners.forEach(listener => listener(notification.claimId));
  }

  const service: ReminderScheduler = {
    async schedule(claimId, at, { kind, title, body }) {
      failIfArmed(state, 'SCHEDULE');
      const others = state
        .getState()
        .scheduled.filter(reminder => reminder.claimId !== claimId || reminder.kind !== kind);
      if (others.length >= MOST_PENDING) {
        throw new Error(`The phone holds at most ${MOST_PENDING} reminders.`);
      }
      const reminder = { claimId, kind, title, body, timestamp: at.getTime() };
      state.setState({ scheduled: [...others, reminder] });
    },
    async cancel(claimId) {
      const { scheduled } = state.getState();
      state.setState({ scheduled: scheduled.filter(reminder => reminder.claimId !== claimId) });
    },
    async pending() {
      deliverDue();
      return state.getState().scheduled.map(({ timestamp, ...reminder }) => ({
        ...reminder,
        at: new Date(timestamp),
      }));
    },
    permissionStatus: async () => permission(),
    async requestPermission() {
      state.setState({ notificationsAsked: true });
      return permission();
    },
    onOpen(listener) {
      listeners.add(listener);
      if (tappedWhileClosed !== null) {
        // A phone reports the launching tap a moment after it is asked.
        Promise.resolve(tappedWhileClosed).then(listener);
        tappedWhileClosed = null;
      }
      return () => void listeners.delete(listener);
    },
  };

  return { service, deliverDue, forceStop, holdAlarms, tapNotification };
}

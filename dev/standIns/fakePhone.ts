import { nanoid } from 'nanoid/non-secure';
import type { Services } from '../../src/api/services';
import { createFakeArchives } from './archives';
import { createFakeClock } from './clock';
import { FakeDatePicker } from './DatePicker';
import { createFakeDevice } from './device';
import { createMemoryDisk, folderOf, type Disk } from './disk';
import { fakeErrorLog } from './errors';
import { armFault } from './faults';
import { createFakeOpenIn } from './openIn';
import { createOutbox } from './outbox';
import { createPhoneState, type PurchaseChoice } from './phoneState';
import { createFakePickers } from './pickers';
import { createFakePurchases } from './purchases';
import { createFakeReader } from './reader';
import { createFakeAttachments } from './attachments';
import { createFakeReminders } from './reminders';
import { createFakeStorage } from './storage';
import { createFakeWebPage } from './WebPage';

export type FakePhoneOptions = {
  /** Stops the clock at this instant, until `advanceDays`. Without it the real time runs. */
  now?: Date;
  languages?: string[];
  disk?: Disk;
};

export type FakePhone = ReturnType<typeof createFakePhone>;

/**
 * A stand-in for every service, with controls to steer them and records of what the app did.
 * Rendering the app again on the same fake phone is a restart.
 */
export function createFakePhone(options: FakePhoneOptions = {}) {
  const { now, languages = ['en'], disk = createMemoryDisk() } = options;
  const state = createPhoneState(disk);
  const appFolder = folderOf(disk, 'app');
  const { service: clock, tick } = createFakeClock(state, now);
  const outbox = createOutbox(state);
  const device = createFakeDevice(languages, () => outbox.add({ kind: 'SETTINGS' }));
  const openIn = createFakeOpenIn();
  const pickers = createFakePickers();
  const purchases = createFakePurchases(state);
  const reader = createFakeReader();
  const attachments = createFakeAttachments(
    state,
    folderOf(appFolder, 'receipts'),
    outbox.writeBase64ToCache,
  );
  const reminders = createFakeReminders(state, clock);

  const services: Services = {
    archives: createFakeArchives(attachments, outbox.writeBase64ToCache),
    clipboard: outbox.clipboard,
    clock,
    connection: { isOnline: async () => state.getState().online },
    device: device.service,
    errors: fakeErrorLog,
    files: { pick: pickers.pickFile },
    ids: { next: () => nanoid() },
    links: outbox.links,
    openIn: openIn.service,
    pdf: { make: (html, fileName) => outbox.writeToCache(fileName, html) },
    photos: { pick: pickers.pickPhoto },
    purchases: purchases.service,
    reader: reader.service,
    attachments,
    reminders: reminders.service,
    sharing: outbox.sharing,
    storage: createFakeStorage(state, folderOf(appFolder, 'storage')),
    DatePicker: FakeDatePicker,
    WebPage: createFakeWebPage(state),
  };

  return {
    services,
    state,
    outbox: outbox.store,
    ...outbox.records,
    notifications: () => state.getState().delivered,

    /** Delivers what fell due, then returns to the app. A negative count sets the clock back. */
    advanceDays(days: number): void {
      state.setState({ daysAhead: state.getState().daysAhead + days });
      reminders.deliverDue();
      device.returnToForeground();
    },
    /** The app stays open and in front meanwhile. */
    passMidnight(): void {
      state.setState({ daysAhead: state.getState().daysAhead + 1 });
      tick();
    },
    /** The app stays in the background during the flight. */
    flyTo(zoneFlownTo: string): void {
      state.setState({ zoneFlownTo });
      device.returnToForeground();
    },
    /** What the person answers when asked. After that, it is a trip to the phone's settings. */
    setNotificationAnswer(notificationAnswer: 'GRANTED' | 'DENIED'): void {
      state.setState({ notificationAnswer });
      if (state.getState().notificationsAsked) {
        device.returnToForeground();
      }
    },
    /** Forgets the app's data, notifications and permission. The store account stays. */
    async reinstall(): Promise<void> {
      state.setState({ notificationsAsked: false, scheduled: [], delivered: [] });
      await appFolder.remove(appFolder.keys());
    },
    returnToForeground: device.returnToForeground,
    forceStop: reminders.forceStop,
    holdAlarms: reminders.holdAlarms,
    tapNotification: reminders.tapNotification,

    setLanguages: device.setLanguages,
    setOnline: (online: boolean) => state.setState({ online }),
    setMailApp: (hasMailApp: boolean) => state.setState({ hasMailApp }),
    setWebPageFails: (webPageFails: boolean) => state.setState({ webPageFails }),
    setHugeAttachments: (hugeAttachments: boolean) => state.setState({ hugeAttachments }),
    shareWithApp: openIn.shareWithApp,
    setNextPhoto: pickers.setNextPhoto,
    setNextFile: pickers.setNextFile,
    setFileContents: reader.setFileContents,

    setPurchaseOutcome: (purchaseOutcome: PurchaseChoice) => state.setState({ purchaseOutcome }),
    completePendingPurchase: purchases.completePendingPurchase,
    emptyStoreAccount: () => state.setState({ storeAccount: 'EMPTY' }),

    failNextWrite: () => armFault(state, 'WRITE'),
    failNextRead: () => armFault(state, 'READ'),
    failNextAttachmentWrite: () => armFault(state, 'ATTACHMENT_WRITE'),
    failNextSchedule: () => armFault(state, 'SCHEDULE'),
  };
}

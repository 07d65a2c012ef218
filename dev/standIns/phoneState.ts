import { createStore, type StoreApi } from 'zustand/vanilla';
import type { Disk } from './disk';

export const PURCHASE_CHOICES = [
  'SUCCESS',
  'PENDING',
  'CANCELLED',
  'ALREADY_OWNED',
  'REFUSED',
] as const;
export type PurchaseChoice = (typeof PURCHASE_CHOICES)[number];

export type Fault = 'WRITE' | 'READ' | 'ATTACHMENT_WRITE' | 'SCHEDULE';

export type PhoneNotification = {
  claimId: string;
  kind: string;
  title: string;
  body: string;
  timestamp: number;
  /** Android still lists it after a force stop, but never shows it. */
  hasLostItsAlarm?: true;
};

/** What the phone, rather than the app, remembers. */
type PhoneFacts = {
  daysAhead: number;
  /** `Date` stays in the computer's zone, as Hermes's stays in the one that it started in. */
  zoneFlownTo: string | null;
  online: boolean;
  hasMailApp: boolean;
  webPageFails: boolean;
  /** Each attachment then claims to be too large for a backup. */
  hugeAttachments: boolean;
  armedFaults: Fault[];
  notificationAnswer: 'GRANTED' | 'DENIED';
  notificationsAsked: boolean;
  /** Android holds inexact alarms back to save the battery. */
  holdsAlarms: boolean;
  scheduled: PhoneNotification[];
  delivered: PhoneNotification[];
  purchaseOutcome: PurchaseChoice;
  /** UNFINISHED: paid for, but the app has not yet saved the unlock. */
  storeAccount: 'EMPTY' | 'PENDING' | 'UNFINISHED' | 'OWNED';
};

export type PhoneState = StoreApi<PhoneFacts>;

const DISK_KEY = 'phone';

const NEW_PHONE: PhoneFacts = {
  daysAhead: 0,
  zoneFlownTo: null,
  online: true,
  hasMailApp: true,
  webPageFails: false,
  hugeAttachments: false,
  armedFaults: [],
  notificationAnswer: 'GRANTED',
  notificationsAsked: false,
  holdsAlarms: false,
  scheduled: [],
  delivered: [],
  purchaseOutcome: 'SUCCESS',
  storeAccount: 'EMPTY',
};

export function createPhoneState(disk: Disk): PhoneState {
  const saved: Partial<PhoneFacts> = JSON.parse(disk.read(DISK_KEY) ?? '{}');
  const state = createStore<PhoneFacts>(() => ({ ...NEW_PHONE, ...saved }));
  state.subscribe(facts => disk.write({ [DISK_KEY]: JSON.stringify(facts) }));
  return state;
}

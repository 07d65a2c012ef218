import type { ComponentType } from 'react';
import type { Clipboard } from './clipboard';
import type { Clock } from './clock';
import type { Connection } from './connection';
import type { DatePickerProps } from './DatePicker';
import type { Device } from './device';
import type { Files } from './files';
import type { Ids } from './ids';
import type { Links } from './links';
import type { PdfMaker } from './pdf';
import type { PhotoPicker } from './photos';
import type { PurchaseService } from './purchases';
import type { Reader } from './reader';
import type { ReceiptFiles } from './receipts';
import type { ReminderScheduler } from './reminders';
import type { Sharing } from './sharing';
import type { Storage } from './storage';
import type { WebPageProps } from './WebPage';

/** Everything the app needs from the phone. The entry point hands these to `App`. */
export type Services = {
  clipboard: Clipboard;
  clock: Clock;
  connection: Connection;
  device: Device;
  files: Files;
  ids: Ids;
  links: Links;
  pdf: PdfMaker;
  photos: PhotoPicker;
  purchases: PurchaseService;
  reader: Reader;
  receipts: ReceiptFiles;
  reminders: ReminderScheduler;
  sharing: Sharing;
  storage: Storage;
  DatePicker: ComponentType<DatePickerProps>;
  WebPage: ComponentType<WebPageProps>;
};

import { archives } from './archives';
import { attachments } from './attachments';
import { clipboard } from './clipboard';
import { clock } from './clock';
import { createConnection } from './connection';
import { DatePicker } from './DatePicker';
import { device } from './device';
import { errors } from './errors';
import { files } from './files';
import { ids } from './ids';
import { links } from './links';
import { openIn } from './openIn';
import { pdf } from './pdf';
import { photos } from './photos';
import { createPurchases } from './purchases';
import { createReader } from './reader';
import { ReaderWebView } from './ReaderWebView';
import { reminders } from './reminders';
import type { Services } from './services';
import { sharing } from './sharing';
import { storage } from './storage';
import { WebPage } from './WebPage';

export const phoneServices: Services = {
  archives,
  attachments,
  clipboard,
  clock,
  connection: createConnection(),
  device,
  errors,
  files,
  ids,
  links,
  openIn,
  pdf,
  photos,
  purchases: createPurchases(device),
  reader: createReader(ReaderWebView),
  reminders,
  sharing,
  storage,
  DatePicker,
  WebPage,
};

import { bestLanguage } from '../utils/i18n/languages';
import type { Core } from './core';
import { syncReminders } from './reminderSync';

/** Brings everything in line with the phone as it is now: its date, language and reminders. */
export async function followPhone(core: Core): Promise<void> {
  const { services, store } = core;
  store.setState({
    today: core.today(),
    phoneLanguage: bestLanguage(services.device.languages()),
  });
  if (store.getState().phase === 'READY') await syncReminders(core);
}

import { dayOf } from '../utils/calendar/days';
import { chaseDay } from '../utils/claims/dates';
import { statusOf } from '../utils/claims/history';
import { record } from '../utils/claims/transitions';
import { bestLanguage } from '../utils/i18n/languages';
import type { Core } from './core';
import { syncReminders } from './reminderSync';

/** Brings everything in line with the phone as it is now: its date, language and reminders. */
export async function catchUp(core: Core): Promise<void> {
  const { services, store } = core;
  store.setState({
    today: dayOf(services.clock.now()),
    phoneLanguage: bestLanguage(services.device.languages()),
  });
  if (store.getState().phase !== 'READY') return;

  await markChasesDue(core);
  await syncReminders(core);
}

/** This adds no revision: another phone works out the same event from the same dates. */
async function markChasesDue({ store, save, stamp }: Core): Promise<void> {
  const { claims, settings, today } = store.getState();
  const due = [...claims.values()].flatMap(claim => {
    const day = statusOf(claim) === 'SENT' && chaseDay(claim, settings.intervalDays);
    return day && day <= today ? [record(claim, { type: 'CHASE_DUE' }, stamp(day))] : [];
  });
  try {
    if (due.length > 0) await save({ claims: due });
    store.setState({ chasesUnsaved: false });
  } catch {
    store.setState({ chasesUnsaved: true });
  }
}

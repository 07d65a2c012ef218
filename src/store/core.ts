import { createStore } from 'zustand/vanilla';
import type { Services } from '../api/services';
import type { CalendarDay } from '../utils/calendar/days';
import { dayIn } from '../utils/calendar/timeZones';
import type { Claim } from '../utils/claims/claim';
import type { Stamp } from '../utils/claims/events';
import { bestLanguage } from '../utils/i18n/languages';
import { createQueue } from '../utils/queue';
import { removeFilesLetGo } from './unusedFiles';
import { claimKey, encode, NOTHING_SAVED, setAsideKey, type Change } from './savedFormat';
import type { AppState } from './state';

/** The state, and the only ways to change what is saved: write first, and update after. */
export function createCore(services: Services) {
  const { clock, device, errors, ids, sharing, storage } = services;

  const today = () => dayIn(clock.timeZone(), clock.now());

  const store = createStore<AppState>(() => ({
    ...NOTHING_SAVED,
    phase: 'LOADING',
    today: today(),
    phoneLanguage: bestLanguage(device.languages()),
    permission: 'NOT_ASKED',
    remindersUnset: false,
    remindersRenewed: false,
  }));

  // Each write computes from what the one before it saved.
  const inTurn = createQueue();

  async function save(change: Change): Promise<void> {
    const state = store.getState();
    if (state.phase !== 'READY') throw new Error('Nothing is written until the records are read');

    const entries = { ...state.upgraded, ...encode(change) };
    const replaced = state.unreadable.filter(({ key }) => key in entries);
    for (const { key, text } of replaced) entries[setAsideKey(key, ids.next())] = text;
    await storage.setMany(entries);

    const changed = change.claims?.map(claim => [claim.id, claim] as const);
    store.setState({
      claims: changed ? new Map([...state.claims, ...changed]) : state.claims,
      settings: change.settings ?? state.settings,
      entitlement: change.entitlement ?? state.entitlement,
      unfinished: change.unfinished ?? state.unfinished,
      backupOffers: change.backupOffers ?? state.backupOffers,
      upgraded: {},
      ...(replaced.length > 0 && {
        unreadable: state.unreadable.filter(record => !replaced.includes(record)),
        hasSetAside: true,
      }),
    });
    await removeFilesLetGo(services, state, store.getState());
  }

  async function removeClaim(id: string): Promise<void> {
    // First, so that no form, offer or upgrade still to be written outlives the claim.
    const { unfinished, upgraded } = store.getState();
    const others = unfinished.filter(form => form.id.claimId !== id);
    if (others.length < unfinished.length || claimKey(id) in upgraded)
      await save({ unfinished: others });
    await endBackupOffers([id]);

    const state = store.getState();
    await storage.remove(claimKey(id));

    const claims = new Map(state.claims);
    claims.delete(id);
    store.setState({ claims });
    await removeFilesLetGo(services, state, store.getState());
    await removeSharedFiles();
  }

  async function endBackupOffers(claimIds: string[]): Promise<void> {
    const { backupOffers } = store.getState();
    const others = backupOffers.filter(id => !claimIds.includes(id));
    if (others.length < backupOffers.length) await save({ backupOffers: others });
  }

  /** The copies of letters and backups that were made for the share sheet. */
  function removeSharedFiles(): Promise<void> {
    return sharing.removeSharedFiles().catch(error => errors.report('FILES', error));
  }

  function stamp(on?: CalendarDay): Stamp {
    return { id: ids.next(), at: clock.now().toISOString(), on: on ?? today() };
  }

  function claimOf(id: string): Claim {
    const claim = store.getState().claims.get(id);
    if (!claim) throw new Error(`No claim ${id}`);
    return claim;
  }

  return {
    services,
    store,
    inTurn,
    save,
    removeClaim,
    endBackupOffers,
    removeSharedFiles,
    today,
    stamp,
    claimOf,
  };
}

export type Core = ReturnType<typeof createCore>;

import type { Services } from '../api/services';
import type { Settings } from '../utils/settings/settings';
import { createAttachmentActions } from './attachmentActions';
import { createBackupActions } from './backupActions';
import { createClaimActions } from './claimActions';
import { createCore } from './core';
import { followPhone } from './followPhone';
import { createFormActions } from './formActions';
import { createPassActions } from './passActions';
import { askToRemind, syncReminders } from './reminderSync';
import { decode } from './savedFormat';
import { createSendingActions } from './sendingActions';
import { createStepActions } from './stepActions';
import { sweepFiles } from './unusedFiles';

export function createAppStore(services: Services) {
  const core = createCore(services);
  const { store, inTurn, save, stamp } = core;
  const { clock, device, errors, purchases, storage } = services;

  async function readSaved() {
    try {
      store.setState({ ...decode(await storage.readAll()), phase: 'READY' });
    } catch (error) {
      errors.report('LOAD', error);
      store.setState({ phase: 'READ_FAILED' });
    }
  }

  const load = () =>
    inTurn(async () => {
      await readSaved();
      await followPhone(core);
      const state = store.getState();
      if (state.phase !== 'READY') return;

      // If this write fails, the old records stand, and the next save carries the upgrade.
      const hasUpgrades = Object.keys(state.upgraded).length > 0;
      if (hasUpgrades) await save({}).catch(error => errors.report('UPGRADE', error));
      await sweepFiles(services, state).catch(error => errors.report('FILES', error));
    });

  const refresh = () => inTurn(() => followPhone(core));

  function refreshIfNewDay() {
    if (core.today() !== store.getState().today) refresh();
  }

  const saveUnlock = (token: string) =>
    inTurn(async () => {
      const { entitlement } = store.getState();
      if (entitlement.unlock) return;
      await save({ entitlement: { ...entitlement, unlock: { token, purchasedAt: stamp().at } } });
      await syncReminders(core);
    });

  const actions = {
    ...createClaimActions(core),
    ...createStepActions(core),
    ...createSendingActions(core),
    ...createFormActions(core),
    ...createPassActions(core),
    ...createAttachmentActions(core),
    ...createBackupActions(core),
    load,
    refresh,
    askToRemind: () => askToRemind(core),

    changeSettings: (fields: Partial<Settings>) =>
      inTurn(async () => {
        await save({ settings: { ...store.getState().settings, ...fields } });
        await syncReminders(core);
      }),
  };

  /** Reads what is saved and starts listening to the phone. Returns the way to stop. */
  function start(): () => void {
    load();
    core.removeSharedFiles();
    const stops = [
      purchases.start(saveUnlock),
      device.onForeground(refresh),
      clock.onMinute(refreshIfNewDay),
    ];
    return () => stops.forEach(stop => stop());
  }

  return { services, store, actions, start };
}

export type AppStore = ReturnType<typeof createAppStore>;

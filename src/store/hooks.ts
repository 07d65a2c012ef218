import { createContext, useContext } from 'react';
import { useStore } from 'zustand';
import type { Services } from '../api/services';
import type { CalendarDay } from '../utils/calendar/days';
import { wordsFor, type Words } from '../utils/i18n/words';
import type { AppStore } from './createAppStore';
import { appLanguage, type AppState } from './state';

export const AppStoreContext = createContext<AppStore | null>(null);

function useAppStore(): AppStore {
  const appStore = useContext(AppStoreContext);
  if (!appStore) throw new Error('Screens must be rendered inside App');
  return appStore;
}

export function useAppState<Slice>(select: (state: AppState) => Slice): Slice {
  return useStore(useAppStore().store, select);
}

export function useActions(): AppStore['actions'] {
  return useAppStore().actions;
}

export function useServices(): Services {
  return useAppStore().services;
}

export function useWords(): Words {
  return wordsFor(useAppState(appLanguage));
}

export function useToday(): CalendarDay {
  return useAppState(state => state.today);
}

export function useIntervalDays(): number {
  return useAppState(state => state.settings.intervalDays);
}

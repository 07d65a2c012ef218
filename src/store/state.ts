import type { NotificationPermission } from '../api/reminders';
import type { CalendarDay } from '../utils/calendar/days';
import type { Claim } from '../utils/claims/claim';
import type { Language } from '../utils/i18n/languages';
import type { Entitlement, Saved } from './savedFormat';

export type AppState = Saved & {
  phase: 'LOADING' | 'READY' | 'READ_FAILED';
  today: CalendarDay;
  phoneLanguage: Language;
  permission: NotificationPermission;
  /** Work that no tap started and that went wrong. It is tried again in the foreground. */
  chasesUnsaved: boolean;
  remindersUnset: boolean;
};

export function appLanguage({ settings, phoneLanguage }: AppState): Language {
  return settings.language ?? phoneLanguage;
}

export function defaultLetterLanguage(state: AppState): Language {
  return state.settings.letterLanguage ?? appLanguage(state);
}

export function isUnlocked({ entitlement }: AppState): boolean {
  return entitlement.unlock !== null;
}

export function canCreateClaim(state: AppState): boolean {
  return isUnlocked(state) || !state.entitlement.freeClaimUsed;
}

/** Spends the free claim on this one, unless it is spent already. */
export function withFreeClaim(entitlement: Entitlement, claimId: string): Entitlement {
  if (entitlement.freeClaimUsed) return entitlement;
  return { ...entitlement, freeClaimUsed: true, freeClaimId: claimId };
}

/** Escalation and reminders come with the free claim, and with the unlock for all others. */
export function canEscalate(state: AppState, claim: Claim): boolean {
  return claim.isFreeClaim || isUnlocked(state);
}

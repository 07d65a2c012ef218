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
  /** The phone turned a reminder down. It is tried again in the foreground. */
  remindersUnset: boolean;
  /** Every reminder has been set anew since the app started. */
  remindersRenewed: boolean;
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

export type ReminderState = 'ON' | 'LOCKED' | 'OFF' | 'UNSET';

/** Whether this claim's reminders will come, and if not, why. */
export function remindersOn(state: AppState, claim: Claim): ReminderState {
  if (!canEscalate(state, claim)) return 'LOCKED';
  if (state.permission !== 'GRANTED') return 'OFF';
  return state.remindersUnset ? 'UNSET' : 'ON';
}

import type { Device } from '../../src/api/device';

export function createFakeDevice(initialLanguages: string[], onOpenSettings: () => void) {
  const listeners = new Set<() => void>();
  let languages = initialLanguages;

  function returnToForeground(): void {
    listeners.forEach(listener => listener());
  }

  /** Like leaving the app for the phone's settings, and coming back. */
  function setLanguages(codes: string[]): void {
    languages = codes;
    returnToForeground();
  }

  const service: Device = {
    languages: () => languages,
    onForeground(listener) {
      listeners.add(listener);
      return () => void listeners.delete(listener);
    },
    openSettings: async () => onOpenSettings(),
  };

  return { service, returnToForeground, setLanguages };
}

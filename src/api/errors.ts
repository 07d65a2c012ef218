/** The work that went wrong. */
export type ErrorSource =
  | 'LOAD'
  | 'UPGRADE'
  | 'REMINDERS'
  | 'FILES'
  | 'MAIL'
  | 'PURCHASE'
  | 'DATE_PICKER'
  | 'UNFINISHED_FORM'
  | 'BACKUP_OFFER'
  | 'TASK'
  | 'SCREEN';

export interface ErrorLog {
  /** For an error that the app has caught and carries on from. Nothing leaves the phone. */
  report(source: ErrorSource, error: unknown): void;
}

export const errors: ErrorLog = {
  report: (source, error) => console.error(`${source} failed: ${withoutPersonalData(error)}`),
};

/** A message can quote a name, a letter or a file, so only the kind of error and its stack are kept. */
function withoutPersonalData(error: unknown): string {
  if (!(error instanceof Error)) return typeof error;
  const lines = error.stack?.replace(error.message, '').split('\n') ?? [];
  return [error.name, ...lines.filter(line => /^\s+at /.test(line))].join('\n');
}

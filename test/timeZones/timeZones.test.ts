import { execFileSync } from 'node:child_process';

/** A process takes its time zone when it starts, and Jest cannot change its own. */
function datesIn(timeZone) {
  const script = require.resolve('./printDates.ts');
  const options = { env: { ...process.env, TZ: timeZone }, encoding: 'utf8' };
  return JSON.parse(execFileSync(process.execPath, ['--import', 'tsx', script], options));
}

const { dates, step } = datesIn('UTC');

test.each([
  ['Europe/Berlin', -60],
  ['America/Los_Angeles', 480],
  ['America/Santiago', 180],
  ['Australia/Lord_Howe', -660],
  ['Pacific/Kiritimati', -840],
])(
  'a phone in %s works out the same dates and next step as one on UTC',
  (timeZone, minutesBehindUtc) => {
    expect(datesIn(timeZone)).toEqual({ minutesBehindUtc, dates, step });
  },
);

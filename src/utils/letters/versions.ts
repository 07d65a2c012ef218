import { daysBetween, type CalendarDay } from '../calendar/days';
import type { Claim } from '../claims/claim';
import { isSameText, unsentCopies } from '../claims/copies';
import type { LetterKind, Version } from '../claims/letterKinds';
import { claimBefore } from '../claims/steps';
import { canWrite } from './availability';
import { replyDayFor, type LetterOptions } from './brief';
import { enclosuresFor } from './enclosures';
import { sumAskedFor } from './sumAskedFor';
import { writeLetter } from './writeLetter';

export function writeVersion(claim: Claim, kind: LetterKind, options: LetterOptions): Version {
  return {
    kind,
    letter: writeLetter(claim, kind, options),
    writtenOn: options.date,
    replyBy: replyDayFor(claim, kind, options),
    asksFor: sumAskedFor(claim, kind),
    enclosures: enclosuresFor(claim, kind).map(({ id }) => id),
  };
}

/** The letter as it would have read on an earlier day. Null if it would not have been true yet. */
export function versionOn(
  day: CalendarDay,
  claim: Claim,
  kind: LetterKind,
  options: LetterOptions,
): Version | null {
  const then = claimBefore(claim, day);
  return canWrite(then, kind) ? writeVersion(then, kind, { ...options, date: day }) : null;
}

/**
 * The versions of a letter that have left the app, the latest first. `isInDoubt` when there are
 * several, or when the claim has changed since, so that only the passenger knows which went.
 */
export function versionsThatLeft(claim: Claim, kind: LetterKind) {
  const versions = unsentCopies(claim, kind)
    .map(copy => copy.version)
    .reverse();
  return {
    versions,
    isInDoubt: versions.length > 1 || versions.some(one => isOutdated(one, claim)),
  };
}

function isOutdated(version: Version, claim: Claim): boolean {
  const { kind, letter, writtenOn, replyBy } = version;
  const options = {
    language: letter.language,
    date: writtenOn,
    intervalDays: daysBetween(writtenOn, replyBy),
  };
  const again = versionOn(writtenOn, claim, kind, options);
  return !again || !isSameText(again, version);
}

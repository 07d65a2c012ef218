import { carrier } from '../../dev/samples/buildClaim';
import { NO_ANSWERS } from '../../src/utils/check/answers';
import { EMPTY_GAP } from '../../src/utils/check/gap';

export function typedGap(hours, minutes = '', direction = 'LATER') {
  return { ...EMPTY_GAP, direction, hours, minutes };
}

/** Each time is its text, or an object with `text` and the `day` or `occurrence` chosen. */
export function clockGap(due, actual) {
  const typed = time => ({ day: null, ...(typeof time === 'string' ? { text: time } : time) });
  return { ...EMPTY_GAP, byClock: true, due: typed(due), actual: typed(actual) };
}

export function noticeOf(days) {
  return { byDate: false, days, toldOn: null };
}

/** A finished wizard: Madrid to Frankfurt on Iberia, 3 h 20 late, unless told otherwise. */
export function answersWith(changes = {}) {
  return {
    ...NO_ANSWERS,
    from: 'MAD',
    to: 'FRA',
    airline: carrier('IB'),
    flightNumber: 'IB 1331',
    flightDate: '2026-11-14',
    delay: typedGap('3', '20'),
    reason: 'TECHNICAL',
    ...changes,
  };
}

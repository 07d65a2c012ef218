import {
  agreement,
  buildClaim,
  carrier,
  decision,
  lateBy,
  pounds,
  refusal,
  withHistory,
} from '../../../../dev/samples/buildClaim';
import { filed, inCourt } from '../../../../dev/samples/courtSteps';
import { noonOn } from '../../calendar/days';
import { deadlinesOf } from '../deadlines';
import { nextStep } from '../nextStep';
import { remindersFor } from '../reminders';
import { canSue } from './dispute';

const british = buildClaim({
  from: 'LHR',
  to: 'JFK',
  airline: carrier('BA'),
  disruption: lateBy(300),
});
const sent = withHistory(british, ['2026-11-16', 'DEMAND']);

const SERVED = ['2027-01-06', inCourt({ kind: 'SERVED', answerBy: '2027-01-20' })];
const DEFENDED = ['2027-01-15', inCourt({ kind: 'DEFENDED', fee: null })];
const WON = ['2027-01-25', inCourt({ kind: 'WON', sum: pounds(600), payBy: '2027-02-08' })];
const sitting = kind => ['2027-02-01', inCourt({ kind, day: '2027-03-10', fee: null })];

const suedBy = (procedure, ...steps) =>
  withHistory(sent, ['2027-01-01', filed({ procedure })], ...steps);
const sued = (...steps) => suedBy('MONEY_CLAIM_ONLINE', ...steps);

const reminders = (claim, today) =>
  remindersFor(claim, noonOn(today), 'Europe/London').map(
    ({ about, comesOn }) => `${about} ${comesOn}`,
  );

describe('the next step', () => {
  test.each([
    ['AWAIT_SERVICE', '2027-01-02', []],
    ['AWAIT_DEFENCE', '2027-01-20', [SERVED]],
    ['ASK_FOR_JUDGMENT', '2027-01-21', [SERVED]],
    [
      'AWAIT_DEFENCE',
      '2027-02-03',
      [SERVED, ['2027-01-12', inCourt({ kind: 'MORE_TIME', answerBy: '2027-02-03' })]],
    ],
    ['AWAIT_JUDGMENT', '2027-01-22', [SERVED, ['2027-01-21', inCourt({ kind: 'JUDGMENT_ASKED' })]]],
    ['AWAIT_COURT', '2027-01-21', [SERVED, DEFENDED]],
    ['MEDIATION', '2027-03-10', [DEFENDED, sitting('MEDIATION')]],
    ['AWAIT_COURT', '2027-03-11', [DEFENDED, sitting('MEDIATION')]],
    ['HEARING', '2027-03-10', [DEFENDED, sitting('HEARING')]],
    ['AWAIT_JUDGMENT', '2027-03-11', [DEFENDED, sitting('HEARING')]],
    ['AWAIT_JUDGMENT_SUM', '2027-02-08', [WON]],
    ['ENFORCE_JUDGMENT', '2027-02-09', [WON]],
    ['AWAIT_COURT', '2027-02-09', [WON, ['2027-02-05', inCourt({ kind: 'SET_ASIDE' })]]],
    ['LOST_IN_COURT', '2027-02-09', [['2027-02-05', inCourt({ kind: 'LOST' })]]],
    ['COURT', '2027-02-09', [['2027-02-05', inCourt({ kind: 'ENDED' })]]],
  ])('is %s on %s (case %#)', (kind, today, steps) => {
    expect(nextStep(sued(...steps), today).kind).toBe(kind);
  });

  test('after silence in the European procedure is to wait, since the court decides unasked', () => {
    expect(nextStep(suedBy('EUROPEAN', SERVED), '2027-01-21').kind).toBe('AWAIT_JUDGMENT');
  });

  test('is never to answer a refusal once the case is in court', () => {
    expect(nextStep(sued(SERVED, ['2027-01-10', refusal('WEATHER')]), '2027-01-11').kind).toBe(
      'AWAIT_DEFENCE',
    );
  });

  test.each([
    ['2027-01-20', 'AWAIT_PAYMENT'],
    ['2027-01-21', 'ASK_FOR_JUDGMENT'],
  ])('after a promise to pay, on %s, is %s', (today, kind) => {
    expect(nextStep(sued(SERVED, ['2027-01-18', agreement(pounds(520))]), today).kind).toBe(kind);
  });
});

describe('reminders', () => {
  test.each([
    ['filing', [], ['COURT_NEWS 2027-01-15']],
    ['service', [SERVED], ['NO_DEFENCE 2027-01-21']],
    ['a defence', [SERVED, DEFENDED], ['COURT_NEWS 2027-02-12']],
    [
      'a hearing day',
      [DEFENDED, sitting('HEARING')],
      ['HEARING 2027-03-03', 'HEARING 2027-03-09', 'COURT_NEWS 2027-03-11'],
    ],
    ['a judgment', [WON], ['JUDGMENT_UNPAID 2027-02-09']],
  ])('after %s', (_, steps, expected) => {
    expect(reminders(sued(...steps), '2027-01-01')).toEqual(expected);
  });
});

describe('time limits', () => {
  test('filing ends them', () => {
    expect(deadlinesOf(sued())).toEqual([]);
  });

  test('they run again when the case ends without a judgment', () => {
    expect(deadlinesOf(sued(['2027-02-05', inCourt({ kind: 'ENDED' })]))).toEqual(
      deadlinesOf(sent),
    );
  });

  test.each([
    ['SIMPLE_PROCEDURE', '2027-02-03'],
    ['MAHNVERFAHREN', '2027-07-06'],
  ])('%s lapses unless judgment is asked for by %s', (procedure, day) => {
    expect(deadlinesOf(suedBy(procedure, SERVED))).toEqual([{ kind: 'JUDGMENT', day }]);
  });
});

describe('a decision by AESA', () => {
  const decided = facts =>
    withHistory(buildClaim(facts), ['2026-11-16', 'DEMAND'], ['2027-01-31', decision(true)]);

  test.each([
    ['2027-02-27', 'AWAIT_PAYMENT'],
    ['2027-02-28', 'ENFORCE_AWARD'],
  ])('of 31 January leads on %s to %s', (today, kind) => {
    expect(nextStep(decided(), today).kind).toBe(kind);
  });

  test('is still to be enforced after the airline refuses again', () => {
    const refused = withHistory(decided(), ['2027-02-10', refusal('WEATHER')]);

    expect(nextStep(refused, '2027-03-01').kind).toBe('ENFORCE_AWARD');
  });

  test.each([
    ['2023-06-01', true],
    ['2023-06-02', false],
  ])('on a flight of %s leaves a fresh action open: %s', (flightDate, isOpen) => {
    expect(canSue(decided({ flightDate }))).toBe(isOpen);
  });
});

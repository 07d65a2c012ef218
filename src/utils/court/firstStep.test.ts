import { readinessFor } from './firstStep';

const readiness = (step, today, attempts) =>
  readinessFor(
    step,
    {
      flightDate: '2026-03-01',
      askedOn: ['2026-03-10'],
      warnedUntil: null,
      mediation: 'NOT_TRIED',
      ...attempts,
    },
    today,
  );

describe('England', () => {
  test('a demand alone is not a letter before action', () => {
    expect(readiness('LETTER_BEFORE_ACTION', '2027-01-08').status).toBe('TO_DO');
  });

  test.each([
    ['2026-06-15', 'WAIT'],
    ['2026-06-16', 'READY'],
  ])('on %s, a letter that ran until 15 June means %s', (today, status) => {
    expect(readiness('LETTER_BEFORE_ACTION', today, { warnedUntil: '2026-06-15' }).status).toBe(
      status,
    );
  });
});

describe('France', () => {
  test.each([
    ['2027-03-10', 'TO_DO_BY'],
    ['2027-03-11', 'MISSED'],
  ])('on %s the mediator’s year is %s', (today, status) => {
    expect(readiness('MEDIATION', today)).toEqual({ status, day: '2027-03-10' });
  });

  test('writing again does not start the year again', () => {
    const askedOn = ['2026-03-10', '2027-02-01'];

    expect(readiness('MEDIATION', '2027-03-11', { askedOn }).status).toBe('MISSED');
  });

  test.each([
    ['UNDER_WAY', 'UNDER_WAY'],
    ['OVER', 'READY'],
  ])('mediation that is %s means %s, even after the year', (mediation, status) => {
    expect(readiness('MEDIATION', '2028-01-01', { mediation }).status).toBe(status);
  });

  test.each([
    ['2025-07-01', '2025-08-06', 'EXCUSED'],
    ['2025-07-01', '2025-08-07', 'MISSED'],
    ['2022-02-06', '2026-12-01', 'EXCUSED'],
    ['2022-02-07', '2026-12-01', 'TO_DO_BY'],
  ])('a flight of %s, claimed on %s, is %s', (flightDate, day, status) => {
    expect(readiness('MEDIATION', '2027-01-08', { flightDate, askedOn: [day] }).status).toBe(
      status,
    );
  });
});

describe('Spain', () => {
  test.each([
    ['2026-04-09', { status: 'WAIT', day: '2026-04-09' }],
    ['2026-04-10', { status: 'READY_UNTIL', day: '2027-03-10' }],
    ['2027-03-10', { status: 'READY_UNTIL', day: '2027-03-10' }],
    ['2027-03-11', { status: 'TO_DO' }],
  ])('on %s, a claim of 10 March 2026 means %j', (today, expected) => {
    expect(readiness('RECENT_DEMAND', today)).toEqual(expected);
  });

  test('a fresh letter does not undo the wait that an earlier one has served', () => {
    const askedOn = ['2026-03-10', '2027-01-05'];

    expect(readiness('RECENT_DEMAND', '2027-01-08', { askedOn }).status).toBe('READY_UNTIL');
  });
});

test('Italy’s ConciliaWeb is advised, not required', () => {
  expect(readiness('CONCILIAWEB', '2027-01-08').status).toBe('ADVISED');
});

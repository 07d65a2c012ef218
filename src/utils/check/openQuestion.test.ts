import { cancelled, flight } from '../../../dev/samples/buildClaim';
import { answersWith, noticeOf, typedGap } from '../../../test/support/answers';
import { answersFromClaim } from './answersFromClaim';
import { firstOpenQuestion } from './openQuestion';

const TODAY = '2026-11-20';
const openIn = changes => firstOpenQuestion(answersWith(changes), { today: TODAY, language: 'en' });

test('a change of timetable that is longer than the whole delay is queried', () => {
  expect(openIn({ retimed: true, retimedBy: typedGap('6'), notice: noticeOf('3') })).toEqual({
    question: 'retimedBy',
    problem: 'partOverWhole',
  });
});

describe('a replacement that was nine hours late itself, and four hours late in all', () => {
  const story = {
    trouble: 'CANCEL',
    notice: noticeOf('3'),
    replacement: 'TAKEN',
    replacementArrival: typedGap('4'),
    secondTrouble: 'DELAY',
    secondDelay: typedGap('9'),
    secondSameAirline: false,
    sameAirports: true,
  };

  test('is queried if it was timed no earlier', () => {
    expect(openIn({ ...story, leftEarlier: false }).problem).toBe('partOverWhole');
  });

  test('is accepted if it was timed earlier', () => {
    expect(
      openIn({ ...story, leftEarlier: true, replacementDeparture: typedGap('5') }),
    ).toBeUndefined();
  });

  test('is queried after a denied boarding', () => {
    expect(openIn({ ...story, trouble: 'DENIED', denial: 'BUMPED' }).problem).toBe('partOverWhole');
  });
});

test('after the day, someone who only demanded a rebooking has yet to say if it was a package', () => {
  const facts = flight({ disruption: cancelled({ noticeDays: 5, wish: 'REBOOKING' }) });

  expect(
    answersFromClaim({ facts, flightNumber: 'IB 1331' }, 'en', TODAY).packageHoliday,
  ).toBeNull();
});

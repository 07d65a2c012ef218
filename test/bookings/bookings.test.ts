import { readBooking } from '../../src/utils/booking/readBooking';
import { SAMPLE_TEXTS, SAMPLES_DAY } from './samples';

function summaryOf(text) {
  const booking = readBooking(text, SAMPLES_DAY);
  const legs = booking?.legs.map(({ airline, number, from, to, date }) =>
    [airline, number, from, to, date].map(field => field ?? '?').join(' '),
  );
  return {
    name: booking?.name ?? '-',
    reference: booking?.bookingReference ?? '-',
    legs: legs?.join(', ') ?? '-',
  };
}

test.each(SAMPLE_TEXTS)('$language: $about', ({ text, expected }) => {
  expect(summaryOf(text)).toEqual(expected);
});

test.each([
  ['Windows line ends', text => text.replaceAll('\n', '\r\n')],
  ['no-break spaces', text => text.replaceAll(' ', '\u00a0')],
  ['decomposed accents', text => text.normalize('NFD')],
  ['the quote marks of a reply', text => text.replace(/^/gm, '> ')],
  ['an empty line after each line', text => text.replaceAll('\n', '\n\n')],
  ['no empty lines', text => text.replace(/\n+/g, '\n')],
  ['lines wrapped at sixty characters', text => text.replace(/(?=.{61})(.{1,60}) /g, '$1\n')],
])('every sample reads the same with %s', (_, change) => {
  expect(SAMPLE_TEXTS.map(({ text }) => summaryOf(change(text)))).toEqual(
    SAMPLE_TEXTS.map(({ expected }) => expected),
  );
});

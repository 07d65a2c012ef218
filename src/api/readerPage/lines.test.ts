import { linesOf } from './lines';

const run = (text, x, y, angle = 0) => ({ text, x, y, angle, size: 10, width: text.length * 5 });

test('a table stored column by column is read row by row', () => {
  const runs = [run('From', 0, 10), run('MAD', 0, 30), run('To', 100, 10), run('FRA', 100, 31)];
  expect(linesOf(runs)).toBe('From\tTo\nMAD\tFRA');
});

test('pieces of one word are joined, and words stay apart', () => {
  expect(linesOf([run('I', 0, 10), run('B', 5.5, 10), run('1331', 14, 10)])).toBe('IB 1331');
});

test('the upside-down half of a folded pass is read in its own direction, last', () => {
  const turned = [run('12C', 170, 10, Math.PI), run('Seat', 194, 10, Math.PI)];
  expect(linesOf([...turned, run('Gate 4', 0, 10)])).toBe('Gate 4\nSeat 12C');
});

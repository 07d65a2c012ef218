import { buildClaim } from '../../dev/samples/buildClaim';
import { decode, encode } from './savedFormat';

const claim = buildClaim({}, { id: 'a' });
const recordOf = data => JSON.stringify({ format: 2, data });

test.each([
  ['no text', ''],
  ['null', 'null'],
  ['no format', JSON.stringify({ data: claim })],
  ['a missing field', recordOf({ ...claim, events: undefined })],
  ['a day that does not exist', recordOf({ ...claim, createdOn: '2026-02-30' })],
  ['another claim’s id', recordOf({ ...claim, id: 'b' })],
])('a record with %s is damaged', (_, text) => {
  const { claims, unreadable } = decode({ 'claim:a': text });

  expect(claims.size).toBe(0);
  expect(unreadable).toEqual([{ key: 'claim:a', text, problem: 'DAMAGED' }]);
});

test('an unreadable claim still counts as the free one', () => {
  expect(decode({ 'claim:a': '' }).entitlement.freeClaimUsed).toBe(true);
});

test.each([
  ['breaks its schema', { createdOn: 'yesterday' }],
  ['is too long to read back', { brand: 'x'.repeat(2_100_000) }],
])('a claim that %s is never written', (_, fields) => {
  expect(() => encode({ claims: [{ ...claim, ...fields }] })).toThrow(/Invalid/);
});

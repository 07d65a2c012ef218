import { ids } from './ids';

test('an id is safe in a storage key, a file name and a notification id', () => {
  expect(ids.next()).toMatch(/^[\w-]{21}$/);
});

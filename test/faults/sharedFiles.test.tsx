import { onPhone, restart, tap } from '../support/app';
import { exportFile, openWith, ROUTE, sent } from './support';

async function exportAClaim() {
  const phone = await openWith([sent()]);
  await exportFile(phone);
  return phone;
}

test('a shared file stays while the app that took it may still be reading it', async () => {
  const phone = await exportAClaim();

  await onPhone(phone.returnToForeground);

  expect(phone.cachedFiles()).toHaveLength(1);
});

test('it is gone after the next launch', async () => {
  const phone = await exportAClaim();

  await restart(phone);

  expect(phone.cachedFiles()).toEqual([]);
});

test('it does not outlive the claim that it was made from', async () => {
  const phone = await exportAClaim();

  await tap('Back', 'Back', ROUTE, 'More actions', 'Delete claim', 'Delete');

  expect(phone.cachedFiles()).toEqual([]);
});

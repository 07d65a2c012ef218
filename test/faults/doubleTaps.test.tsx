import { screen } from '@testing-library/react-native';
import { onPhone } from '../support/app';
import { openWith, tapInHaste } from './support';
import { WRITING_ACTIONS } from './writingActions';

/** Counts the writes, and holds each until `finish`, as a slow disk would. */
function slowDown(storage) {
  let finish;
  const finished = new Promise(resolve => (finish = resolve));
  const begin = jest.fn(() => finished);
  const { setMany, remove } = storage;
  storage.setMany = entries => begin().then(() => setMany(entries));
  storage.remove = key => begin().then(() => remove(key));
  return { writes: begin, finish };
}

test.each(WRITING_ACTIONS)(
  'a double tap while $action saves once',
  async ({ claims, prepare, saveControl }) => {
    const phone = await openWith(claims, { unlocked: true });
    await prepare();
    const disk = slowDown(phone.services.storage);

    await tapInHaste(saveControl, saveControl);
    await onPhone(disk.finish);

    expect(disk.writes).toHaveBeenCalledTimes(1);
    expect(screen.queryByRole('alert')).toBeNull();
  },
);

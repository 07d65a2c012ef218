import { createQueue } from './queue';

test('a task waits for a slower one that came before it', async () => {
  const inTurn = createQueue();
  const done = [];

  inTurn(() => new Promise(resolve => setImmediate(resolve)).then(() => done.push('slow')));
  await inTurn(async () => done.push('quick'));

  expect(done).toEqual(['slow', 'quick']);
});

test('a failure reaches only its own caller', async () => {
  const inTurn = createQueue();

  const failing = inTurn(() => Promise.reject(new Error('Disk full')));
  const following = inTurn(async () => 'saved');

  await expect(failing).rejects.toThrow('Disk full');
  await expect(following).resolves.toBe('saved');
});

import { errors } from './errors';

function logged(error) {
  const log = jest.spyOn(console, 'error').mockImplementation(() => {});
  errors.report('TASK', error);
  const [[line]] = log.mock.calls;
  log.mockRestore();
  return line;
}

test('an error is logged with its source, its kind and where it was thrown', () => {
  expect(logged(new TypeError('Bad'))).toMatch(/^TASK failed: TypeError\n\s+at .*errors\.test/);
});

test.each([
  ['an error’s message', new Error('Cannot save Ana Ruiz\n    at Calle Ruiz 1')],
  ['a thrown text', 'Ana Ruiz'],
  ['a thrown record', { name: 'Ana Ruiz' }],
])('a name in %s stays out of the log', (_, error) => {
  expect(logged(error)).not.toContain('Ruiz');
});

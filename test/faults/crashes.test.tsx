import { buildClaim } from '../../dev/samples/buildClaim';
import { SimulatedFault } from '../../dev/standIns/faults';
import { wordsFor } from '../../src/utils/i18n/words';
import { control, shown, tap } from '../support/app';
import { filesIn } from '../support/backups';
import { openWith, ROUTE } from './support';

/** Makes every screen that words something this way throw while it is drawn. */
function breakWording(method) {
  return jest.spyOn(wordsFor('en'), method).mockImplementation(() => {
    throw new SimulatedFault('A bug');
  });
}

// React logs each error that a boundary catches.
beforeEach(() => void jest.spyOn(console, 'error').mockImplementation(() => {}));
afterEach(() => void jest.restoreAllMocks());

test('a screen that throws shows a way back', async () => {
  await openWith([buildClaim()]);
  // Before the claim opens and draws its letter ahead.
  breakWording('longDay');
  await tap(ROUTE);

  await tap('Read the letter');
  expect(shown()).toContain('This screen couldn’t be shown');
  await tap('Back');

  expect(shown()).toContain('Send your letter');
});

test('a screen that threw can be tried again', async () => {
  const bug = breakWording('sums');
  await openWith([buildClaim()]);
  bug.mockRestore();

  await tap('Try again');

  expect(control(ROUTE)).toBeOnTheScreen();
});

test('when Home itself throws, the claims can still be exported', async () => {
  breakWording('sums');
  const phone = await openWith([buildClaim()]);

  await tap('Backup', 'Export claims');

  const files = filesIn({ base64: phone.sharedFiles()[0].content });
  expect(JSON.parse(files['backup.json']).claimIds).toHaveLength(1);
});

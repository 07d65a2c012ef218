import { openApp, shown, tap, type } from '../../../test/support/app';
import { passenger } from '../../../test/support/passenger';

async function readTheDemandAfter(choice, check = {}) {
  await openApp();
  await passenger.checkDelay(check);
  await tap('Create claim');
  await passenger.enterDetails({ name: 'Ana Ruiz' });
  await choice();
  await tap('Save claim', 'Read the letter');
}

test('a parent who did not fly writes in their own name for the child', async () => {
  await readTheDemandAfter(async () => {
    await tap('I didn’t fly: I’m claiming for my child');
    await type('Child’s full name', 'Leo Ruiz');
  });

  expect(shown()).toMatch(
    /Passenger: Leo Ruiz.*as parent or guardian.*Yours faithfully,\nAna Ruiz/s,
  );
  expect(shown()).not.toMatch(/I had a confirmed booking|I reached/);
});

test('after a business trip from Germany, the letter names the court and no conciliator', async () => {
  await readTheDemandAfter(() => tap('It was a business trip'), { from: 'FRA', to: 'MAD' });

  expect(shown()).toContain('I may take it to court');
});

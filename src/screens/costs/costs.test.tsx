import { screen } from '@testing-library/react-native';
import {
  buildClaim,
  cancelled,
  cost,
  euros,
  payment,
  withHistory,
} from '../../../dev/samples/buildClaim';
import { openApp, shown, tap, type, valueFor } from '../../../test/support/app';
import { UNLISTED_COSTS } from '../../utils/claims/items';

const claimWith = (...costs) => buildClaim({ disruption: cancelled() }, { costs });
const receiptCount = async phone => (await phone.services.attachments.sizes()).size;

async function openExpenses(claim = claimWith()) {
  const phone = await openApp({ claims: [claim] });
  await tap('Madrid to Frankfurt', 'Expenses');
  return phone;
}

async function startExpense(kind = 'Meals', amount = '12') {
  await tap('Add an expense', kind);
  await type('Amount', amount);
}

test.each([
  ['12,50', '€12.50'],
  ['1,200.50', '€1,200.50'],
  ['€ 12.5', '€12.50'],
  ['£30', '£30'],
])('an expense typed as "%s" is listed as %s', async (typed, listed) => {
  await openExpenses();
  await startExpense('Meals', typed);

  await tap('Save');

  expect(valueFor('Meals')).toBe(listed);
});

test('a changed amount replaces the old one in the total', async () => {
  await openExpenses(claimWith(cost('HOTEL', euros(80)), cost('MEALS', euros(5))));
  await tap('Hotel');
  await type('Amount', '90');

  await tap('Save');

  expect(shown()).toContain('€95');
  expect(shown()).toContain('Totalled by currency');
});

test('a refund cannot be claimed beside replacement tickets', async () => {
  await openExpenses(claimWith(cost('REPLACEMENT', euros(200))));
  await startExpense('Unused ticket');

  await tap('Save');

  expect(shown()).toContain('either a refund or another way to travel');
});

test.each([
  ['Yes', '€250'],
  ['No', '€430'],
])(
  'answering %s to whether an earlier payment covered a new expense leaves %s open',
  async (answer, sum) => {
    await openExpenses(
      withHistory(claimWith(), ['2026-12-01', payment(euros(180), [UNLISTED_COSTS])]),
    );
    await startExpense('Hotel', '180');

    await tap(answer, 'Save', 'Back', 'Read the letter');

    expect(shown()).toContain(`Please pay ${sum} by`);
  },
);

describe('a saved receipt', () => {
  async function reopenExpenseWithReceipt() {
    const phone = await openExpenses();
    await startExpense();
    await tap('Take a photo', 'Save', 'Meals');
    return phone;
  }

  test('is shown when its expense is opened again', async () => {
    await reopenExpenseWithReceipt();

    expect(screen.getByLabelText('Receipt')).toBeOnTheScreen();
  });

  test.each([
    ['it is removed', ['Remove this photo', 'Save']],
    ['its expense is deleted', ['Delete expense', 'Delete']],
    ['the claim is deleted', ['Back', 'Back', 'More actions', 'Delete claim', 'Delete']],
  ])('leaves the phone when %s', async (_, taps) => {
    const phone = await reopenExpenseWithReceipt();
    expect(await receiptCount(phone)).toBe(1);

    await tap(...taps);

    expect(await receiptCount(phone)).toBe(0);
  });
});

test('a photo for an abandoned expense is not kept', async () => {
  const phone = await openExpenses();
  await startExpense();

  await tap('Choose a photo', 'Back', 'Leave');

  expect(await receiptCount(phone)).toBe(0);
});

test('a refused camera says where to allow it', async () => {
  const phone = await openExpenses();
  await startExpense();
  phone.setNextPhoto({ status: 'NOT_ALLOWED' });

  await tap('Take a photo');

  expect(shown()).toContain('You can allow it in your phone’s settings.');
});

import { tap, type } from './app';
import { passenger } from './passenger';

// Unless it says otherwise, each of these starts and ends on the claim's own screen.

export async function recordRefusal(ground) {
  await tap('Record a reply', 'They refused', 'More reasons', ground, 'Save');
}

export async function recordPayment(amount, towards = 'Compensation') {
  await tap('Record a reply', 'They paid', towards);
  await type('Amount', amount);
  await tap('Save');
}

/** Takes pairs such as ['Hotel', '€138.50']. */
export async function addExpenses(...expenses) {
  await tap('Expenses');
  for (const [kind, amount] of expenses) {
    await tap('Add an expense', kind);
    await type('Amount', amount);
    await tap('Save');
  }
  await tap('Back');
}

/** From Result to a claim whose demand has gone. */
export async function claimAndSend() {
  await passenger.createClaim();
  await passenger.markSent();
}

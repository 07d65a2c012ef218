import { tap, type } from './app';
import { passenger } from './passenger';

// Unless it says otherwise, each of these starts and ends on the claim's own screen.

export async function recordRefusal(ground, { on } = {}) {
  await tap('Record a reply', 'They refused', 'More reasons', ground);
  if (on) await passenger.pickDay('Day it came', on);
  await tap('Save');
}

/** `ticks` are the controls to tap once the amount is in, such as the items that it covers. */
export const recordPayment = (amount, answers) => recordSum('They paid', amount, answers);
export const recordAgreement = (amount, answers) =>
  recordSum('They agreed to pay', amount, answers);

async function recordSum(reply, amount, { on, ticks = [] } = {}) {
  await tap('Record a reply', reply);
  if (on) await passenger.pickDay('Day it came', on);
  await type('Amount', amount);
  await tap(...ticks, 'Save');
}

/** From the form for an expense to the list of them. */
export async function enterExpense(kind, amount) {
  await tap(kind);
  await type('Amount', amount);
  await tap('Save');
}

/** Takes pairs such as ['Hotel', '€138.50']. */
export async function addExpenses(...expenses) {
  await tap('Expenses');
  for (const [kind, amount] of expenses) {
    await tap('Add an expense');
    await enterExpense(kind, amount);
  }
  await tap('Back');
}

/** From Result to a claim whose demand has gone. */
export async function claimAndSend() {
  await passenger.createClaim();
  await passenger.markSent();
}

/** Starts on the screen "Take it further". */
export function referAndWin() {
  return tap('I have handed my case over', 'Save', 'Record the outcome', 'I won', 'Save');
}

/** Stops at the question that follows Save changes, if there is one. */
export async function changeAirlineTo(name) {
  await tap('More actions', 'Edit the flight', 'Next', 'Airline');
  await passenger.search('Airline', name);
  await type('Flight number', '1331');
  await tap('Next', 'Next', 'Next', 'See my result', 'Save changes');
}

/** `change` is the wizard's button: 'One more passenger' or 'One passenger fewer'. */
export async function changePassengers(change) {
  await tap('More actions', 'Edit the flight', 'Next', 'Next', 'Next', 'Next', change);
  await tap('See my result', 'Save changes', 'Change the sum');
}

/** Answers the question that comes before a complaint or a letter before action. */
export async function giveAddress() {
  await type('Your postal address', 'Calle Mayor 1, Madrid');
  await tap('Save and read the letter');
}

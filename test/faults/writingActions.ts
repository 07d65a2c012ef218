import { buildClaim, withHistory } from '../../dev/samples/buildClaim';
import { withRemoved } from '../../src/utils/claims/steps';
import { tap, type } from '../support/app';
import { passenger } from '../support/passenger';
import { claimWithMeal, ROUTE, sent } from './support';

const draft = buildClaim();
const waiting = sent();
const overdue = withHistory(draft, ['2026-12-01', 'DEMAND']);
const referred = withHistory(waiting, ['2027-01-05', { type: 'REFERRED' }]);
const closed = withHistory(waiting, ['2027-01-05', { type: 'CLOSED' }]);
const withMeal = claimWithMeal();
const withoutItsLetter = withRemoved(waiting, waiting.events[0].id, true);

async function enterAmountAfter(...controls) {
  await tap(ROUTE, ...controls);
  await type('Amount', '100');
}

async function editDelay(minutes) {
  await tap(ROUTE, 'More actions', 'Edit the flight', 'Next', 'Next', 'Next');
  await passenger.enterLength(minutes);
  await tap('Next', 'See my result');
}

async function enterNewClaim() {
  await passenger.checkDelay();
  await tap('Create claim');
  await passenger.enterDetails();
}

async function enterNewName() {
  await tap(ROUTE, 'More actions', 'Edit details');
  await type('Your full name', 'Ana Ruiz Soler');
}

const onClaim =
  (...controls) =>
  () =>
    tap(ROUTE, ...controls);
const inMenu = (...controls) => onClaim('More actions', ...controls);
const inSettings = row => () => tap('Settings', row);
const reply = (...controls) => onClaim('Record a reply', ...controls);
const replyWithSum =
  (...controls) =>
  () =>
    enterAmountAfter('Record a reply', ...controls);
const onMeal = control => onClaim('Expenses', 'Meals', control);
const newExpense = () => enterAmountAfter('Expenses', 'Add an expense', 'Hotel', 'Take a photo');

/**
 * Every tap that saves, apart from buying and importing: what it does, the claims on the phone,
 * the way there from Home, and the control that saves.
 */
export const WRITING_ACTIONS = [
  ['creating a claim', [], enterNewClaim, 'Save claim'],
  ['editing the details', [draft], enterNewName, 'Save changes'],
  ['editing the flight', [draft], () => editDelay(300), 'Save changes'],
  ['closing after an edit', [draft], () => editDelay(30), 'Close claim'],
  [
    'changing a letter’s language',
    [draft],
    onClaim('Read the letter', 'Letter language'),
    'Deutsch',
  ],
  ['marking the demand sent', [draft], onClaim('Mark as sent'), 'Save'],
  [
    'marking a final notice sent',
    [overdue],
    onClaim('Read the final notice', 'Mark as sent'),
    'Save',
  ],
  [
    'marking a claim referred',
    [overdue],
    onClaim('Take it further', 'I have handed my case over'),
    'Save',
  ],
  ['recording a refusal', [waiting], reply('They refused', 'Technical fault'), 'Save'],
  ['recording an offer', [waiting], replyWithSum('They made an offer', 'A voucher'), 'Save'],
  ['recording an agreement', [waiting], replyWithSum('They agreed to pay'), 'Save'],
  ['recording a payment', [waiting], replyWithSum('They paid'), 'Save'],
  ['recording a decision', [referred], reply('My case was decided', 'I won'), 'Save'],
  ['correcting a step', [referred], onClaim('Case referred', 'Correct the day'), 'Save'],
  ['removing a step', [referred], onClaim('Case referred'), 'Remove this step'],
  ['bringing a step back', [withoutItsLetter], onClaim('Letter sent'), 'Bring it back'],
  ['closing a claim', [waiting], inMenu(), 'Close claim'],
  ['reopening a claim', [closed], onClaim(), 'Reopen claim'],
  ['reopening from the menu', [closed], inMenu(), 'Reopen claim'],
  ['deleting a claim', [sent(withMeal)], inMenu('Delete claim'), 'Delete'],
  ['adding an expense', [withMeal], newExpense, 'Save'],
  ['removing a receipt', [withMeal], onMeal('Remove this photo'), 'Save'],
  [
    'editing a document',
    [withMeal],
    onClaim('Documents', 'Receipt: Meals', 'Edit its details', 'No'),
    'Save',
  ],
  [
    'deleting a document',
    [withMeal],
    onClaim('Documents', 'Receipt: Meals', 'Delete this document'),
    'Delete document',
  ],
  ['deleting an expense', [withMeal], onMeal('Delete expense'), 'Delete'],
  ['changing the interval', [waiting], inSettings('Chase after'), '7 days'],
  ['changing the preferred law', [], inSettings('Preferred law'), 'UK law'],
  ['changing the app’s language', [], inSettings('App language'), 'Deutsch'],
  ['changing the letters’ language', [], inSettings('Letter language'), 'Deutsch'],
].map(([action, claims, prepare, saveControl]) => ({ action, claims, prepare, saveControl }));

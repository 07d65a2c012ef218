import { buildClaim, withHistory } from '../../../dev/samples/buildClaim';
import {
  badge,
  control,
  openClaim,
  shown,
  spokenDuring,
  tap,
  type,
  valueFor,
} from '../../../test/support/app';
import { passenger } from '../../../test/support/passenger';

const draft = buildClaim();
const sent = withHistory(draft, ['2027-01-04', 'DEMAND']);
const overdue = withHistory(draft, ['2026-12-01', 'DEMAND']);

describe('marking a letter sent', () => {
  test('leaves the claim waiting fourteen days for the reply', async () => {
    await openClaim(draft);

    await passenger.markSent();

    expect(badge()).toBe('Sent');
    expect(shown()).toContain('Iberia has until 22 Jan');
  });

  test('on an earlier day puts that day on the timeline', async () => {
    await openClaim(draft);

    await tap('Mark as sent');
    await passenger.pickDay('Day sent', '2027-01-02');
    await tap('Save');

    expect(valueFor('Letter sent')).toBe('2 Jan');
  });

  test.each([
    ['before the flight', '2026-11-13'],
    ['still to come', '2027-01-09'],
  ])('is not possible on a day %s', async (_when, day) => {
    await openClaim(draft);

    await tap('Mark as sent', 'Day sent');
    await type('YYYY-MM-DD', day);

    expect(control('Done')).toBeDisabled();
  });

  test('can be cancelled', async () => {
    await openClaim(draft);

    await tap('Mark as sent', 'Cancel');

    expect(badge()).toBe('Draft');
  });

  test('from the letter returns to the claim and announces its next step', async () => {
    await openClaim(draft);
    await tap('Read the letter');

    expect(await spokenDuring(passenger.markSent)).toEqual(['Wait for the reply']);
  });
});

describe('recording a reply', () => {
  test.each([
    ['250', 'You were paid'],
    ['100', '€150 is still open'],
  ])('a payment of €%s says "%s"', async (amount, outcome) => {
    await openClaim(sent);

    await tap('Record a reply', 'They paid');
    await type('Amount', amount);
    await tap('Save');

    expect(shown()).toContain(outcome);
  });

  test('a refusal leads to answering it', async () => {
    await openClaim(sent);

    await tap('Record a reply', 'They refused', /^Technical/, 'Save');

    expect(badge()).toBe('Refused');
    expect(valueFor('Next step')).toBe('Answer the refusal');
  });

  test('an offer stands beside what is still owed', async () => {
    await openClaim(sent);

    await tap('Record a reply', 'They made an offer', 'A voucher');
    await type('Amount', '100');
    await tap('Save');

    expect(shown()).toMatch(/Still owed\s€250.*Airline offered a voucher for €100/s);
  });
});

describe('escalating', () => {
  test('silence leads to a final notice, and sending it escalates the claim', async () => {
    await openClaim(overdue);

    await tap('Read the final notice');
    await passenger.markSent();

    expect(badge()).toBe('Escalated');
  });

  test('an unanswered final notice leads to the regulator of the departure country', async () => {
    await openClaim(withHistory(overdue, ['2026-12-16', 'FINAL_NOTICE']));

    await tap('See how to refer it');

    expect(valueFor('Who takes this claim · Spain')).toContain('AESA');
  });

  test('Mark referred leaves the claim waiting for the outcome', async () => {
    await openClaim(overdue);

    await tap('Take it further', 'I have handed my case over', 'Save');

    expect(badge()).toBe('Referred');
    expect(valueFor('Next step')).toBe('Wait for the outcome');
  });
});

describe('the menu', () => {
  test('closes a claim', async () => {
    await openClaim(sent);

    await tap('More actions', 'Close claim');

    expect(shown()).toContain('You closed this claim');
  });

  test('reopens a claim in the state that it had', async () => {
    await openClaim(withHistory(sent, ['2027-01-05', { type: 'CLOSED' }]));

    await tap('More actions', 'Reopen claim');

    expect(badge()).toBe('Sent');
  });

  test('keeps the claim when deleting is cancelled', async () => {
    await openClaim(sent);

    await tap('More actions', 'Delete claim', 'Cancel', 'Back');

    expect(shown()).toContain('€250 waiting');
  });
});

import { buildClaim, withHistory } from '../../../dev/samples/buildClaim';
import { control, onPhone, openClaim, shown, tap, type } from '../../../test/support/app';
import { passenger } from '../../../test/support/passenger';

// As after importing a backup on a phone that has had its free claim and has no unlock.
const draft = buildClaim({}, { isFreeClaim: false });
const overdue = withHistory(draft, ['2026-12-01', 'DEMAND']);

describe('without the unlock, the passenger can still', () => {
  test('read the demand and share it', async () => {
    const phone = await openClaim(draft);

    await tap('Read the letter', 'PDF');

    expect(phone.sharedFiles()).toHaveLength(1);
  });

  test('read a final notice that was already sent', async () => {
    await openClaim(withHistory(overdue, ['2026-12-16', 'FINAL_NOTICE']));

    await tap('Letters', 'Final notice, Sent on 16 Dec 2026');

    expect(shown()).toContain('This is the letter as you sent it');
  });

  test('edit the claim', async () => {
    await openClaim(draft);

    await tap('More actions', 'Edit details');
    await type('Booking reference', 'NEW123');
    await tap('Save changes', 'Flight and sum');

    expect(shown()).toContain('NEW123');
  });

  test('mark it sent, and see the day to chase', async () => {
    await openClaim(draft);

    await passenger.markSent();

    expect(shown()).toContain('Come back to this claim by 22 Jan');
  });

  test('record a payment', async () => {
    await openClaim(overdue);

    await tap('Record a reply', 'They paid');
    await type('Amount', '250');
    await tap('Save');

    expect(shown()).toContain('You were paid');
  });
});

test.each(['Read the final notice', 'Take it further', 'Case file'])(
  '"%s" opens the Paywall',
  async button => {
    await openClaim(overdue);

    await tap(button);

    expect(control('Buy for €4.99')).toBeOnTheScreen();
  },
);

test('a screen reader is told which letters are locked', async () => {
  await openClaim(overdue);

  await tap('Letters');

  expect(control('Final notice')).toHaveAccessibleName(/Locked/);
});

test('after buying, the final notice opens', async () => {
  await openClaim(overdue);

  await tap('Read the final notice', 'Buy for €4.99', 'Continue');

  expect(control('Mark as sent')).toBeOnTheScreen();
});

test('no reminder comes without the unlock', async () => {
  const phone = await openClaim(draft);
  await passenger.markSent();

  await onPhone(() => phone.advanceDays(14));

  expect(phone.notifications()).toEqual([]);
});

test('buying sets the reminder of a letter already sent', async () => {
  const phone = await openClaim(draft);
  await passenger.markSent();

  await tap('Turn on reminders', 'Buy for €4.99');
  await onPhone(() => phone.advanceDays(14));

  expect(phone.notifications()).toMatchObject([{ title: 'Time to chase' }]);
});

import { buildBagClaim } from '../../../dev/samples/bags';
import { carrier, cost, euros, pounds, withHistory } from '../../../dev/samples/buildClaim';
import { openClaim, restart, shown, tap, type } from '../../../test/support/app';
import { passenger } from '../../../test/support/passenger';

const complained = (facts = {}, extras = {}) =>
  withHistory(buildBagClaim({ flightDate: '2027-01-02', ...facts }, extras), [
    '2027-01-02',
    'BAG_MISSING',
  ]);

test('a report number added later goes into the next letter', async () => {
  await openClaim(buildBagClaim());
  await tap('Your bag');
  await type('Report number (optional)', ' lislh12345 ');
  await tap('Save', 'Read the complaint');

  expect(shown()).toContain('Baggage report (PIR): LISLH12345');
});

test('a bag’s return cannot be saved without its day', async () => {
  await openClaim(complained());
  await tap('My bag is back', 'Save');

  expect(shown()).toContain('Choose the day you got the bag.');
});

test('a bag that comes back damaged has its seven days counted down on Home', async () => {
  const phone = await openClaim(complained());
  await tap('My bag is back', 'It was damaged', /^No$/);
  await passenger.pickDay('When did you get it?', '2027-01-06');
  await tap('Save');
  await restart(phone);

  expect(shown()).toContain('5 days left to complain of the damage');
});

test('an admitted loss ends the wait', async () => {
  await openClaim(complained());
  await tap('Your bag', 'The airline has said that it is lost', 'Save');

  expect(shown()).toContain('Claim for the lost bag');
});

test('the contents of a bag that turns up whole come off only once the passenger agrees', async () => {
  const costs = [cost('PURCHASES', euros(80)), cost('CONTENTS', euros(500))];
  await openClaim(complained({ lossAdmitted: true }, { costs }));
  await tap('Your bag', 'Yes, I have it');
  await passenger.pickDay('When did you get it?', '2027-01-08');

  await tap('Save');
  expect(shown()).toContain('you can no longer claim for: Lost or ruined item');
  await tap('Take them off and save');
  expect(shown()).toContain('€80');
});

test('contents above the cap bring a warning', async () => {
  const facts = { from: 'DXB', to: 'MAN', airline: carrier('EK') };
  await openClaim(buildBagClaim(facts, { costs: [cost('CONTENTS', pounds(2400))] }));
  await tap('Expenses');

  expect(shown()).toContain('over the ceiling of about £1,560 a passenger');
});

test('the documents to gather include the tag, the report and photos of the damage', async () => {
  await openClaim(
    buildBagClaim({ harms: ['DAMAGED'], receivedOn: '2026-12-01', complainedOn: '2026-12-01' }),
  );
  await tap('Documents');

  expect(shown()).toMatch(/Bag tag.*Baggage report.*Photo of the bag/s);
});

test('a Spanish baggage case is pointed to a court and the consumer centres, not to AESA', async () => {
  await openClaim(complained({ from: 'MAD', to: 'BCN', airline: carrier('IB') }));
  await tap('Take it further');

  expect(shown()).toMatch(/no dispute body on this route.*European Consumer Centre/s);
  expect(shown()).not.toContain('AESA');
});

describe('a complaint, which names no reply day,', () => {
  test('shows none before it is sent', async () => {
    await openClaim(buildBagClaim());

    await tap('Read the complaint');

    expect(shown()).not.toContain('To be answered by');
  });

  test('shows none on the timeline', async () => {
    await openClaim(complained());

    await tap(/^Complaint about the missing bag sent/);

    expect(shown()).not.toContain('Reply by');
  });
});

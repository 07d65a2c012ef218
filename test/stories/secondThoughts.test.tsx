import {
  agreement,
  buildClaim,
  cancelled,
  carrier,
  cost,
  euros,
  payment,
  refusal,
  withHistory,
} from '../../dev/samples/buildClaim';
import { control, onPhone, openApp, openClaim, shown, tap, type } from '../support/app';
import { sentClaim } from '../support/correspondence';
import { passenger } from '../support/passenger';
import { changeAirlineTo } from '../support/pursuing';

const editTheFlight = () => tap('More actions', 'Edit the flight', 'Next');

describe('editing the flight', () => {
  test('another airline is sent the demand, and is not told that it refused', async () => {
    await openClaim(withHistory(sentClaim(), ['2026-12-01', refusal('OTHER_AIRLINE')]));

    await changeAirlineTo('Lufthansa');
    await tap('Start again');

    expect(shown()).toContain('Your letter to Lufthansa is ready');
  });

  test('another airline is not quoted the first one’s case number', async () => {
    await openClaim(sentClaim({}, { details: { caseNumber: '18822043' } }));

    await changeAirlineTo('Lufthansa');
    await tap('Start again', 'Read the letter');

    expect(shown()).toContain('Deutsche Lufthansa');
    expect(shown()).not.toContain('18822043');
  });

  test('the letter to the first airline can still be read', async () => {
    await openClaim(sentClaim());

    await changeAirlineTo('Lufthansa');
    await tap('Start again', 'Letters', /^Demand letter, Sent on/);

    expect(shown()).toContain('Iberia Líneas Aéreas');
  });

  test('a sister airline with the same claims office keeps the history', async () => {
    const claim = sentClaim({ airline: carrier('FR') });
    await openClaim(withHistory(claim, ['2026-12-01', refusal('CREW')]));

    await changeAirlineTo('Malta Air');

    expect(shown()).toContain('Answer the refusal');
  });

  test('a higher sum reopens a paid claim', async () => {
    await openClaim(withHistory(sentClaim(), ['2026-12-01', payment(euros(250))]));

    await editTheFlight();
    await tap('Next', 'Next', 'Next', 'One more passenger', 'See my result');
    await tap('Save changes', 'Change the sum');

    expect(shown()).toContain('€250 is still open');
  });

  test('a flight that was taken cannot keep the refund of an unused ticket', async () => {
    await openClaim(
      buildClaim({ disruption: cancelled() }, { costs: [cost('REFUND', euros(190))] }),
    );

    await editTheFlight();
    await tap('Next', 'It arrived late', 'Next');
    await passenger.enterLength(240);
    await tap('Next', 'See my result');

    expect(shown()).toContain('you can’t claim: Unused ticket');
    expect(control('Save changes')).toBeDisabled();
  });

  test('a question that was never asked is not taken as answered', async () => {
    await openClaim(buildClaim({ disruption: cancelled({ noticeDays: 20 }) }));

    await editTheFlight();
    await tap('Next', 'Next', /Days of notice/);
    await type('Days of notice', '3');

    expect(shown()).toContain('Answer the question about the other flight');
  });

  test('the flight cannot be moved to after the claim was made', async () => {
    await openClaim(sentClaim());

    await editTheFlight();
    await passenger.pickDay('Day it was due to leave', '2026-12-20');

    expect(control('Next')).toBeDisabled();
  });
});

describe('clock times', () => {
  async function enterTimes(due, actual) {
    await tap('Next', 'Work it out for me');
    await type('Due to arrive', due);
    await type('Doors opened', actual);
  }

  test('the day that a long flight was due is asked for, not guessed', async () => {
    await openApp();
    await passenger.startCheck({
      from: 'JFK',
      to: 'LHR',
      airline: 'British Airways',
      number: 'BA178',
    });

    await enterTimes('06:30', '08:05');
    await passenger.pickDay('Doors opened: day', '2026-11-15');

    expect(shown()).toContain('Choose the day of the booked time');
  });

  test('chosen days move with a corrected flight date', async () => {
    await openApp();
    await passenger.startCheck({ day: '2026-11-14' });
    await enterTimes('10:00', '12:00');
    await passenger.pickDay('Doors opened: day', '2026-11-15');

    await tap('Back', 'Back');
    await passenger.pickDay('Day it was due to leave', '2026-11-04');
    await tap('Next', 'Next');

    expect(shown()).toContain('That is 26 h late');
  });
});

describe('recording things later', () => {
  test('the letter kept as sent is the one that left the app', async () => {
    const phone = await openClaim(buildClaim());
    await tap('Read the letter', 'Email', 'Not yet', 'Back');
    await onPhone(() => phone.advanceDays(1));
    await tap('Expenses', 'Add an expense', 'Hotel');
    await type('Amount', '120');
    await tap('Save', 'Back');

    await tap('Mark as sent', 'Version 1', 'Save');
    await tap('Letters', 'Demand letter');

    expect(shown()).toContain('Please pay €250 by');
  });

  test('a forgotten Mark as sent goes in before the refusal', async () => {
    await openClaim(withHistory(buildClaim(), ['2026-12-20', refusal('CREW')]));

    await tap('Letters', 'Demand letter', 'Mark as sent');
    await passenger.pickDay('Day sent', '2026-11-20');
    await tap('Save');

    expect(shown()).toContain('Answer the refusal');
  });

  test('an old refusal does not undo a later agreement', async () => {
    await openClaim(withHistory(sentClaim(), ['2027-01-05', agreement(euros(250))]));

    await tap('Record a reply', 'They refused', 'Technical fault');
    await passenger.pickDay('Day it came', '2026-12-01');
    await tap('Save');

    expect(shown()).toMatch(/Wait for the money/);
  });

  test('one transfer for both balances pays them both', async () => {
    await openClaim(sentClaim({}, { costs: [cost('HOTEL', euros(120))] }));

    await tap('Record a reply', 'They paid');
    await type('Amount', '370');
    await tap('Save');

    expect(shown()).toContain('Iberia paid €370');
  });

  test('an offer of the whole sum counts as an agreement', async () => {
    await openClaim(sentClaim());

    await tap('Record a reply', 'They made an offer', 'A sum of money');
    await type('Amount', '250');
    await tap('Save');

    expect(shown()).toContain('Airline agreed to pay €250');
  });
});

import { onPhone, openApp, shown, tap, type } from '../support/app';
import { passenger } from '../support/passenger';
import { enterExpense } from '../support/pursuing';

let phone;
beforeEach(async () => {
  phone = await openApp({ today: '2027-01-08' });
});

describe('British Airways cancels 60 days ahead and will not rebook', () => {
  beforeEach(async () => {
    await passenger.enterRoute('LHR', 'LAS');
    await tap('Next');
    await passenger.enterFlight({ airline: 'British Airways', number: 'BA275', day: '2027-03-09' });
    await tap('Yes', 'Next', 'Next');
    await type('Days of notice', '60');
    await tap('No, I asked and they refused', 'A flight close to the one I booked', 'Next');
    await passenger.finishCheck({ reason: 'NONE', passengers: 2 });
    await tap('Demand another flight');
    await passenger.enterDetails();
    await tap('Save claim');
  });

  test('the first letter demands a rebooking by a date', async () => {
    await tap('Read the letter');

    expect(shown()).toContain('Please confirm by 15 January 2027 a flight');
  });

  test('once they have bought other tickets, the demand says that it refused', async () => {
    await passenger.markSent();
    await onPhone(() => phone.advanceDays(7));

    await tap('Say where things stand', 'The cost of tickets I have bought', 'See my result');
    await tap('Save changes', 'Add expenses', 'Add an expense');
    await enterExpense('Replacement tickets', '3800');
    await tap('Back', 'Read the letter');

    expect(shown()).toMatch(/British Airways refused to reroute us.*pay £3,800/s);
  });
});

describe('Aer Lingus cancels Orlando 12 days ahead and offers a connection', () => {
  beforeEach(async () => {
    await passenger.enterRoute('MAN', 'MCO');
    await tap('Next');
    await passenger.enterFlight({ airline: 'Aer Lingus', number: 'EI35', day: '2027-01-20' });
    await tap('Yes', 'Next', 'Next');
    await type('Days of notice', '12');
    await tap('Yes, but it doesn’t suit me');
    await type('Hours', '5');
    await tap('Later', 'A flight close to the one I booked', 'Next');
    await passenger.finishCheck({ reason: 'STRIKE_STAFF' });
  });

  test('the result shows which replacements keep the fixed sum', () => {
    expect(shown()).toContain(
      'You keep £520 each if it leaves more than 2 h early, or arrives 4 h late or more.',
    );
  });

  test('the letter demands a comparable flight, on another airline if need be', async () => {
    await passenger.createClaim();

    await tap('Read the letter');

    expect(shown()).toMatch(/by 14 January 2027.*on another airline if need be.*up to £520/s);
  });

  test('after the flight, a reminder leads on to the fixed sum in the same claim', async () => {
    await passenger.createClaim();
    await passenger.markSent();
    await onPhone(() => phone.advanceDays(13));
    expect(phone.notifications().at(-1).title).toBe('How did your trip turn out?');

    await tap('Say what happened');
    await passenger.takeReplacement(300);
    await tap('See my result', 'Save changes', 'Change the sum', 'Read the letter');

    expect(shown()).toContain('Please pay £520');
  });
});

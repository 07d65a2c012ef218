import { badge, openApp, shown, tap, type } from '../support/app';
import { passenger } from '../support/passenger';
import { enterExpense } from '../support/pursuing';

async function reachCancellation(flight, noticeDays) {
  await passenger.startCheck(flight);
  await tap('It was cancelled', 'Next');
  await type('Days of notice', String(noticeDays));
}

beforeEach(() => openApp({ today: '2027-01-08' }));

describe('a family of four whose "Wizz" flight from Luton is cancelled', () => {
  beforeEach(() =>
    passenger.checkCancellation({
      from: 'LTN',
      to: 'FAO',
      airline: 'Wizz',
      number: 'W9 4471',
      passengers: 4,
    }),
  );

  test('claims from Wizz Air UK', () => {
    expect(shown()).toContain('Claim from Wizz Air UK');
  });

  test('is asked what it spent before the claim is saved', async () => {
    await tap('Create claim');
    await passenger.enterDetails({ spent: null });

    await tap('Save claim');

    expect(shown()).toContain('Say whether you had to pay for anything.');
  });

  test('asks for £1,400 and for its £2,500 of new tickets under Article 8', async () => {
    await passenger.createClaim({ spent: true });

    await enterExpense('Replacement tickets', '2,500');
    await tap('Back', 'Read the letter');

    expect(shown()).toMatch(
      /Wizz Air UK Limited.*£1,400.*Article 8\(1\)\(b\).*£2,500.*pay £3,900/s,
    );
  });
});

describe('196 minutes late on TUI, 35 of them from a timetable changed three weeks before', () => {
  beforeEach(async () => {
    await passenger.startCheck({ from: 'LGW', to: 'AGP', airline: 'TUI', number: 'TOM4234' });
    await tap('Next');
    await passenger.enterLength(196);
    await tap('Yes');
    await type('Minutes', '35');
    await type('Days of notice', '21');
    await tap('Next');
    await passenger.finishCheck();
  });

  test('is not called Strong', () => {
    expect(shown()).toContain('Weak claim');
    expect(shown()).toContain('By it your delay was 2 h 41 min');
  });

  async function weighARefusal() {
    await passenger.createClaim();
    await passenger.markSent();
    await tap(
      'They have answered',
      'They refused',
      'More reasons',
      'It was under three hours late',
      'Save',
      'See if it holds',
    );
  }

  test('is told that "under three hours" is probably right', async () => {
    await weighARefusal();

    expect(shown()).toContain('The airline is probably right');
  });

  test('meets "under three hours" on the change of time, and not on the doors', async () => {
    await weighARefusal();

    await tap('Read your answer');

    expect(shown()).toContain('a timetable that you changed after the booking was made');
    expect(shown()).not.toContain('door');
  });
});

describe('a replacement for Bournemouth that lands at Gatwick', () => {
  beforeEach(async () => {
    await reachCancellation({ from: 'AGP', to: 'BOH', airline: 'Ryanair', number: 'FR5945' }, 0);
    await passenger.takeReplacement(480);
    await tap('From and to the airports you booked?', 'No', 'Málaga (AGP)');
    await passenger.search('The replacement’s arrival airport', 'Gatwick');
    await tap('Next');
    await passenger.finishCheck();
  });

  test('is owed the transfer, but perhaps not the ride home', () => {
    expect(shown()).toMatch(/owes the transfer.*A ride straight home may not be owed/);
  });

  test('says where it landed, and claims the taxi under Article 8(3)', async () => {
    await passenger.createClaim({ spent: true });

    await enterExpense('Transfer between airports', '£160');
    await tap('Back', 'Read the letter');

    expect(shown()).toMatch(/to London \(LGW\).*Article 8\(3\).*£160/s);
    expect(shown()).not.toContain('Article 9');
  });
});

describe('a cancellation whose replacement is six hours late', () => {
  beforeEach(async () => {
    await reachCancellation({ from: 'JFK', to: 'OSL', airline: 'Norwegian', number: 'DY7002' }, 0);
    await passenger.takeReplacement(30 * 60);
    await tap('Did the replacement go wrong too?', 'That flight was hours late itself');
    await type('Hours', '6');
    await tap('Yes', 'Technical fault', 'Next');
    await passenger.finishCheck();
  });

  test('pays twice', () => {
    expect(shown()).toContain('€1,200 for 1 passenger');
  });

  test('asks for both sums in one letter', async () => {
    await passenger.createClaim();
    await tap('Read the letter');

    expect(shown()).toMatch(/itself delayed by 6 hours.*C-832\/18.*pay €1,200/s);
  });
});

describe('two people downgraded on 62,500 Avios each', () => {
  async function checkDowngrade(paidWith, cashFare = undefined) {
    await passenger.startCheck({
      from: 'LHR',
      to: 'LAX',
      airline: 'British Airways',
      number: '283',
    });
    await tap('I was downgraded', 'Next', paidWith);
    await type('One passenger’s miles for that flight', '62,500 Avios');
    if (cashFare) await type('One passenger’s fare for that flight', cashFare);
    await tap('Next');
    await passenger.finishCheck({ reason: null, passengers: 2 });
    await passenger.createClaim();
  }

  test('ask for 75% of the miles and of the cash fare', async () => {
    await checkDowngrade('With miles, plus a cash fare or surcharge', '200');

    await tap('Read the letter');

    expect(shown()).toContain('Please pay 93,750 miles and £300');
    expect(shown()).not.toContain('£62,500');
  });

  test('are paid once the miles are back', async () => {
    await checkDowngrade('With miles or points, plus taxes');
    await passenger.markSent();

    await tap('They have answered', /^They paid/);
    await type('Amount', '93,750');
    await tap('Save');

    expect(badge()).toBe('Paid');
  });
});

describe('of five on a cancelled TUI flight, three fly next morning and two go home', () => {
  async function checkSplitParty(wasPackage) {
    await reachCancellation({ from: 'MAN', to: 'EFL', airline: 'TUI', number: 'BY2618' }, 0);
    await passenger.takeReplacement(16 * 60);
    await tap(
      'Next',
      ...Array(4).fill('One more passenger'),
      'One more went home',
      'One more went home',
    );
    await tap(wasPackage, 'Technical fault', 'See my result');
  }

  test('each gets £350, and the two their unused tickets', async () => {
    await checkSplitParty('No');

    await passenger.createClaim({ spent: true });
    await enterExpense('Unused ticket', '420');
    await tap('Back', 'Read the letter');

    expect(shown()).toMatch(/Of the 5 passengers, 2 gave up.*£350 per passenger.*pay £2,170/s);
  });

  test('on a package, the refund comes from the organiser', async () => {
    await checkSplitParty('Yes');

    expect(shown()).toContain('the refund comes from the organiser');
  });
});

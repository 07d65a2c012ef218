/** Real situations and two of our own, taken to court. The expected outcomes are model-labelled. */
import { badge, onPhone, openApp, shown, tap, type, valueFor } from '../support/app';
import { passenger } from '../support/passenger';
import {
  addExpenses,
  claimAndSend,
  giveAddress,
  recordAgreement,
  recordPayment,
  referAndWin,
} from '../support/pursuing';
import { listCourts, liveIn, preparePapers } from '../support/suing';

const wait = (phone, days) => onPhone(() => phone.advanceDays(days));
const lastCopied = phone => phone.copiedTexts().at(-1);
const lastReminder = phone => phone.notifications().at(-1).title;

describe('a family that Wizz Air UK left unpaid for months', () => {
  /** Ends 168 days after the flight, on the English court's screen. */
  async function reachTheCourt() {
    const phone = await openApp();
    const flight = { from: 'LTN', to: 'FAO', airline: 'Wizz Air UK', number: 'W94471' };
    await passenger.checkCancellation({ ...flight, reason: 'NONE', passengers: 4 });
    await passenger.createClaim();
    await tap('Expenses', 'Add an expense', /^Replacement/);
    await type('Amount', '2500');
    await passenger.pickDay(/^Day you paid/, '2026-11-14');
    await tap('Save', 'Back');
    await passenger.markSent();
    await wait(phone, 98);
    await tap('Take it further', 'Letter before action');
    for (const number of [2, 3, 4]) await type(`Passenger ${number}`, `Ruiz ${number}`);
    await giveAddress();
    await passenger.markSent();
    await wait(phone, 15);
    await tap('See your courts');
    await liveIn('England');
    await tap('England and Wales, Money Claim Online');
    return phone;
  }

  async function fileAndServe() {
    const phone = await reachTheCourt();
    await tap('Prepare the papers', 'I have filed it', 'Save');
    await wait(phone, 5);
    await tap('Record the day it was served', 'Save');
    return phone;
  }

  test('sees the interest, and the fee with the day it was true', async () => {
    await reachTheCourt();

    expect(valueFor('Interest')).toBe('£143.61');
    expect(shown()).toContain('8% a year from 14 Nov 2026, which is £0.85 a day.');
    expect(valueFor('Court fee')).toBe('£205');
    expect(shown()).toContain('True on 1 Jan 2026. Check it before you pay.');
  });

  test('copies particulars that fit Money Claim Online', async () => {
    const phone = await reachTheCourt();

    await tap('Prepare the papers', 'Copy the text');

    expect(lastCopied(phone)).toMatch(/£1,400.*£2,500.*section 69.*£3,900.*£143\.61.*£0\.85 a day/);
    expect(lastCopied(phone).length).toBeLessThanOrEqual(1080);
  });

  test('is reminded to ask for judgment on the day after the airline’s fourteenth', async () => {
    const phone = await fileAndServe();

    await wait(phone, 14);
    expect(shown()).toContain('Wizz Air UK has until the end of 20 May');
    await wait(phone, 1);

    expect(lastReminder(phone)).toBe('The airline’s time to answer is up');
    expect(shown()).toContain('Ask for judgment in default');
  });

  test('sends in the bailiffs, and is paid only once the sum, interest and fees have all come', async () => {
    const phone = await fileAndServe();
    await wait(phone, 15);
    await tap('See how to ask', 'Judgment in default requested', 'Save');
    await tap('Record what happened', 'Judgment for the passenger');
    await type('Total that the airline must pay', '£4,265.71');
    await tap('Save');

    await wait(phone, 15);
    expect(lastReminder(phone)).toBe('Has the airline paid?');
    await tap('See how to enforce it');
    expect(shown()).toMatch(/warrant of control.*£94/s);
    await tap('I have applied to enforce it', 'Save');

    await recordPayment('4265.71');
    expect(shown()).toContain('£94 is still to collect');
    await recordPayment('94');
    expect(badge()).toBe('Paid');
  });
});

describe('a parent whose child easyJet promised to repay a hotel', () => {
  async function waitInVain() {
    const phone = await openApp();
    await passenger.checkCancellation({
      from: 'LGW',
      to: 'FAO',
      airline: 'U2',
      number: 'EZY8901',
      reason: 'WEATHER',
    });
    await tap('Claim expenses only', 'I didn’t fly: I’m claiming for my child');
    await type('Child’s full name', 'Mia Ruiz');
    await passenger.enterDetails();
    await tap('Save claim');
    await addExpenses(['Hotel', '140']);
    await passenger.markSent();
    await recordAgreement('140');
    await wait(phone, 30);
    return phone;
  }

  test('writes in their own name, for the child', async () => {
    await waitInVain();

    await tap('Take it further', 'Letter before action');
    await giveAddress();

    expect(shown()).toMatch(
      /Passenger: Mia Ruiz\nRepresented by their parent or guardian: Ana Ruiz.*you agreed to pay £140.*Yours faithfully,\nAna Ruiz/s,
    );
  });

  test('is told that Money Claim Online takes no child', async () => {
    await waitInVain();

    await listCourts('England');
    await tap('England and Wales, County court, on paper');

    expect(shown()).toContain('Money Claim Online takes no claimant under 18.');
  });

  test('gets particulars as the child’s litigation friend', async () => {
    await waitInVain();
    await listCourts('England');

    await tap('England and Wales, County court, on paper');
    await preparePapers();

    expect(shown()).toMatch(
      /I sue as litigation friend.*Mia Ruiz.*agreed to pay £140.*The defendant owes £140/,
    );
  });
});

describe('someone in Germany whose letters Iberia ignored', () => {
  async function reachTheCourts() {
    const phone = await openApp();
    await passenger.checkDelay({ from: 'BER', to: 'MAD', minutesLate: 240 });
    await claimAndSend();
    await wait(phone, 60);
    await listCourts('Germany');
    return phone;
  }

  test('is offered the German court, then the Spanish one', async () => {
    await reachTheCourts();

    expect(shown()).toMatch(
      /Germany\nEuropean Small Claims Procedure.*Spain\nEuropean Small Claims Procedure/s,
    );
  });

  test.each([
    ['Germany', 'eine bestätigte Buchung'],
    ['Spain', 'una reserva confirmada'],
  ])('copies Form A’s reasons for %s in its language', async (country, words) => {
    const phone = await reachTheCourts();

    await tap(`${country}, European Small Claims Procedure`);
    await preparePapers();
    await tap('Copy 8.1');

    expect(lastCopied(phone)).toContain(words);
  });

  test('asks for statutory interest from its day, since no rate for 2027 is known', async () => {
    await reachTheCourts();

    await tap('Germany, European Small Claims Procedure');

    expect(shown()).toMatch(/Interest\nWe have no figure\n.*statutory interest from 23 Jan 2027/);
  });
});

describe('a passenger for whom AESA decided', () => {
  async function winAtAesa() {
    const phone = await openApp();
    await passenger.checkDelay();
    await claimAndSend();
    await wait(phone, 31);
    await tap('Take it further');
    await referAndWin();
    return phone;
  }

  test('gives the airline its month', async () => {
    const phone = await winAtAesa();

    await wait(phone, 27);

    expect(shown()).toContain('Give Iberia until 8 Mar to pay');
  });

  test('then enforces the decision with a certified copy', async () => {
    const phone = await winAtAesa();
    await wait(phone, 29);

    await tap('See how to enforce it');
    expect(shown()).toContain('Ask AESA for a certified copy');
    await tap('I have applied to enforce it', 'Save');

    expect(shown()).toContain('€250 is still to collect from Iberia');
  });

  test('threatens enforcement, and no fresh action', async () => {
    const phone = await winAtAesa();
    await wait(phone, 29);

    await tap('Letters');
    expect(shown()).not.toContain('Letter before action');
    await tap('Notice of enforcement');

    expect(shown()).toMatch(/AESA’s decision binds you.*apply to the court to enforce/s);
    expect(shown()).not.toMatch(/proceedings|full reasons/);
  });
});

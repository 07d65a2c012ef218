import { buildBagClaim } from '../../../dev/samples/bags';
import {
  buildClaim,
  cancelled,
  carrier,
  cost,
  euros,
  lateBy,
  pounds,
  withHistory,
} from '../../../dev/samples/buildClaim';
import { control, openClaim, shown, tap, type, valueFor } from '../../../test/support/app';
import { passenger } from '../../../test/support/passenger';
import { listCourts, preparePapers } from '../../../test/support/suing';

const TO_NEW_YORK = { from: 'LHR', to: 'JFK', airline: carrier('BA'), disruption: lateBy(300) };
const FROM_PARIS = { from: 'CDG', to: 'NCE', airline: carrier('AF') };

const demanded = (facts, extras) =>
  withHistory(buildClaim(facts, extras), ['2026-11-16', 'DEMAND']);

describe('choosing a court', () => {
  test('a weak claim is called not worth it', async () => {
    await openClaim(demanded({ reason: 'BIRD_STRIKE' }));

    await listCourts('Spain');

    expect(shown()).toContain('probably not worth taking to court');
  });

  test('a claim that is small beside its fee is called so', async () => {
    await openClaim(demanded(TO_NEW_YORK, { costsOnly: true, costs: [cost('MEALS', pounds(60))] }));

    await listCourts('England');
    await tap('England and Wales');

    expect(shown()).toContain('This claim is small for what suing costs');
  });

  test('a bag worth more than the ceiling is called so', async () => {
    const claim = buildBagClaim({}, { costs: [cost('CONTENTS', euros(3000))] });
    await openClaim(withHistory(claim, ['2026-12-23', 'DEMAND']));

    await listCourts('Germany');

    expect(shown()).toContain('over the ceiling of about €1,818');
  });

  test('a fee that we lack is shown as missing', async () => {
    await openClaim(demanded({ from: 'BFS', to: 'FAO', airline: carrier('U2') }));

    await listCourts('Northern Ireland');

    expect(shown()).toMatch(/Northern Ireland\nSmall claims court.*?Court fee\nWe have no figure/s);
  });

  test('another procedure brings its own fee', async () => {
    await openClaim(demanded({ from: 'FRA', to: 'MAD', airline: carrier('LH') }));
    await listCourts('Germany');

    await tap('Germany', 'Action at the Amtsgericht');

    expect(valueFor('Court fee')).toBe('€120');
  });

  test('a court under the other law checks the claim again before its sum changes', async () => {
    await openClaim(demanded({ from: 'MAD', to: 'LHR', chosenLaw: 'EU' }));
    await listCourts('England');

    await tap('England and Wales', 'Check the claim again', 'Save changes', 'Change the sum');
    await tap('Take it further', 'Go to court', 'England and Wales');

    expect(valueFor('Your claim')).toBe('£220');
  });

  test('a bag on the way out is sued for where the return ticket ends', async () => {
    const facts = { from: 'MAD', to: 'BER', airline: carrier('FR'), receivedOn: '2027-01-02' };
    await openClaim(buildBagClaim(facts, { costs: [cost('PURCHASES', euros(300))] }));
    await listCourts('Spain');

    await passenger.answerIfAsked('Was this journey the way out on a return ticket?', 'Yes');

    expect(shown()).toMatch(/easiest first\nSpain.*Ireland/s);
    expect(shown()).not.toContain('Germany');
  });

  test('it takes the unlock, on any claim but the free one', async () => {
    await openClaim(
      withHistory(demanded({}, { isFreeClaim: false }), ['2026-12-01', 'BEFORE_ACTION']),
    );

    await tap('See your courts');

    expect(control(/^Restore/)).toBeOnTheScreen();
  });

  test('an unpaid refund points to the card issuer', async () => {
    await openClaim(demanded({ disruption: cancelled() }, { costs: [cost('REFUND', euros(180))] }));

    await tap('Take it further');

    expect(shown()).toContain('ask the card issuer about the unpaid refund');
  });
});

describe('a cost in euros before an English court', () => {
  async function giveTheCharge(typed) {
    await openClaim(demanded(TO_NEW_YORK, { costs: [cost('HOTEL', euros(200))] }));
    await listCourts('England');
    await tap('England and Wales', 'Give the amounts in GBP');
    await type('Hotel: €200', typed);
    await tap('Save');
  }

  test('is sued for as what the bank charged', async () => {
    await giveTheCharge('£176.40');

    expect(valueFor('Your claim')).toBe('£696.40');
  });

  test('is not taken in euros again', async () => {
    await giveTheCharge('€200');

    expect(shown()).toContain('That isn’t the court’s currency');
  });
});

describe('in France', () => {
  test('the claim warns when the mediator’s year is near', async () => {
    await openClaim(demanded(FROM_PARIS), { today: '2027-10-01' });

    expect(shown()).toMatch(/Mediation must come first.*The last day is 16 Nov 2027/);
  });

  test('the claim says what follows once that year has passed', async () => {
    await openClaim(demanded(FROM_PARIS), { today: '2027-11-17' });

    expect(shown()).toMatch(/normally reject the case.*That year ended on 16 Nov 2027/);
  });

  test('the case starts by summons, and friends cannot sue together', async () => {
    await openClaim(demanded(FROM_PARIS));
    await listCourts('France');

    await tap('France');

    expect(shown()).toMatch(
      /commissaire de justice at your cost.*Only close family or partners can sue together/,
    );
  });
});

test('a statement of claim goes out as a PDF in the court’s language, with the court’s name as text', async () => {
  const phone = await openClaim(demanded());
  await listCourts('Spain');
  await tap('Spain');
  await preparePapers();

  await type('Name of the court (optional)', '<b>Madrid</b>');
  await tap('Print or share the PDF');

  expect(phone.sharedFiles()[0].content).toContain('Tribunal: &lt;b&gt;Madrid&lt;/b&gt;');
});

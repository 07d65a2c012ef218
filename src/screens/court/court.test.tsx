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
import { filed, inCourt, livingIn } from '../../../dev/samples/courtSteps';
import {
  badge,
  control,
  openClaim,
  restart,
  shown,
  tap,
  type,
  valueFor,
} from '../../../test/support/app';
import { passenger } from '../../../test/support/passenger';
import { recordPayment } from '../../../test/support/pursuing';
import { listCourts, preparePapers } from '../../../test/support/suing';
import { ENGLAND } from '../../utils/court/venues';

const TO_NEW_YORK = { from: 'LHR', to: 'JFK', airline: carrier('BA'), disruption: lateBy(300) };
const FROM_PARIS = { from: 'CDG', to: 'NCE', airline: carrier('AF') };

const demanded = (facts, extras) =>
  withHistory(buildClaim(facts, extras), ['2026-11-16', 'DEMAND']);
const sued = (...steps) =>
  withHistory(
    demanded(TO_NEW_YORK, { details: { address: '1 Sample Street' }, ...livingIn(ENGLAND) }),
    ['2026-12-20', filed({ fee: pounds(70), interest: pounds(4.1) })],
    ...steps,
  );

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

describe('a case in court', () => {
  test('its papers stay as they stood on the day of filing', async () => {
    await openClaim(sued());

    await tap('Your court case', 'Particulars of claim');

    expect(shown()).toContain('to 20 December 2026, which is £4.10');
  });

  test('its fee can be corrected', async () => {
    await openClaim(sued());

    await tap('Claim filed in court', /^Correct/);
    await type('Court fee you paid', '35');
    await tap('Save');

    expect(shown()).toContain('£559.10');
  });

  test('its filing can be removed and brought back', async () => {
    await openClaim(sued());

    await tap('Claim filed in court', /^Remove/);
    expect(badge()).toBe('Time to chase');
    await tap('Claim filed in court', /^Bring/);

    expect(badge()).toBe('In court');
  });

  test('an acknowledgment gives the airline 28 days from service', async () => {
    await openClaim(sued(['2026-12-28', inCourt({ kind: 'SERVED', answerBy: '2027-01-11' })]));

    await tap('Record what happened', 'Airline given more time', 'Save');

    expect(shown()).toContain('has until the end of 25 Jan');
  });

  test('a hearing is not saved without its day', async () => {
    await openClaim(sued());

    await tap('Your court case', 'Hearing day fixed', 'Save');

    expect(shown()).toContain('Choose the day that the court has fixed.');
  });

  test('a judgment for ten times the claim is queried before it is saved', async () => {
    await openClaim(sued());
    await tap('Your court case', 'Judgment for the passenger');

    await type('Total that the airline must pay', '5941');
    await tap('Save');

    expect(shown()).toMatch(/£5,941.*\?/);
  });

  test('a half-entered step outlasts a restart', async () => {
    const phone = await openClaim(sued());
    await tap('Your court case', 'Judgment for the passenger');
    await type('Total that the airline must pay', '601.50');

    await restart(phone);
    await tap('Finish recording the court step', 'Save');

    expect(shown()).toContain('to pay £601.50');
  });

  test('once it is paid, the passenger is asked to tell the court', async () => {
    await openClaim(sued());

    await recordPayment('594.10');

    expect(shown()).toMatch(/You were paid.*Tell the court/s);
  });

  test('its steps can be recorded without the unlock', async () => {
    await openClaim({ ...sued(), isFreeClaim: false });

    await tap('Your court case', 'Airline defended the claim', 'Save');

    expect(shown()).toContain('Wait to hear from the court');
  });

  test('it is still there after a restart', async () => {
    const phone = await openClaim(sued());
    await tap('Record the day it was served', 'Save');

    await restart(phone);

    expect(shown()).toContain('Wait for the airline’s answer');
  });
});

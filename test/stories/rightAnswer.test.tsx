import { control, openApp, shown, tap, type } from '../support/app';
import { passenger } from '../support/passenger';

async function readTheDemand() {
  await passenger.createClaim();
  await tap('Read the letter');
}

beforeEach(() => openApp());

test('a British Airways ticket on an American aircraft into Edinburgh is not covered', async () => {
  await passenger.enterRoute('JFK', 'Edinburgh');
  await tap('Next');
  expect(shown()).toContain('Who flew the aircraft?');

  await passenger.enterFlight({ airline: 'American', number: 'ba 1511' });
  await tap('Next', 'Next');
  await type('Hours', '26');
  await tap('Next', 'No reason given', 'See my result');

  expect(shown()).toContain('Not covered');
  expect(shown()).toContain('American Airlines flew this one');
  expect(shown()).toContain('The country you left from may have rules of its own');
});

test('doors opening at 00:36 on a flight due at 21:25 make 3 h 11 and €250', async () => {
  await passenger.startCheck({
    from: 'München',
    to: 'Hamburg',
    airline: 'Lufthansa',
    number: 'LH2082',
  });
  await tap('Next', 'Work it out for me');
  await type('Due to arrive', '2125');
  await type('Doors opened', '00:36');
  expect(shown()).toContain('That is 3 h 11 min late.');

  await tap('No', 'Next', 'No reason given', 'See my result');
  expect(shown()).toContain('€250 for 1 passenger, under EU law');

  await readTheDemand();
  expect(shown()).toMatch(/21:25 on 14 November 2026.*00:36 on 15 November 2026/);
});

test('a connection missed in Lisbon is judged by the delay in Rio: £520', async () => {
  await passenger.enterConnection('London City', 'Lisbon', 'GIG');
  await passenger.enterFlight({ airline: 'TAP', number: 'TP1329' });
  await tap('Next', 'Next');
  expect(shown()).toContain('Delay on reaching Rio de Janeiro');

  await passenger.enterLength(13 * 60 + 40);
  await tap('Next', 'No reason given', 'See my result');
  expect(shown()).toContain('£520 for 1 passenger, under UK law');

  await readTheDemand();
  expect(shown()).toContain('£520');
});

test('KLM answers for Delta’s first leg from New York: €600', async () => {
  await passenger.enterConnection('JFK', 'Amsterdam', 'Hamburg');
  await tap('No');
  await passenger.search('Airline, New York to Amsterdam', 'Delta');
  await passenger.search('Airline, Amsterdam to Hamburg', 'KLM');
  await tap('New York to Amsterdam');
  await type('Flight number', 'KL 6070');
  await passenger.pickDay('Day it was due to leave', '2026-11-14');
  await tap('Next', 'Next');
  await type('Hours', '5');
  await tap('Yes', 'Next', 'No reason given', 'See my result');
  expect(shown()).toContain('€600 for 1 passenger, under EU law');
  expect(shown()).toContain('Claim from KLM');

  await readTheDemand();
  expect(shown()).toContain('Koninklijke Luchtvaart Maatschappij N.V.');
  expect(shown()).toContain('C-367/20');
});

test('a downgrade from Nashville is worth £630, and an offer of £100 is declined', async () => {
  await passenger.startCheck({
    from: 'Nashville',
    to: 'LHR',
    airline: 'British Airways',
    number: 'BA222',
  });
  await tap('I was downgraded', 'Next', 'With money');
  await type('One passenger’s fare for that flight', '840');
  await tap('Next', 'See my result');
  expect(shown()).toContain('£630 for 1 passenger, under UK law');

  await passenger.createClaim();
  await passenger.markSent();
  await tap('They have answered', 'They made an offer', 'A sum of money');
  await type('Amount', '100');
  await tap('Save', 'Decline the offer');

  expect(shown()).toContain('£100');
  expect(shown()).toContain('£630');
  expect(control('Mark as sent')).toBeEnabled();
});

test('a flight cancelled five months ahead leads to the choice of refund or another flight', async () => {
  await passenger.enterRoute('Heathrow', 'Las Vegas');
  await tap('Next');
  await passenger.enterFlight({ airline: 'British Airways', number: 'BA275', day: '2027-06-08' });
  await tap('Yes', 'Next', 'Next');
  await type('Days of notice', '151');
  await tap('No, nothing was offered', 'A flight close to the one I booked', 'Next');
  await passenger.finishCheck({ reason: 'NONE' });
  expect(shown()).toContain('with that much notice it owes no compensation');
  expect(shown()).toContain('choose between a full refund and another flight');

  await tap('Stuck at the airport?');
  expect(shown()).toContain('Refund or another flight');
});

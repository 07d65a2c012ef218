import { buildBagClaim } from '../../../dev/samples/bags';
import {
  agreement,
  buildClaim,
  cancelled,
  carrier,
  cost,
  denied,
  downgraded,
  euros,
  lateBy,
  offer,
  payment,
  pounds,
  refusal,
  withHistory,
} from '../../../dev/samples/buildClaim';
import { filed } from '../../../dev/samples/courtSteps';
import {
  FROM_LONDON,
  letterText,
  sentClaim,
  UNDER_2027_LAW,
} from '../../../test/support/correspondence';
import { TO_FARO } from '../../../test/support/courtBrief';

const DAY = '2026-12-01';
const hotel = { costs: [cost('HOTEL', euros(80))] };
const INBOUND_CODE_SHARE = {
  from: 'JFK',
  via: ['AMS'],
  to: 'HAM',
  airline: carrier('DL'),
  legAirlines: [carrier('DL'), carrier('KL')],
  disruptedLeg: 0,
};

function rebuttalOf(ground, facts = {}, extras = {}) {
  const claim = buildClaim(facts, extras);
  const day = claim.createdOn;
  return letterText(withHistory(claim, [day, 'DEMAND'], [day, refusal(ground)]), 'REBUTTAL', day);
}

describe('a rebuttal', () => {
  test.each([
    ['CREW', 'C-156/22', {}],
    ['KNOCK_ON', 'directly caused', { reason: 'KNOCK_ON', earlierFlightReason: 'WEATHER' }],
    ['OPERATIONAL', 'proof of the cause', {}],
    ['UNDER_THREE_HOURS', 'C-452/13', {}],
    ['UNDER_THREE_HOURS', 'Article 2(x)', UNDER_2027_LAW],
    ['UNDER_THREE_HOURS', 'C-130/18', { disruption: cancelled() }],
    ['TOLD_AGENT', 'C-302/16', { disruption: cancelled() }],
    ['TOLD_AGENT', 'Article 5(5)', { ...UNDER_2027_LAW, disruption: cancelled() }],
    ['OTHER_AIRLINE', 'C-532/17', {}],
    ['OTHER_AIRLINE', 'C-367/20', INBOUND_CODE_SHARE],
    ['OUTSIDE_EUROPE', 'C-367/20', INBOUND_CODE_SHARE],
    ['OUTSIDE_EUROPE', 'C-537/17', { via: ['DXB'], to: 'BKK' }],
    ['TOO_LATE', 'C-139/11', {}],
    ['TOO_LATE', '(Dawson v Thomson Airways', FROM_LONDON],
    ['TOO_LATE', 'nine months that Article 7(9) allows', UNDER_2027_LAW],
    ['NO_BOARDING_PASS', 'C-756/18', {}],
    ['WEATHER', 'C-22/11', { disruption: denied() }],
    ['OTHER', 'C-584/18', { disruption: denied({ documentsWereValid: true }) }],
    ['CREW', 'Article 15a', UNDER_2027_LAW],
  ])('meets %s with "%s" where that fits the claim', (ground, words, facts) => {
    expect(rebuttalOf(ground, facts)).toContain(words);
  });

  test('holds the airline to the cause it gave on the day when the refusal names none', () => {
    expect(rebuttalOf('EXTRAORDINARY')).toMatch(/was a technical fault.*C-257\/14/);
  });

  test('points out a changed story, and answers the first one too', () => {
    expect(rebuttalOf('LIGHTNING')).toMatch(/given earlier was a technical fault.*C-257\/14/s);
  });

  test('counts a diverted flight’s delay to the end of the transfer, not to the doors', () => {
    const text = rebuttalOf('UNDER_THREE_HOURS', {
      disruption: { ...lateBy(200), divertedNearby: true },
    });

    expect(text).toContain('the delay runs to the end of the transfer');
    expect(text).not.toContain('leave the aircraft');
  });

  test('does not suggest that someone who gave up was on board', () => {
    const disruption = { ...lateBy(0), travelled: false, waitMinutes: 300 };

    expect(rebuttalOf('NO_BOARDING_PASS', { disruption }, hotel)).not.toContain('on board');
  });

  test('claims no right to care for a volunteer', () => {
    const refund = { costs: [cost('REFUND', euros(120))] };

    expect(
      rebuttalOf('WEATHER', { disruption: denied({ volunteered: true }) }, refund),
    ).not.toMatch(/\bcare\b/i);
  });

  test('asks for the provision when a downgrade is refused without a reason', () => {
    expect(rebuttalOf('NONE', { disruption: downgraded(euros(300)) })).toContain(
      'name the provision',
    );
  });

  test('quotes the airline’s case number', () => {
    expect(rebuttalOf('CREW', {}, { details: { caseNumber: '18822043' } })).toContain(
      'case number: 18822043',
    );
  });
});

describe('the answer to an offer', () => {
  test('declines miles and insists on money', () => {
    const miles = { type: 'OFFERED', offer: { kind: 'MILES', miles: 10000 }, note: '' };

    expect(letterText(withHistory(sentClaim(), [DAY, miles]), 'DECLINE_OFFER')).toMatch(
      /you offered 10,000 miles\. I decline them\..*Article 7\(3\)/,
    );
  });

  test('says what happened and how the sum arises, since it may be the first letter', () => {
    const claim = withHistory(buildClaim({ disruption: downgraded(euros(300)) }), [
      DAY,
      offer('LOWER_SUM', euros(20)),
    ]);

    expect(letterText(claim, 'DECLINE_OFFER')).toMatch(/lower class.*30% of the fare, or €90/s);
  });

  test('does not call expenses a fixed sum once the compensation is paid', () => {
    const claim = withHistory(
      sentClaim({}, hotel),
      [DAY, payment(euros(250))],
      [DAY, offer('LOWER_SUM', euros(50))],
    );

    expect(letterText(claim, 'DECLINE_OFFER')).not.toMatch(/fixed|Article 7/);
  });
});

test('the claim for the balance shows the sum due, what was paid and what is left', () => {
  const claim = withHistory(sentClaim({}, hotel), [DAY, payment(euros(125))]);

  expect(letterText(claim, 'BALANCE')).toMatch(
    /sets €250.*I received €125.*Compensation of €125 and expenses of €80 remain unpaid.*Please pay €205/s,
  );
});

test('chasing an agreed sum asks for that sum and reserves the rest', () => {
  const claim = withHistory(sentClaim({}, hotel), [DAY, agreement(euros(250))]);

  expect(letterText(claim, 'CHASE_AGREED')).toMatch(
    /On 1 December 2026 you agreed to pay €250.*Please pay €250 by.*I reserve the rest/s,
  );
});

test('an offer above the losses that were listed after it is chased, not declined', () => {
  const offered = withHistory(buildBagClaim({ receivedOn: '2026-12-03' }), [
    '2026-12-10',
    offer('LOWER_SUM', euros(50)),
  ]);
  const listed = { ...offered, costs: [cost('PURCHASES', euros(30))] };

  expect(letterText(listed, 'CHASE_AGREED')).toContain('I am still waiting for €30.');
});

test('an answer to an offer threatens no step that has been taken', () => {
  const claim = withHistory(
    buildClaim(TO_FARO),
    ['2026-12-01', filed({ fee: pounds(50) })],
    ['2026-12-10', offer('LOWER_SUM', pounds(200))],
  );

  const text = letterText(claim, 'DECLINE_OFFER', '2027-01-08');

  expect(text).toMatch(/Please pay £400.*I will go on with the court proceedings/s);
});

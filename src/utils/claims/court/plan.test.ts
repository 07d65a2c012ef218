import { buildBagClaim } from '../../../../dev/samples/bags';
import {
  agreement,
  buildClaim,
  cancelled,
  carrier,
  cost,
  decision,
  euros,
  lateBy,
  payment,
  pounds,
  refusal,
  withHistory,
} from '../../../../dev/samples/buildClaim';
import { livingIn } from '../../../../dev/samples/courtSteps';
import { ENGLAND } from '../../court/venues';
import { wordsFor } from '../../i18n/words';
import { courtsFor, doubtAboutSuing } from './dispute';
import { lacksCharges, planAt } from './plan';

const TODAY = '2027-01-08';
const TO_NEW_YORK = { from: 'LHR', to: 'JFK', airline: carrier('BA'), disruption: lateBy(300) };

const plan = (claim, venue) => planAt(claim, { venue, procedure: null }, TODAY);

describe('a cost in another currency', () => {
  const hotel = cost('HOTEL', euros(200), { paidOn: '2026-11-15' });
  const charges = [{ itemId: hotel.id, price: euros(200), charged: pounds(176) }];
  const claim = buildClaim(TO_NEW_YORK, { costs: [hotel], ...livingIn(ENGLAND, { charges }) });

  test('leaves the fee unknown until the passenger says what their bank charged', () => {
    expect(plan({ ...claim, ...livingIn(ENGLAND) }, ENGLAND).quote).toBeNull();
  });

  test('counts as what the bank charged', () => {
    expect(plan(claim, ENGLAND).sums).toEqual([pounds(696)]);
  });

  test('counts in part when it is partly repaid', () => {
    const partPaid = withHistory(claim, ['2026-12-01', payment(euros(50), [hotel.id])]);

    expect(plan(partPaid, ENGLAND).sums).toEqual([pounds(652)]);
  });

  test('is asked about again when its price is corrected', () => {
    expect(
      lacksCharges(plan({ ...claim, costs: [{ ...hotel, amount: euros(220) }] }, ENGLAND)),
    ).toBe(true);
  });
});

describe('interest runs', () => {
  const demanded = withHistory(buildClaim({}, livingIn('DE')), ['2026-11-16', 'DEMAND']);

  test('in England from the day the last cost was paid', () => {
    const costs = [cost('HOTEL', pounds(90), { paidOn: '2026-11-17' })];

    expect(
      plan(buildClaim(TO_NEW_YORK, { costs, ...livingIn(ENGLAND) }), ENGLAND).interestFrom,
    ).toBe('2026-11-17');
  });

  test('in England from the flight, where no cost has a day', () => {
    const claim = buildClaim(TO_NEW_YORK, {
      costs: [cost('HOTEL', pounds(90))],
      ...livingIn(ENGLAND),
    });

    expect(plan(claim, ENGLAND).interestFrom).toBe('2026-11-14');
  });

  test('in Spain from the demand', () => {
    expect(plan(demanded, 'ES').interestFrom).toBe('2026-11-16');
  });

  test('in Germany from the day after the demand’s last', () => {
    expect(plan(demanded, 'DE').interestFrom).toBe('2026-12-01');
  });

  test('only from a letter that asked for the whole sum', () => {
    const withHotel = withHistory({ ...demanded, costs: [cost('HOTEL', euros(90))] }, [
      '2026-12-10',
      'BALANCE',
    ]);

    expect(plan(withHotel, 'ES').interestFrom).toBe('2026-12-10');
  });
});

test('a sum over the European limit goes by the national procedure', () => {
  const claim = buildClaim({}, { costs: [cost('HOTEL', euros(4750.01))], ...livingIn('DE') });

  expect(plan(claim, 'ES').procedures).toEqual(['JUICIO_VERBAL']);
});

test('a claim for costs alone can go to the other law’s court too', () => {
  const facts = {
    from: 'FAO',
    to: 'LGW',
    airline: carrier('U2'),
    disruption: cancelled({ noticeDays: 30 }),
  };
  const claim = buildClaim(facts, { costs: [cost('HOTEL', euros(90))], ...livingIn(ENGLAND) });

  expect(courtsFor(claim, TODAY).map(({ law }) => law)).toEqual(['UK', 'EU']);
});

describe('the doubt about suing', () => {
  const doubt = (facts, ...steps) =>
    doubtAboutSuing(withHistory(buildClaim(facts), ...steps), wordsFor('en'), TODAY);

  test.each([
    [null, {}, []],
    ['WEAK', { reason: 'BIRD_STRIKE' }, []],
    ['REFUSAL_HOLDS', {}, [['2026-12-01', refusal('BIRD_STRIKE')]]],
    ['DECIDED_AGAINST', {}, [['2026-12-01', decision(false)]]],
  ])('is %s for %j after %j', (expected, facts, steps) => {
    expect(doubt({ reason: 'NONE', ...facts }, ...steps)).toBe(expected);
  });

  test.each([
    ['2026-12-08', null],
    ['2026-12-09', 'TOLD_LATE'],
  ])('over a bag damaged on 1 December and complained of on %s is %s', (day, expected) => {
    const claim = buildBagClaim(
      { harms: ['DAMAGED'], receivedOn: '2026-12-01' },
      { costs: [cost('REPAIR', euros(90))] },
    );

    expect(doubtAboutSuing(withHistory(claim, [day, 'BAG_DAMAGED']), wordsFor('en'), TODAY)).toBe(
      expected,
    );
  });

  test('over damage is not ended by a letter sent before the bag was back', () => {
    const costs = [cost('REPAIR', euros(90))];
    const missing = withHistory(buildBagClaim({}, { costs }), ['2026-12-01', 'BAG_MISSING']);
    const { matter } = buildBagClaim({ harms: ['LATE', 'DAMAGED'], receivedOn: '2026-12-05' });

    expect(doubtAboutSuing({ ...missing, matter }, wordsFor('en'), TODAY)).toBe('TOLD_LATE');
  });

  test('ends when the airline agrees to pay', () => {
    expect(doubt({ reason: 'BIRD_STRIKE' }, ['2026-12-01', agreement(euros(250))])).toBeNull();
  });
});

test('what Northern Ireland wants tried first is given as unknown', () => {
  const claim = buildClaim({ from: 'BFS', to: 'FAO', airline: carrier('U2') }, livingIn('GB-NIR'));

  expect(planAt(claim, { venue: 'GB-NIR', procedure: null }, '2027-01-08').court.first).toBe(
    'UNKNOWN',
  );
});

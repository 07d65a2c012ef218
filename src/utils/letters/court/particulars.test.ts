import { buildClaim, cost, payment, pounds, withHistory } from '../../../../dev/samples/buildClaim';
import { livingIn } from '../../../../dev/samples/courtSteps';
import { brief, TO_FARO } from '../../../../test/support/courtBrief';
import { ENGLAND } from '../../court/venues';
import { particularsOfClaim } from './particulars';

describe('particulars of claim', () => {
  const particulars = claim => particularsOfClaim(brief(claim, ENGLAND));

  test('state the Act, the rate, the dates, the interest and its daily amount', () => {
    expect(particulars(buildClaim(TO_FARO, livingIn(ENGLAND)))).toContain(
      'I claim interest under section 69 of the County Courts Act 1984 at 8% a year on £350 from 14 November 2026 to 8 January 2027, which is £4.22, and then £0.08 a day',
    );
  });

  test('leave out compensation that has been paid', () => {
    const claim = buildClaim(TO_FARO, { costs: [cost('HOTEL', pounds(90))], ...livingIn(ENGLAND) });

    const text = particulars(withHistory(claim, ['2026-12-01', payment(pounds(350))]));

    expect(text).not.toContain('£350');
    expect(text).toContain('The defendant owes £90');
  });

  test('give credit for part of the compensation', () => {
    const claim = withHistory(buildClaim(TO_FARO, livingIn(ENGLAND)), [
      '2026-12-01',
      payment(pounds(100)),
    ]);

    expect(particulars(claim)).toMatch(/£350.*£100 of the compensation has been paid.*owes £250/);
  });

  test('fit with nine long names and sixty costs, and keep the sum and the interest', () => {
    const claim = buildClaim(
      { ...TO_FARO, passengers: 9 },
      {
        details: {
          passengerNames: Array(9).fill('N'.repeat(80)),
          bookingRef: 'R'.repeat(30),
          caseNumber: 'C'.repeat(30),
        },
        costs: Array.from({ length: 60 }, () =>
          cost('MEALS', pounds(11.11), { description: 'D'.repeat(80) }),
        ),
        ...livingIn(ENGLAND),
      },
    );

    expect(particulars(claim).length).toBeLessThanOrEqual(1080);
    expect(particulars(claim)).toMatch(/9 passengers.*owes £3,816\.60.*a day until judgment/);
  });
});

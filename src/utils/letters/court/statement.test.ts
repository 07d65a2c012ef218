import {
  buildClaim,
  carrier,
  cost,
  euros,
  pounds,
  withHistory,
} from '../../../../dev/samples/buildClaim';
import { livingIn } from '../../../../dev/samples/courtSteps';
import { brief } from '../../../../test/support/courtBrief';
import { toText } from '../../documents/toText';
import { statementOfClaim } from './statement';

describe('a statement of claim', () => {
  const statement = (facts, venue, extras = {}) => {
    const claim = withHistory(buildClaim(facts, { ...livingIn(venue), ...extras }), [
      '2026-11-16',
      'DEMAND',
    ]);
    return toText(statementOfClaim(brief(claim, venue)));
  };

  test('gives interest as a figure in Austria, whose rate is known', () => {
    expect(statement({ from: 'VIE', to: 'MAD', airline: carrier('OS') }, 'AT')).toContain(
      'Up to 8 January 2027 it comes to €1.67, and it now runs at 4% a year',
    );
  });

  test('asks for statutory interest without a figure in Spain', () => {
    const text = statement({}, 'ES');

    expect(text).toContain(
      'I claim statutory interest on €250 from 16 November 2026 until payment. I also claim',
    );
  });

  test('for a child is signed by the parent alone', () => {
    const details = { passengerNames: ['Mia Ruiz'], parent: 'Ana Ruiz' };

    expect(statement({}, 'ES', { details }).match(/(?<=Signature and date: _+\n).*/g)).toEqual([
      'Ana Ruiz',
    ]);
  });

  test('shows how a foreign cost became part of the one sum', () => {
    const taxi = cost('TRANSPORT', pounds(40));
    const charges = [{ itemId: taxi.id, price: pounds(40), charged: euros(47.1) }];

    expect(statement({}, 'ES', { costs: [taxi], ...livingIn('ES', { charges }) })).toContain(
      'At my bank’s rate, £40 is €47.10. The sum claimed is €297.10.',
    );
  });
});

import { buildClaim, withHistory } from '../../../../dev/samples/buildClaim';
import { livingIn } from '../../../../dev/samples/courtSteps';
import { brief } from '../../../../test/support/courtBrief';
import { formA } from './formA';

describe('Form A', () => {
  const details = { address: 'Lindenstraße 4\n10969 Berlin\nGermany' };
  const claim = withHistory(
    buildClaim({ from: 'BER', to: 'MAD' }, { details, ...livingIn('DE') }),
    ['2026-11-16', 'DEMAND'],
  );
  const answers = (venue, language) =>
    Object.fromEntries(
      formA(brief(claim, venue, { language })).map(({ number, answer }) => [number, answer]),
    );

  test('gives the parties, the countries, the sum and the first day of interest', () => {
    expect(answers('ES', 'es')).toMatchObject({
      '2.3, 2.4': 'Lindenstraße 4\n10969 Berlin',
      '3.3, 3.4': 'Calle Martínez Villergas 49\n28027 Madrid',
      5.1: 'Alemania',
      5.2: 'España',
      5.3: 'España',
      '7.1.1': '400',
      '7.1.2': 'EUR',
      '7.4.2': '16 de noviembre de 2026',
    });
  });

  test.each([
    ['DE', ['4.4']],
    ['ES', ['4.1', '4.4']],
  ])('for the court in %s ticks the grounds %j, and never the consumer’s home', (venue, ticks) => {
    expect(Object.keys(answers(venue)).filter(number => number.startsWith('4.'))).toEqual(ticks);
  });

  test('asks for the certificate only where the airline is abroad', () => {
    expect(['11.1' in answers('DE'), '11.1' in answers('ES')]).toEqual([true, false]);
  });
});

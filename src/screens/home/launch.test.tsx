import { buildClaim, withHistory } from '../../../dev/samples/buildClaim';
import { openApp, shown } from '../../../test/support/app';
import * as airports from '../../utils/directory/airports';

test('Home shows its claims without asking for the airport table', async () => {
  const claim = withHistory(buildClaim(), ['2026-12-01', 'DEMAND']);
  const ways = Object.keys(airports).map(name => jest.spyOn(airports, name));

  await openApp({ claims: [claim] });

  expect(shown()).toContain('Madrid');
  expect(ways.flatMap(way => way.mock.calls)).toEqual([]);
});

import { checkFlight } from '../../src/utils/flight/rules/checkFlight';
import amendedAndDowngraded from './amendedAndDowngraded.json';
import flights from './flights.json';

test.each([...flights, ...amendedAndDowngraded])('$id ($basis)', ({ facts, today, expected }) => {
  const verdict = checkFlight(facts, today);

  expect({ ...verdict, weak: verdict.strength === 'WEAK' }).toMatchObject(expected);
});

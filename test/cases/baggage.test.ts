import { checkBaggage } from '../../src/utils/baggage/rules/checkBaggage';
import bags from './bags.json';

test.each(bags)('$id ($basis)', ({ facts, today, expected }) => {
  expect(checkBaggage(facts, today)).toEqual(expected);
});

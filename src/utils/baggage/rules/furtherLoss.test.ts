import { RULE_SET_IDS } from '../../flight/rules/ruleSets';
import { isSetOffCompulsory } from './furtherLoss';

test('only the amended EU law makes a court set the fixed sum off', () => {
  expect(RULE_SET_IDS.filter(ruleSet => isSetOffCompulsory({ ruleSet }))).toEqual(['EU_2027']);
});

import { buildClaim, withHistory } from '../../../dev/samples/buildClaim';
import { onPhone, openClaim, spokenDuring, tap } from '../../../test/support/app';

const sent = withHistory(buildClaim(), ['2027-01-04', 'DEMAND']);

test('a change on the screen in front is spoken', async () => {
  const phone = await openClaim(sent);

  const spoken = await spokenDuring(() => onPhone(() => phone.advanceDays(14)));

  expect(spoken).toEqual(['Send a final notice']);
});

test('a change on a covered screen waits until that screen is in front', async () => {
  const phone = await openClaim(sent);
  await tap('Letters');

  expect(await spokenDuring(() => onPhone(() => phone.advanceDays(14)))).toEqual([]);
  expect(await spokenDuring(() => tap('Back'))).toEqual(['Send a final notice']);
});

test('coming back to a screen repeats nothing', async () => {
  await openClaim(sent);

  expect(await spokenDuring(() => tap('Letters', 'Back'))).toEqual([]);
});

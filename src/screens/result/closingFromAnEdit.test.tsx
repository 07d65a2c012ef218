import { refusal, withHistory } from '../../../dev/samples/buildClaim';
import { badge, openClaim, tap } from '../../../test/support/app';
import { sentClaim } from '../../../test/support/correspondence';
import { passenger } from '../../../test/support/passenger';

test('closing from an edit follows a step that a flight west has put in tomorrow', async () => {
  const claim = withHistory(sentClaim(), ['2027-01-09', refusal('CREW')]);
  await openClaim(claim, { today: '2027-01-08' });
  await tap('More actions', 'Edit the flight', 'Next', 'Next', 'Next');
  await passenger.enterDelay(20);

  await tap('Next', 'See my result', 'Close claim');

  expect(badge()).toBe('Closed');
});

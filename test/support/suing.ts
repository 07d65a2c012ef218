import { tap, type } from './app';
import { passenger } from './passenger';

/** From the first court screen to its list. `hasChild` answers the question that England adds. */
export async function liveIn(home, { hasChild = false } = {}) {
  await passenger.search('Where do you live?', home);
  await passenger.answerIfAsked(
    'Is any passenger on this claim under 18?',
    hasChild ? 'Yes' : 'No',
  );
}

/** From the claim's own screen to the list of courts. */
export async function listCourts(home, answers) {
  await tap('Take it further', 'Go to court');
  await liveIn(home, answers);
}

/** From a court's screen, for one passenger who has not given their address yet. */
export async function preparePapers() {
  await tap('Prepare the papers');
  await type('Your postal address', '1 Sample Street');
  await tap('Save');
}

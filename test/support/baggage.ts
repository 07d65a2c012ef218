import { tap } from './app';
import { passenger } from './passenger';

/** From Home to the questions about the bag. */
export async function startBagCheck(flight = {}) {
  await passenger.startCheck(flight);
  await tap('My bag was late, lost or damaged', 'Next');
}

/** From Home to the question whether it was reported. */
export async function describeMissingBag(flight = {}) {
  await startBagCheck(flight);
  await tap('No, it is still missing', 'Next');
}

/** The same, for a bag that came off the belt damaged. */
export async function describeDamagedBag(flight = {}) {
  await startBagCheck(flight);
  await tap('Yes, I have it', 'It was damaged', 'Next');
}

import { tap } from '../support/app';

// Each of these starts and ends on the claim's own screen.

export const emailTheAirline = () => tap(/^Read the /, 'Email', 'Not yet', 'Back');

export const makeAPdf = () => tap('Read the letter', 'PDF', 'Not yet', 'Back');

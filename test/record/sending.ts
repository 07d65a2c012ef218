import { tap } from '../support/app';

// Each of these starts and ends on the claim's own screen.

export const emailTheAirline = () => tap('Email the airline');

export const makeAPdf = () => tap('Read the letter', 'PDF', 'Back');

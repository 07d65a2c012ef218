import type { Language } from '../../src/utils/i18n/languages';
import type { PreviewPage } from './preview';
import { bagStops } from './tourOfBags';
import { claimStops } from './tourOfClaims';
import { courtStops } from './tourOfCourt';
import { documentStops } from './tourOfDocuments';
import { letterStops } from './tourOfLetters';
import { passStops } from './tourOfPasses';
import { settingsStops } from './tourOfSettings';
import { recordStops } from './tourOfTheRecord';
import { wizardStops } from './tourOfTheWizard';
import { travellerOn, type Traveller } from './traveller';

export const TOUR_DAY = new Date('2027-01-08T10:00:00');

export type Tour = Traveller & {
  preview: PreviewPage;
  language: Language;
  stop(name: string): Promise<void>;
};

/** Visits every screen and state, and calls `stop` at each. The page must open on `TOUR_DAY`. */
export async function takeTour(preview: PreviewPage, language: Language, stop: Tour['stop']) {
  const tour = { ...travellerOn(preview, language), preview, language, stop };
  for (const visit of [
    ...passStops,
    ...wizardStops,
    ...bagStops,
    ...claimStops,
    ...documentStops,
    ...recordStops,
    ...settingsStops,
    ...letterStops,
    ...courtStops,
  ]) {
    await visit(tour);
    await tour.startAfresh();
  }
}

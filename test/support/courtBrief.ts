import { cancelled, carrier } from '../../dev/samples/buildClaim';
import { planAt } from '../../src/utils/claims/court/plan';
import { courtBriefFor } from '../../src/utils/letters/court/parts';

export const TODAY = '2027-01-08';
export const TO_FARO = { from: 'LTN', to: 'FAO', airline: carrier('W9'), disruption: cancelled() };

export function brief(claim, venue, { procedure = null, language = 'en' } = {}) {
  const plan = planAt(claim, { venue, procedure }, TODAY);
  return courtBriefFor(claim, plan, '', { language, date: TODAY, intervalDays: 14 });
}

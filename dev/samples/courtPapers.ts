import type { CalendarDay } from '../../src/utils/calendar/days';
import type { Claim } from '../../src/utils/claims/claim';
import { courtsFor, otherLawAt } from '../../src/utils/claims/court/dispute';
import { lacksCharges, planFor } from '../../src/utils/claims/court/plan';
import { paperFor } from '../../src/utils/court/procedures';
import { toText } from '../../src/utils/documents/toText';
import type { Language } from '../../src/utils/i18n/languages';
import { formA } from '../../src/utils/letters/court/formA';
import { particularsOfClaim } from '../../src/utils/letters/court/particulars';
import { courtBriefFor, type CourtBrief } from '../../src/utils/letters/court/parts';
import { statementOfClaim } from '../../src/utils/letters/court/statement';

/** The text of the paper for each procedure that is open to the claim as it stands. */
export function everyCourtPaper(claim: Claim, language: Language, date: CalendarDay) {
  const plans = courtsFor(claim, date)
    .filter(court => !otherLawAt(claim, court))
    .flatMap(court =>
      [null, ...court.procedures.slice(1)].map(id => planFor(claim, court, id, date)),
    )
    .filter(plan => !lacksCharges(plan));
  return plans.map(plan => {
    const paper = paperFor(plan.procedure);
    const brief = courtBriefFor(claim, plan, '', { language, date, intervalDays: 14 });
    return { paper, plan, text: AS_TEXT[paper](brief) };
  });
}

const AS_TEXT = {
  PARTICULARS: particularsOfClaim,
  STATEMENT: (brief: CourtBrief) => toText(statementOfClaim(brief)),
  FORM_A: (brief: CourtBrief) =>
    formA(brief)
      .map(({ number, answer }) => `${number} ${answer ?? ''}`)
      .join('\n'),
};

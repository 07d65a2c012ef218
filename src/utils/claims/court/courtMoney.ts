import type { CourtStep } from '../../court/courtSteps';
import { procedureOf } from '../../court/procedures';
import type { Money } from '../../money/money';
import { courtItem, isCourtItem, type CourtBalance } from '../items';
import { Ledger } from '../ledger';

/**
 * What a step in court does to the money. A judgment's sum takes the place of all that was open.
 * Without one, interest and fees outlast the case only where the airline has `agreed` to pay them.
 */
export function enterInLedger(step: CourtStep, ledger: Ledger, agreed: string[] = []): void {
  const add = (balance: CourtBalance, amount: Money | null) => {
    if (amount) ledger.add(courtItem(balance, amount));
  };

  switch (step.kind) {
    case 'FILED':
      add('INTEREST', step.interest);
      return add(
        'COURT_FEES',
        step.procedure && procedureOf(step.procedure).feeIsLost ? null : step.fee,
      );
    case 'DEFENDED':
    case 'MEDIATION':
    case 'HEARING':
    case 'ENFORCEMENT':
      return add('COURT_FEES', step.fee);
    case 'WON':
      return ledger.mergeInto(courtItem('JUDGMENT', step.sum));
    case 'SET_ASIDE':
      return ledger.unmerge();
    case 'LOST':
    case 'ENDED':
      ledger.unmerge();
      return ledger.writeOff(
        ledger.items().filter(item => isCourtItem(item) && !agreed.includes(item.id)),
      );
    case 'SERVED':
    case 'MORE_TIME':
    case 'JUDGMENT_ASKED':
      return;
  }
}

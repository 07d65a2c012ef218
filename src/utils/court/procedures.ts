import courts from '../../../assets/data/courts.json';
import type { Period } from '../calendar/periods';
import type { Texts } from '../i18n/texts';
import { Words } from '../i18n/words';
import type { FeeScale } from './fees';

export type ProcedureId = keyof typeof courts.procedures;

export type Condition =
  | 'ADULTS'
  | 'CHILDREN'
  | 'LOCAL_AIRLINES'
  | 'FOREIGN_AIRLINES'
  | 'LOCAL_PASSENGERS'
  | 'CROSS_BORDER'
  | 'REGULATION'
  | 'MONTREAL';

/** Sums are in the venue's currency. What is not sourced is left out, and shown as missing. */
export type Procedure = {
  url: string | null;
  onlyFor: Condition[];
  paper: 'PARTICULARS' | 'FORM_A' | 'STATEMENT';
  upTo: number;
  /** Above this, a lawyer is needed. */
  aloneUpTo?: number;
  fee?: FeeScale;
  feeCountsInterest?: boolean;
  /** The winner does not get the fee back. */
  feeIsLost?: boolean;
  hearingFee?: FeeScale;
  answerWithin?: Period;
  answerFromAbroad?: Period;
  answerIfAcknowledged?: Period;
  /** The airline's silence decides the case without a request from the passenger. */
  decidesUnasked?: boolean;
  /** The text that says how to ask for judgment on that silence. */
  onSilence?: keyof Texts['court']['silence'];
  /** The case lapses unless the passenger asks in time. */
  askForJudgment?: { within: Period; from: 'SERVICE' | 'ANSWER_DAY' };
};

const PROCEDURES = courts.procedures as Record<ProcedureId, Procedure>;

export const PROCEDURE_IDS = Object.keys(PROCEDURES) as ProcedureId[];

export function procedureOf(id: ProcedureId): Procedure {
  return PROCEDURES[id];
}

export function paperFor(id: ProcedureId | null): Procedure['paper'] {
  return id ? procedureOf(id).paper : 'STATEMENT';
}

export function procedureName({ t }: Words, id: ProcedureId | null): string {
  return t(id ? `courts.procedures.${id}.name` : 'court.noProcedure.name');
}

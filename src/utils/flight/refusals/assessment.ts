import type refusalTexts from '../../../../assets/locales/en/refusal.json';
import type { RulingId } from '../../directory/rulings';
import type { Point } from '../../law/points';
import type { Reason } from '../../terms/grounds';
import type { Holds } from '../../terms/pleading';

/** Each has a line of advice and a passage for the rebuttal. */
export type Answer = keyof typeof refusalTexts.answers;

export type Assessment = { holds: Holds; points: Point[] } & (
  | {
      answer: Answer;
      /** A ruling that went the airline's way. Our advice cites it, and the letter does not. */
      against?: RulingId;
    }
  | { answer: 'CAUSE'; cause: Reason }
);

export function doesNotHold(answer: Answer, ...points: Point[]): Assessment {
  return { holds: 'NO', answer, points };
}

export function mayHold(answer: Answer, ...points: Point[]): Assessment {
  return { holds: 'MAYBE', answer, points };
}

import type { CalendarDay } from '../calendar/days';
import { present } from '../present';
import { REASONS, VAGUE_GROUNDS, type Ground } from '../terms/grounds';
import type { Holds } from '../terms/pleading';
import type { Standing } from '../terms/standing';
import type { Grounds } from '../terms/terms';
import type { MontrealMatter } from './matters';
import { wasDamaged, type BaggageFacts } from './rules/facts';
import { isLost, missedEvery, missedOnlyDamage, noticesOf, type Notice } from './rules/notices';

/** Each has a line of advice and a passage for the rebuttal, under `montreal.answers`. */
const HOLDS_BY_ANSWER = {
  WAS_REPORTED: 'NO',
  WRITING_IS_ENOUGH: 'NO',
  ONLY_A_PRESUMPTION: 'MAYBE',
  NO_PERIOD_RUNS: 'NO',
  NOTICE_IN_TIME: 'NO',
  DELAY_IN_TIME: 'MAYBE',
  NOTICE_MISSED: 'PROBABLY',
  WITHIN_TWO_YEARS: 'NO',
  OUT_OF_TIME: 'PROBABLY',
  ANY_PROOF: 'NO',
  TERMS_ARE_VOID: 'NO',
  OWN_CARELESSNESS: 'MAYBE',
  CAUSED_BY_DELAY: 'MAYBE',
  IN_ITS_CHARGE: 'NO',
  AGENTS_COUNT: 'NO',
  FIRST_OR_LAST: 'NO',
  ITS_OWN_FLIGHT: 'NO',
  NO_EXCUSE: 'NO',
  PROVE_MEASURES: 'MAYBE',
  OWN_DEFECT: 'MAYBE',
  NOT_THE_INSURER: 'NO',
  ANOTHER_LAW: 'NO',
  NAME_THE_RULE: 'MAYBE',
} as const satisfies Record<string, Holds>;
export type Answer = keyof typeof HOLDS_BY_ANSWER;

/** The airline's best point decides. */
export function holdsAgainst(answers: Answer[]): Holds {
  const each = answers.map(answer => HOLDS_BY_ANSWER[answer]);
  return (['PROBABLY', 'MAYBE'] as const).find(holds => each.includes(holds)) ?? 'NO';
}

export function bagGrounds(facts: BaggageFacts): Grounds {
  return {
    causes: ['HANDLER', 'EXTRAORDINARY', 'NONE', 'UNCHANGED', 'OTHER'],
    objections: present<Ground>([
      'NO_AIRPORT_REPORT',
      'TOO_LATE',
      'NO_RECEIPTS',
      'OWN_LIMIT',
      'VALUABLES_EXCLUDED',
      facts.harms.includes('DAMAGED') && 'WEAR_AND_TEAR',
      'OTHER_AIRLINE',
      'ASK_INSURER',
    ]),
  };
}

export const DELAY_GROUNDS: Grounds = {
  causes: [...VAGUE_GROUNDS, ...REASONS],
  objections: [
    'LOSS_EXCLUDED',
    'OUTSIDE_EUROPE',
    'UNDER_THREE_HOURS',
    'TOO_LATE',
    'NO_RECEIPTS',
    'OTHER_AIRLINE',
    'ASK_INSURER',
  ],
};

/** Where the Convention is not confirmed, we do not know the rules well enough to argue them. */
export function answersTo(ground: Ground, matter: MontrealMatter, standing: Standing): Answer[] {
  const { limits } = matter;
  if (limits.cover === 'UNCONFIRMED') return ['NAME_THE_RULE'];
  if (ground === 'TOO_LATE' && standing.today > limits.sueBy) return ['OUT_OF_TIME'];

  switch (ground) {
    case 'NO_RECEIPTS':
      return ['ANY_PROOF'];
    case 'OWN_LIMIT':
      return ['TERMS_ARE_VOID'];
    case 'ASK_INSURER':
      return ['NOT_THE_INSURER'];
    case 'NONE':
    case 'OTHER':
      return ['NAME_THE_RULE'];
    default:
      return matter.kind === 'BAGGAGE'
        ? answersOnBag(ground, matter.facts, standing)
        : answersOnDelay(ground);
  }
}

function answersOnBag(
  ground: Ground,
  facts: BaggageFacts,
  { today, complaintsSent }: Standing,
): Answer[] {
  const notices = noticesOf(facts, complaintsSent);
  const isLostOrDamaged = isLost(facts, today) || wasDamaged(facts);
  const isLate = !isLost(facts, today) && facts.harms.includes('LATE');
  switch (ground) {
    case 'NO_AIRPORT_REPORT':
      return noAirportReport(facts, notices, today);
    case 'TOO_LATE':
      return [tooLate(notices, today)];
    case 'VALUABLES_EXCLUDED':
      return ['TERMS_ARE_VOID', 'OWN_CARELESSNESS'];
    case 'HANDLER':
      return present<Answer>([isLostOrDamaged && 'IN_ITS_CHARGE', isLate && 'AGENTS_COUNT']);
    case 'EXTRAORDINARY':
      return present<Answer>([isLostOrDamaged && 'NO_EXCUSE', isLate && 'PROVE_MEASURES']);
    case 'OTHER_AIRLINE':
      return ['FIRST_OR_LAST'];
    case 'WEAR_AND_TEAR':
      return ['OWN_DEFECT'];
    default:
      return ['NAME_THE_RULE'];
  }
}

function noAirportReport(facts: BaggageFacts, notices: Notice[], today: CalendarDay): Answer[] {
  if (missedEvery(notices, today)) return ['NOTICE_MISSED'];
  const wasTakenInSilence = notices.some(
    ({ of, givenOn }) => of === 'DAMAGE' && givenOn !== facts.receivedOn,
  );
  return present<Answer>([
    facts.complainedAtAirport ? 'WAS_REPORTED' : 'WRITING_IS_ENOUGH',
    wasTakenInSilence && 'ONLY_A_PRESUMPTION',
  ]);
}

function tooLate(notices: Notice[], today: CalendarDay): Answer {
  if (notices.length === 0) return 'NO_PERIOD_RUNS';
  if (missedEvery(notices, today)) return 'NOTICE_MISSED';
  return missedOnlyDamage(notices, today) ? 'DELAY_IN_TIME' : 'NOTICE_IN_TIME';
}

function answersOnDelay(ground: Ground): Answer[] {
  switch (ground) {
    case 'LOSS_EXCLUDED':
      return ['TERMS_ARE_VOID', 'CAUSED_BY_DELAY'];
    case 'OUTSIDE_EUROPE':
    case 'UNDER_THREE_HOURS':
      return ['ANOTHER_LAW'];
    case 'TOO_LATE':
      return ['WITHIN_TWO_YEARS'];
    case 'OTHER_AIRLINE':
      return ['ITS_OWN_FLIGHT'];
    default:
      return [DELAY_GROUNDS.causes.includes(ground) ? 'PROVE_MEASURES' : 'NAME_THE_RULE'];
  }
}

import type { CalendarDay } from '../../calendar/days';
import type { Regime } from '../../law/regime';

export const BANDS = ['B1', 'B2', 'B3'] as const;
export type Band = (typeof BANDS)[number];

/** Article 7(1), the same under every rule set. The top band has no end. */
export const BAND_ENDS_KM = { B1: 1500, B2: 3500 };
/** The point of Articles 7(1) and 10(2) that sets each band's sum. */
export const BAND_POINTS: Record<Band, string> = { B1: '(a)', B2: '(b)', B3: '(c)' };
/** Article 10(2), the same under every rule set. */
export const DOWNGRADE_PERCENT: Record<Band, number> = { B1: 30, B2: 50, B3: 75 };

/** Article 5, the same under every rule set. */
export const ENOUGH_NOTICE_DAYS = 14;

/** Our own caution, not the law's: a claim this near its deadline is at best Moderate. */
export const DEADLINE_IS_NEAR_DAYS = 60;

export const RULE_SET_IDS = ['EU_2004', 'EU_2027', 'UK_2021', 'UK_2023'] as const;
export type RuleSetId = (typeof RULE_SET_IDS)[number];

type NoticeTier = { fromDays: number; earlyByAtMostMinutes: number; lateByUnderMinutes: number };

/** One text of the law: its thresholds, each beside the article that sets it. */
export type RuleSet = {
  id: RuleSetId;
  regime: Regime;
  appliesFrom: CalendarDay;
  /** A later text that says nothing of the flights before it. */
  overtakenBy: RuleSetId | null;
  scope: { article: string; excludesGreenlandConnections: boolean; partnersAnswer: boolean };
  sums: { article: string; currency: string; byBand: Record<Band, number>; capInEurope: boolean };
  delay: {
    /** Null where the right rests on Sturgeon and not on the text. */
    article: string | null;
    connectionArticle: string | null;
    fromMinutes: number;
    topBandHalvedUpToMinutes: number;
    endsWhen: 'DOORS_OPEN' | 'PARKED';
  };
  cancellation: { article: string };
  notice: {
    article: string;
    proofArticle: string;
    /** Counted back from the time of departure, and not in calendar days. */
    runsToTheHour: boolean;
    enoughDays: number;
    tiers: NoticeTier[];
  };
  deniedBoarding: { article: string; groundsArticle: string; isDueAtOnce: boolean };
  volunteers: { article: string; keepTheSum: boolean };
  halving: { article: string; replacementLateUpToMinutes: Partial<Record<Band, number>> };
  earlierReplacement: {
    article: string;
    overMinutes: number;
    cuts: { underMinutes: number; percent: number }[];
  } | null;
  excuse: { article: string; delayArticle: string };
  downgrade: { article: string; payWithinDays: number };
  payment: { article: string; coversDowngrades: boolean };
  /** Article 12: whether a court must set the fixed sum off against further loss, or only may. */
  furtherLoss: { isSetOffCompulsory: boolean };
  /** Where a complaint to the airline is a step with a time limit of its own. */
  complaint: { article: string } | null;
  care: { article: string; fromWaitMinutes: Record<Band, number> };
  refund: { article: string; fromWaitMinutes: number };
  rerouting: { article: string; transferArticle: string };
  /** A limit on asking for the fixed sum, on the answer, and on repaying costs (Article 9(4)). */
  request: {
    article: string;
    withinMonths: number;
    answerWithinDays: number;
    repayCostsWithinDays: number;
  } | null;
  /** Article 16b. Null where each country sets its own wait and window. */
  nationalBody: { waitMonths: number; monthsAfterRefusal: number } | null;
};

const EU_2004: RuleSet = {
  id: 'EU_2004',
  regime: 'EU',
  appliesFrom: '2005-02-17',
  overtakenBy: 'EU_2027',
  scope: { article: '3(1)', excludesGreenlandConnections: false, partnersAnswer: true },
  sums: {
    article: '7(1)',
    currency: 'EUR',
    byBand: { B1: 250, B2: 400, B3: 600 },
    capInEurope: true,
  },
  delay: {
    article: null,
    connectionArticle: null,
    fromMinutes: 180,
    topBandHalvedUpToMinutes: 239,
    endsWhen: 'DOORS_OPEN',
  },
  cancellation: { article: '5(1)(c)' },
  notice: {
    article: '5(1)(c)',
    proofArticle: '5(4)',
    runsToTheHour: true,
    enoughDays: ENOUGH_NOTICE_DAYS,
    tiers: [
      { fromDays: 7, earlyByAtMostMinutes: 120, lateByUnderMinutes: 240 },
      { fromDays: 0, earlyByAtMostMinutes: 60, lateByUnderMinutes: 120 },
    ],
  },
  deniedBoarding: { article: '4(3)', groundsArticle: '2(j)', isDueAtOnce: true },
  volunteers: { article: '4(1)', keepTheSum: false },
  halving: { article: '7(2)', replacementLateUpToMinutes: { B1: 120, B2: 180, B3: 240 } },
  earlierReplacement: null,
  excuse: { article: '5(3)', delayArticle: '5(3)' },
  downgrade: { article: '10(2)', payWithinDays: 7 },
  payment: { article: '7(3)', coversDowngrades: true },
  furtherLoss: { isSetOffCompulsory: false },
  complaint: null,
  care: { article: '9', fromWaitMinutes: { B1: 120, B2: 180, B3: 240 } },
  refund: { article: '8(1)(a)', fromWaitMinutes: 300 },
  rerouting: { article: '8(1)(b)', transferArticle: '8(3)' },
  request: null,
  nationalBody: null,
};

/** As amended by Regulations (EU) 2026/2202 and 2026/2704. */
const EU_2027: RuleSet = {
  ...EU_2004,
  id: 'EU_2027',
  appliesFrom: '2027-10-23',
  overtakenBy: null,
  scope: { article: '3(1)', excludesGreenlandConnections: true, partnersAnswer: false },
  delay: {
    article: '6(4)',
    connectionArticle: '6b(3)',
    fromMinutes: 181,
    topBandHalvedUpToMinutes: 240,
    endsWhen: 'PARKED',
  },
  cancellation: { article: '5(4)' },
  notice: {
    article: '5(5)',
    proofArticle: '5(5)',
    runsToTheHour: false,
    enoughDays: ENOUGH_NOTICE_DAYS,
    tiers: [{ fromDays: 0, earlyByAtMostMinutes: 60, lateByUnderMinutes: 120 }],
  },
  deniedBoarding: { article: '4(4)', groundsArticle: '2(j)', isDueAtOnce: false },
  volunteers: { article: '4(2)', keepTheSum: true },
  halving: { article: '7(2)', replacementLateUpToMinutes: { B3: 240 } },
  earlierReplacement: {
    article: '7(3)',
    overMinutes: 60,
    cuts: [
      { underMinutes: 120, percent: 50 },
      { underMinutes: 180, percent: 25 },
    ],
  },
  excuse: { article: '6c(2)', delayArticle: '6c(2)' },
  downgrade: { article: '10(2)', payWithinDays: 14 },
  payment: { article: '7(7)', coversDowngrades: false },
  furtherLoss: { isSetOffCompulsory: true },
  complaint: { article: '15a' },
  care: { article: '9', fromWaitMinutes: { B1: 120, B2: 120, B3: 120 } },
  // The amended 8(3) is about booking one's own flight, so letters cite the article as a whole.
  rerouting: { article: '8(1)(b)', transferArticle: '8' },
  request: { article: '7(9)', withinMonths: 9, answerWithinDays: 30, repayCostsWithinDays: 14 },
  nationalBody: { waitMonths: 2, monthsAfterRefusal: 3 },
};

/** As kept in UK law by SI 2019/278. */
const UK_2021: RuleSet = {
  ...EU_2004,
  id: 'UK_2021',
  regime: 'UK',
  appliesFrom: '2021-01-01',
  overtakenBy: null,
  sums: {
    article: '7(1)',
    currency: 'GBP',
    byBand: { B1: 220, B2: 350, B3: 520 },
    capInEurope: false,
  },
};

/** SI 2023/1370 wrote the right after a delay into the text. */
const UK_2023: RuleSet = {
  ...UK_2021,
  id: 'UK_2023',
  appliesFrom: '2023-12-14',
  delay: { ...UK_2021.delay, article: '6(3)' },
  excuse: { article: '5(3)', delayArticle: '6(4)' },
};

export const RULE_SETS: Record<RuleSetId, RuleSet> = { EU_2004, EU_2027, UK_2021, UK_2023 };

/** The limits that a replacement must meet to spare the airline, at this much notice. */
export function noticeTierFor(rules: RuleSet, noticeDays: number): NoticeTier | undefined {
  return rules.notice.tiers.find(tier => noticeDays >= tier.fromDays);
}

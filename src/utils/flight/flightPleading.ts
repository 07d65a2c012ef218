import { wordFor } from '../terms/costs';
import type { Pleading, Writing } from '../terms/pleading';
import { fixedSumsOf, type FlightMatter } from './flightMatter';
import {
  answerToTheExcuse,
  pointsOnTheExcuse,
  reasonGiven,
  whyItIsNoExcuse,
} from './paragraphs/excuse';
import { flightBrief } from './paragraphs/flightBrief';
import { moneyNotVouchers, timeToAnswer } from './paragraphs/payment';
import { answerToRefusal, rulingsAgainstRefusal } from './paragraphs/refusal';
import { costsInShort, rightToCosts } from './paragraphs/rightToCosts';
import { theSum, theSumInShort } from './paragraphs/theSum';
import { whatHappened, whatWentWrong } from './paragraphs/whatHappened';
import { whyItIsOwed } from './paragraphs/whyItIsOwed';
import { adviceOnRefusal } from './refusals/adviceOnRefusal';

export function flightPleading(matter: FlightMatter, writing: Writing): Pleading {
  const brief = flightBrief(matter, writing);
  const { rules, t, point } = brief;
  const law = t(`law.names.${rules.id}`);
  return {
    law,
    underLaw: t('law.under', { law }),
    references: () => [],

    whatHappened: () => whatHappened(brief),
    whatWentWrong: () => whatWentWrong(brief),
    reasonGiven: () => reasonGiven(brief),

    whyItIsOwed: () => whyItIsOwed(brief),
    theSum: () => theSum(brief),
    theSumInShort: () => {
      const sums = fixedSumsOf(matter);
      return sums.length > 0 ? [theSumInShort(brief, sums)] : [];
    },
    rightToCosts: answered => rightToCosts(brief, answered),
    costsInShort: costs => costsInShort(brief, costs),
    costsUnpaid: sum =>
      t('letters.account.open.costs', { costs: sum, context: wordFor(writing.openCosts) }),

    whyItIsNoExcuse: () => whyItIsNoExcuse(brief),
    answerToTheExcuse: () => answerToTheExcuse(brief),
    demandForProofInShort: () => pointsOnTheExcuse(brief).length > 0 && t('letters.short.proveIt'),

    adviceOnRefusal: ground => adviceOnRefusal(brief, ground),
    answerToRefusal: ground => answerToRefusal(brief, ground),
    rulingsAgainstRefusal: ground => rulingsAgainstRefusal(brief, ground),

    timeToAnswer: () => timeToAnswer(brief),
    moneyNotVouchers: () => moneyNotVouchers(brief),
    whyNoVoucher: () => point('VOUCHER_NEEDS_CONSENT'),
    asComplaint: () => rules.complaint && t('letters.asComplaint'),
  };
}

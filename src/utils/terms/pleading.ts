import type { TextBlock } from '../documents/document';
import { Words } from '../i18n/words';
import type { Optional } from '../present';
import type { Cost } from './costs';
import type { Ground, Reason } from './grounds';
import type { Journey } from './journey';
import type { Standing } from './standing';

/** Whether the airline is right. */
export type Holds = 'NO' | 'MAYBE' | 'PROBABLY';

/** What we tell the passenger about a refusal. */
export type Advice = {
  holds: Holds;
  text: string;
  source: string | undefined;
  whatToDo: string;
  /** A different cause that the airline gave before. */
  earlierStory: Reason | undefined;
  rulings: string[];
};

/** What a matter's paragraphs are written from, besides its own facts. */
export type Writing = Standing & {
  journey: Journey;
  words: Words;
  /** Chooses the sentences in which a parent speaks of the passenger, and not as one. */
  context?: 'child';
};

/** All that letters know of the law behind a claim: its paragraphs and sentences, in one language. */
export type Pleading = {
  law: string;
  /** "Under" that law, whose gender decides the word. */
  underLaw: string;
  /** Lines for the head of a letter, beside the booking reference. */
  references(): string[];

  /** The booking and what went wrong. */
  whatHappened(): TextBlock[];
  /** Without the booking, the weightiest sentence first. */
  whatWentWrong(): string[];
  reasonGiven(): Optional<string>;

  /** Why the law applies and what it gives, `theSum` included. */
  whyItIsOwed(): TextBlock[];
  theSum(): TextBlock[];
  theSumInShort(): string[];
  /** It leaves out what the answer to that refusal has said already. */
  rightToCosts(answered?: Ground): string[];
  /** The total of these costs, in one sentence for each law that they are claimed under. */
  costsInShort(costs: Cost[]): string[];
  /** What is left of the costs, by this law's name for them: expenses or damages. */
  costsUnpaid(sum: string): string;

  whyItIsNoExcuse(): TextBlock[];
  /** The same, and to the airline: a demand for proof where the excuse might hold. */
  answerToTheExcuse(): TextBlock[];
  demandForProofInShort(): Optional<string>;

  adviceOnRefusal(ground: Ground): Advice;
  answerToRefusal(ground: Ground): TextBlock[];
  /** For a forum, which has read `whyItIsNoExcuse` and `rightToCosts`. */
  rulingsAgainstRefusal(ground: Ground): string[];

  timeToAnswer(): Optional<string>;
  moneyNotVouchers(): string;
  whyNoVoucher(): Optional<string>;
  asComplaint(): Optional<string>;
};

import { paragraph } from '../documents/document';
import { describeDelay } from '../flight/describeDelay';
import { statePoint } from '../law/cite';
import { present, type Optional } from '../present';
import type { CostKind } from '../terms/costs';
import type { Ground } from '../terms/grounds';
import { describeBooking } from '../terms/journey';
import type { Pleading, Writing } from '../terms/pleading';
import type { BaggageMatter, DelayLossMatter, MontrealMatter } from './matters';
import {
  articlesOnTheBag,
  damagesInShort,
  liabilityForTheBag,
  liabilityForTheDelay,
} from './paragraphs/liability';
import { bagReferences, whatHappenedToTheBag } from './paragraphs/whatHappenedToTheBag';
import { answersTo, holdsAgainst } from './refusals';
import type { DelayFacts } from './rules/facts';
import { minutesLate } from './rules/furtherLoss';

type OwnParts = Pick<
  Pleading,
  'references' | 'whatWentWrong' | 'whyItIsOwed' | 'rightToCosts' | 'costsInShort'
>;

export function baggagePleading(matter: BaggageMatter, writing: Writing): Pleading {
  const brief = { ...matter, ...writing };
  const { t } = writing.words;
  const isOpen = (kind: CostKind) => writing.openCosts.some(cost => cost.kind === kind);
  return montrealPleading(matter, writing, {
    references: () => bagReferences(brief),
    whatWentWrong: () => whatHappenedToTheBag(brief),
    whyItIsOwed: () => liabilityForTheBag(brief),
    rightToCosts: () =>
      present([
        !matter.facts.receivedOn && !isOpen('CONTENTS') && t('montreal.costs.restReserved'),
        isOpen('CONTENTS') && t('montreal.costs.usedValue'),
        isOpen('BAG_FEE') && t('montreal.costs.bagFee'),
      ]),
    costsInShort: costs => damagesInShort(brief, costs, articlesOnTheBag(brief)),
  });
}

export function delayLossPleading(matter: DelayLossMatter, writing: Writing): Pleading {
  const brief = { ...matter, ...writing };
  return montrealPleading(matter, writing, {
    references: () => [],
    whatWentWrong: () =>
      present([whyNotAsBooked(matter.facts, writing), arrivedLate(matter.facts, writing)]),
    whyItIsOwed: () => liabilityForTheDelay(brief),
    rightToCosts: () => [],
    costsInShort: costs => damagesInShort(brief, costs, ['19']),
  });
}

function whyNotAsBooked(
  { disruption, passengers }: DelayFacts,
  { words, context }: Writing,
): Optional<string> {
  if (disruption.type === 'CANCEL')
    return words.t(`letters.facts.cancelled.${disruption.form ?? 'CANCELLED'}`);
  return (
    disruption.type === 'DENIED' && words.t('letters.facts.denied', { count: passengers, context })
  );
}

function arrivedLate(facts: DelayFacts, { journey, words, context }: Writing): string {
  return words.t('letters.facts.arrivedLate', {
    city: words.city(journey.to),
    delay: describeDelay(words, minutesLate(facts) ?? 0, 'long'),
    count: journey.passengers,
    context,
  });
}

/** The Convention fixes no sum, time to answer or way to pay, so the parts on those stay empty. */
function montrealPleading(matter: MontrealMatter, writing: Writing, own: OwnParts): Pleading {
  const { t } = writing.words;
  const { cover } = matter.limits;
  const underLaw = t(`montreal.under.${cover}`);
  const refusals = onRefusals(matter, writing);
  return {
    ...own,
    ...refusals,
    // A rebuttal has no opening line to say whose articles it cites.
    answerToRefusal: ground =>
      paragraph(t('law.claimIsUnder', { underLaw }), ...refusals.rulingsAgainstRefusal(ground)),
    law: t(`montreal.name.${cover}`),
    underLaw,
    whatHappened: () => paragraph(describeBooking(writing), ...own.whatWentWrong()),
    costsUnpaid: sum => t('montreal.costs.unpaid', { sum }),
    moneyNotVouchers: () => t('letters.payment.moneyOnly'),

    reasonGiven: () => null,
    theSum: () => [],
    theSumInShort: () => [],
    whyItIsNoExcuse: () => [],
    answerToTheExcuse: () => [],
    demandForProofInShort: () => null,
    timeToAnswer: () => null,
    whyNoVoucher: () => null,
    asComplaint: () => null,
  };
}

type RefusalParts = Pick<Pleading, 'adviceOnRefusal' | 'answerToRefusal' | 'rulingsAgainstRefusal'>;

function onRefusals(matter: MontrealMatter, writing: Writing): RefusalParts {
  const { words } = writing;
  const answers = (ground: Ground) => answersTo(ground, matter, writing);
  const rulings = (ground: Ground) =>
    present([
      answers(ground).includes('WAS_REPORTED') &&
        statePoint(words, 'LOGGED_COMPLAINT', matter.regime),
    ]);
  const argument = (ground: Ground) => [
    ...answers(ground).map(answer => words.t(`montreal.answers.${answer}.letter`)),
    ...rulings(ground),
  ];
  return {
    adviceOnRefusal: ground => {
      const holds = holdsAgainst(answers(ground));
      return {
        holds,
        whatToDo: words.t(holds === 'PROBABLY' ? 'bag.ifTheyAreRight' : 'refusal.holds.NO.next'),
        text: answers(ground)
          .map(answer => words.t(`montreal.answers.${answer}.advice`))
          .join(' '),
        source: undefined,
        earlierStory: undefined,
        rulings: rulings(ground),
      };
    },
    answerToRefusal: ground => paragraph(...argument(ground)),
    rulingsAgainstRefusal: argument,
  };
}

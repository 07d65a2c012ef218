import { claimedIn, isFixedSumOpen, openIn, openItems } from '../../claims/balances';
import { progressOf } from '../../claims/progress';
import type { TextBlock } from '../../documents/document';
import { blockText } from '../../documents/toText';
import { oneLine } from '../../forms/text';
import { remaining } from '../../money/money';
import { present } from '../../present';
import type { Cost } from '../../terms/costs';
import { describeCost } from '../parts/costs';
import { references } from '../parts/heading';
import { journeyInShort } from '../shortDemand';
import { askedInVain, interestAskedFor, lawReliedOn, valuations, type CourtBrief } from './parts';

/** Money Claim Online cuts off whatever is longer, spaces included. */
export const PARTICULARS_LIMIT = 1080;

/** The fullest version that fits. The rulings go first, then the list of costs, detail and names. */
export function particularsOfClaim(brief: CourtBrief): string {
  const { claim, pleading, t, count } = brief;
  const asSentences = (blocks: TextBlock[]) => blocks.map(block => oneLine(blockText(block)));

  const story = asSentences(pleading.whatHappened());
  const outline = [`${journeyInShort(brief)}.`, ...pleading.whatWentWrong().slice(0, 2)];
  const named = references(brief)
    .flatMap(block => blockText(block).split('\n'))
    .map(line => `${line}.`);
  const counted = [...named.slice(0, 1), `${t('courtPapers.passengers', { count })}.`];
  const law = [lawReliedOn(brief), ...asSentences(pleading.whyItIsOwed())];
  const article = isFixedSumOpen(claim) ? pleading.theSumInShort() : [];
  const costs = costsSuedFor(brief);
  const total = pleading.costsInShort(costs);
  const listed = [...total, ...listOfCosts(brief, costs)];

  const opening = present([
    claim.details.parent && t('courtPapers.litigationFriend'),
    t('courtPapers.carrier'),
  ]);
  const ending = whatIsOwed(brief);
  const write = (...parts: string[][]) => [...opening, ...parts.flat(), ...ending].join(' ');
  const fuller = [
    write(story, named, law, listed),
    write(story, named, article, listed),
    write(story, named, article, total),
    write(outline, named, article, total),
    write(outline, counted, article, total),
  ];
  return (
    fuller.find(text => text.length <= PARTICULARS_LIMIT) ??
    write(outline.slice(0, 2), counted, article, total)
  );
}

function whatIsOwed(brief: CourtBrief): string[] {
  const { claim, plan, words, t } = brief;
  const { agreement, agreedAndUnpaid } = progressOf(claim);
  // Costs are given as what is left of them, and the fixed sum in full.
  const [paid] = isFixedSumOpen(claim)
    ? remaining(claimedIn(claim, 'COMPENSATION'), openIn(claim, 'COMPENSATION'))
    : [];
  return present([
    paid && t('courtPapers.partPaid', { sum: words.money(paid) }),
    ...valuations(
      brief,
      plan.foreign.filter(({ item }) => !item.cost),
    ),
    askedInVain(brief),
    agreement &&
      agreedAndUnpaid.length > 0 &&
      t('courtPapers.agreed', {
        date: words.longDay(agreement.on),
        sum: words.money(agreement.amount),
      }),
    t('courtPapers.unpaid', { sum: words.sums(plan.sums) }),
    interestAskedFor(brief),
  ]);
}

/** Each open cost at what is left of it in the court's currency. */
function costsSuedFor({ claim, plan }: CourtBrief): Cost[] {
  return openItems(claim).flatMap(({ id, cost, open }) => {
    const worth = plan.foreign.find(({ item }) => item.id === id)?.worth;
    return cost ? { ...cost, amount: worth ?? open } : [];
  });
}

function listOfCosts({ words }: CourtBrief, costs: Cost[]): string[] {
  const undated = costs.map(cost => describeCost(words, { ...cost, paidOn: null }));
  return undated.length > 0 ? [`${undated.join('; ')}.`] : [];
}

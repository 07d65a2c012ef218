import { claimedIn, isFixedSumOpen, openIn, openItems } from '../../claims/balances';
import { describeItem } from '../../claims/describe';
import { progressOf } from '../../claims/progress';
import type { TextBlock } from '../../documents/document';
import { blockText } from '../../documents/toText';
import { oneLine } from '../../forms/text';
import { remaining, totalByCurrency } from '../../money/money';
import { present } from '../../present';
import { references } from '../parts/heading';
import { journeyInShort } from '../shortDemand';
import { askedInVain, interestAskedFor, valuations, type CourtBrief } from './parts';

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
  const law = asSentences(pleading.whyItIsOwed());
  const article = isFixedSumOpen(claim) ? pleading.theSumInShort() : [];
  const listed = costsInShort(brief);
  const total = listed.slice(0, 1);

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

/** A sentence with their total in the court's currency, and one that lists them. */
function costsInShort({ claim, pleading, plan, words, t }: CourtBrief): string[] {
  const costs = openItems(claim)
    .filter(item => item.cost)
    .map(item => ({
      item,
      worth: plan.foreign.find(one => one.item.id === item.id)?.worth ?? item.open,
    }));
  if (costs.length === 0) return [];

  const sum = words.sums(totalByCurrency(costs.map(({ worth }) => worth)));
  const items = costs.map(({ item, worth }) =>
    t('letters.costs.item', { item: describeItem(words, item), sum: words.money(worth) }),
  );
  return [
    t('letters.short.costs', { sum, underLaw: pleading.underLawInShort }),
    `${items.join('; ')}.`,
  ];
}

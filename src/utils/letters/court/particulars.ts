import { isFixedSumOpen, openItems, received } from '../../claims/balances';
import { describeItem } from '../../claims/describe';
import { blockText } from '../../documents/toText';
import { oneLine } from '../../forms/text';
import { totalByCurrency } from '../../money/money';
import { present } from '../../present';
import { references } from '../parts/heading';
import { journeyInShort } from '../shortDemand';
import { interestAskedFor, valuations, type CourtBrief } from './parts';

/** Money Claim Online cuts off whatever is longer, spaces included. */
export const PARTICULARS_LIMIT = 1080;

/** The fullest version that fits. The list of costs goes first, then detail, then the names. */
export function particularsOfClaim(brief: CourtBrief): string {
  const { claim, pleading, plan, words, t, count } = brief;
  const paid = words.sums(received(claim));
  const write = (story: string[], who: string[], costs: string[]) =>
    present([
      t('courtPapers.carrier'),
      ...story,
      ...who.map(line => `${line}.`),
      ...(isFixedSumOpen(claim) ? pleading.theSumInShort() : []),
      ...valuations(
        brief,
        plan.foreign.filter(({ item }) => !item.cost),
      ),
      ...costs,
      paid && t('letters.short.received', { sum: paid }),
      t('courtPapers.unpaid', { sum: words.sums(plan.sums) }),
      interestAskedFor(brief),
    ]).join(' ');

  const fullStory = pleading.whatHappened().map(block => oneLine(blockText(block)));
  const outline = [`${journeyInShort(brief)}.`, ...pleading.whatWentWrong().slice(0, 2)];
  const named = references(brief).flatMap(block => blockText(block).split('\n'));
  const counted = [...named.slice(0, 1), t('courtPapers.passengers', { count })];
  const listed = costsInShort(brief);
  const total = listed.slice(0, 1);
  const fuller = [
    write(fullStory, named, listed),
    write(fullStory, named, total),
    write(outline, named, total),
    write(outline, counted, total),
  ];
  return (
    fuller.find(text => text.length <= PARTICULARS_LIMIT) ??
    write(outline.slice(0, 2), counted, total)
  );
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

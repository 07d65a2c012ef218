import { accountParts } from '../../claims/bankAccount';
import { ownWordsIn } from '../../claims/ownWords';
import { lines, paragraph, type TextBlock } from '../../documents/document';
import type { Brief } from '../brief';
import { asksTheAirlineToPay } from '../sumAskedFor';

/** A paragraph for each line that the passenger wrote. */
export function ownWords({ claim, kind }: Brief): TextBlock[] {
  return ownWordsIn(claim, kind)
    .split('\n')
    .flatMap(line => paragraph(line));
}

/** Only the airline is told the account, and only when it is asked for money. */
export function whereToPay({ claim, kind, words, t }: Brief): TextBlock[] {
  const { account } = claim.details;
  if (!account || !asksTheAirlineToPay(claim, kind)) return [];
  return lines(
    t('own.account.payInto'),
    ...accountParts(words, account).map(part => t('own.labelled', part)),
  );
}

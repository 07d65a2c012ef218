import { friendlyFormatIBAN, isValidBIC, isValidIBAN } from 'ibantools';
import * as v from 'valibot';
import { fieldRule, type Problem } from '../forms/problems';
import { answered } from '../forms/reading';
import { isFilledIn, oneLine, textUpTo } from '../forms/text';
import { Words } from '../i18n/words';

/** Numbers are held as a letter prints them. */
export const bankAccountSchema = v.variant('kind', [
  v.object({ kind: v.literal('IBAN'), holder: v.string(), iban: v.string(), bic: v.string() }),
  v.object({
    kind: v.literal('UK'),
    holder: v.string(),
    sortCode: v.string(),
    accountNumber: v.string(),
  }),
]);
export type BankAccount = v.InferOutput<typeof bankAccountSchema>;

export const accountFormSchema = v.object({
  accountKind: v.picklist(['IBAN', 'UK']),
  ...v.entriesFromList(['holder', 'iban', 'bic', 'sortCode', 'accountNumber'], v.string()),
});
export type AccountForm = v.InferOutput<typeof accountFormSchema>;

export function accountForm(account?: BankAccount | null): AccountForm {
  const empty = { holder: '', iban: '', bic: '', sortCode: '', accountNumber: '' };
  const { kind, ...fields } = account ?? { kind: 'IBAN' };
  return { accountKind: kind, ...empty, ...fields };
}

/** Without the spaces and marks that banks print, and the label that comes with a paste. */
function bare(text: string): string {
  return oneLine(text)
    .toUpperCase()
    .replace(/^(IBAN|BIC|SWIFT)\b/, '')
    .replace(/[\s.:\u2010-\u2015-]/g, '');
}

/** Null while none of the chosen kind's numbers is filled in. */
function kindEntered({ accountKind, iban, bic, sortCode, accountNumber }: AccountForm) {
  const numbers = accountKind === 'IBAN' ? [iban, bic] : [sortCode, accountNumber];
  return numbers.some(isFilledIn) ? accountKind : null;
}

function rule(
  kind: BankAccount['kind'],
  problem: Problem,
  isValid: (form: AccountForm) => boolean,
) {
  return fieldRule<AccountForm>(form => kindEntered(form) === kind && !isValid(form) && problem);
}

export const ACCOUNT_RULES = {
  iban: rule('IBAN', 'ibanInvalid', ({ iban }) => isValidIBAN(bare(iban))),
  bic: rule('IBAN', 'bicInvalid', ({ bic }) => !isFilledIn(bic) || isValidBIC(bare(bic))),
  sortCode: rule('UK', 'sortCodeInvalid', ({ sortCode }) => /^\d{6}$/.test(bare(sortCode))),
  accountNumber: rule('UK', 'accountNumberInvalid', form =>
    /^\d{8}$/.test(bare(form.accountNumber)),
  ),
  holder: textUpTo(80),
};

/** The form must have passed its rules. */
export function readAccountForm(form: AccountForm, claimant: string): BankAccount | null {
  const kind = kindEntered(form);
  const holder = oneLine(form.holder) || claimant;
  switch (kind) {
    case 'IBAN':
      return {
        kind,
        holder,
        iban: answered(friendlyFormatIBAN(bare(form.iban))),
        bic: bare(form.bic),
      };
    case 'UK': {
      const sortCode = bare(form.sortCode).replace(/(..)(..)(..)/, '$1-$2-$3');
      return { kind, holder, sortCode, accountNumber: bare(form.accountNumber) };
    }
    case null:
      return null;
  }
}

/** What a payer has to enter, in the order that banks ask for it. */
export function accountParts(
  { t }: Words,
  account: BankAccount,
): { label: string; text: string }[] {
  const form = accountForm(account);
  return (['holder', 'iban', 'bic', 'sortCode', 'accountNumber'] as const)
    .filter(part => form[part] !== '')
    .map(part => ({ label: t(`own.account.${part}`), text: form[part] }));
}

import type { BankAccount } from '../../claims/bankAccount';
import { namesOnClaim } from '../../claims/detailsForm';
import { countryOf, currencyAt, venueOfAirline, type Venue } from '../../court/venues';
import { blockText } from '../../documents/toText';
import { answered } from '../../forms/reading';
import { asTyped } from '../../forms/readMoney';
import { withoutCountry } from '../../i18n/addresses';
import type { Texts } from '../../i18n/texts';
import { totalIn } from '../../money/money';
import { present, type Optional } from '../../present';
import { reasons, type CourtBrief } from './parts';

type FieldName = keyof Texts['court']['formA'];

/** An `answer` is to be copied. A field without one is a box to tick, or the passenger's to fill in. */
export type FormField = { number: string; name: FieldName; answer?: string };

/** The claim form of Regulation 861/2007, as Regulation 2017/1259 numbers it. */
export function formA(brief: CourtBrief): FormField[] {
  const { claim, plan, courtName, words, t } = brief;
  const { details, contact, courtAnswers } = claim;
  const [claimant, ...others] = namesOnClaim(claim);
  const airlineHome = venueOfAirline(claim.airline);
  const country = (venue: Venue) => words.country(countryOf(venue));
  const countries = {
    claimant: country(answered(courtAnswers.home)),
    defendant: country(airlineHome),
    court: country(plan.court.venue),
  };
  const sum = totalIn(currencyAt(plan.court.venue), plan.sums);

  return present<FormField>([
    field('1.1', 'courtName', courtName),
    field('1.2, 1.3', 'courtAddress'),
    field('1.4', 'courtCountry', countries.court),
    field('2.1', 'claimant', claimant),
    field('2.3, 2.4', 'claimantAddress', withoutCountry(details.address)),
    field('2.5', 'claimantCountry', countries.claimant),
    details.phone !== '' && field('2.6', 'phone', details.phone),
    details.email !== '' && field('2.7', 'email', details.email),
    details.parent !== undefined && field('2.8', 'representative', details.parent),
    others.length > 0 &&
      field(
        '2.9',
        'otherClaimants',
        t('courtPapers.otherClaimants', { names: words.list(others) }),
      ),
    field('3.1', 'defendant', contact.legalName),
    field('3.3, 3.4', 'defendantAddress', contact.careOf ? '' : withoutCountry(contact.address)),
    field('3.5', 'defendantCountry', countries.defendant),
    ...jurisdiction(brief),
    field('5.1', 'claimantCountry', countries.claimant),
    field('5.2', 'defendantCountry', countries.defendant),
    field('5.3', 'courtCountry', countries.court),
    field('6', 'bank'),
    ...bankDetails(details.account),
    field('7.1.1', 'sum', asTyped(sum, words.language).text),
    field('7.1.2', 'currency', sum.currency),
    field('7.3.1', 'costs'),
    field('7.3.3', 'costDetails', t('courtPapers.costDetails')),
    field('7.4.2', 'interest', words.longDay(plan.interestFrom)),
    field('8.1', 'reasons', reasons(brief).map(blockText).join('\n\n')),
    field('8.2.1', 'evidence', t('courtPapers.evidence')),
    field('9.1', 'hearing'),
    field('10', 'electronic'),
    airlineHome !== plan.court.venue && field('11.1', 'certificate'),
    field('12', 'signature'),
  ]);
}

function jurisdiction({ plan: { court }, t }: CourtBrief): Optional<FormField>[] {
  if (court.law === 'MONTREAL') return [field('4.8', 'otherGround', t('courtPapers.montreal'))];
  return [
    court.grounds.includes('AIRLINE_HOME') && field('4.1', 'domicile'),
    court.grounds.some(ground => ground !== 'AIRLINE_HOME') && field('4.4', 'performance'),
  ];
}

function bankDetails(account: BankAccount | null): Optional<FormField>[] {
  if (account?.kind !== 'IBAN') return [];
  return [
    field('6.2.1', 'holder', account.holder),
    field('6.2.2', 'bic', account.bic),
    field('6.2.3', 'iban', account.iban),
  ];
}

function field(number: string, name: FieldName, answer?: string): FormField {
  return { number, name, answer };
}

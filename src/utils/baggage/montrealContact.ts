import baggagePages from '../../../assets/data/baggagePages.json';
import { brandOf, contactFor, type AirlineContact } from '../directory/airlineContact';
import type { Carrier } from '../directory/carrier';
import { airlineLiable, type MontrealMatter } from './matters';

type Link = NonNullable<AirlineContact['link']>;

const BAGGAGE_PAGES = baggagePages as Partial<Record<string, Pick<Link, 'url' | 'kind'>>>;

const EU261_DESK = /^EU Compensation.*\n/m;

/** An airline's claim form, rights page and compensation desk serve Regulation 261/2004, and would turn this claim away. */
export function montrealContact(matter: MontrealMatter): AirlineContact {
  const airline = airlineLiable(matter);
  const contact = contactFor(airline);
  const contactPage = contact.link?.kind === 'CONTACT_PAGE' ? contact.link : null;
  const ownPage = matter.kind === 'BAGGAGE' ? baggagePageOf(airline) : null;
  return {
    ...contact,
    address: contact.address.replace(EU261_DESK, ''),
    link: ownPage ?? contactPage,
  };
}

function baggagePageOf(airline: Carrier): Link | null {
  const page = airline.unlisted ? undefined : BAGGAGE_PAGES[brandOf(airline)];
  return page ? { ...page, checkedOn: null, alternateUrl: null } : null;
}

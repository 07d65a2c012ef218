import countries from '../../../assets/locales/en/countries.json';
import { allAirlines, findAirline } from './airlines';

const valuesOf = pick =>
  allAirlines()
    .flatMap(pick)
    .filter(value => value !== null && value !== undefined);
const notMatching = (pattern, values) => values.filter(value => !pattern.test(value));

describe('the airline table', () => {
  it('has well-formed IATA and ICAO codes', () => {
    const pairs = valuesOf(({ iata, icao }) => `${iata} ${icao}`);
    expect(notMatching(/^[A-Z0-9]{2} [A-Z]{3}$/, pairs)).toEqual([]);
  });

  it('gives each code to one airline', () => {
    const codes = valuesOf(({ iata, icao }) => [iata, icao]);
    expect(new Set(codes).size).toBe(codes.length);
  });

  it('licenses every airline in a known country', () => {
    const licensedIn = valuesOf(airline => airline.licenceCountry);
    expect(licensedIn.filter(code => !(code in countries))).toEqual([]);
  });

  it('hands claims only to an airline that has a link', () => {
    const handlers = valuesOf(airline => airline.claimsHandledBy);
    expect(handlers.filter(iata => !findAirline(iata)?.link)).toEqual([]);
  });

  it('links only to web pages', () => {
    const urls = valuesOf(({ link }) => [link?.url, link?.alternateUrl]);
    expect(notMatching(/^https?:\/\/\S+$/, urls)).toEqual([]);
  });

  it('says what kind of page each link is', () => {
    const kinds = valuesOf(({ link }) => link && String(link.kind));
    expect(notMatching(/^(CLAIM_FORM|RIGHTS_PAGE|CONTACT_PAGE)$/, kinds)).toEqual([]);
  });

  it.each(['FR', 'VS', '4Y'])(
    'leads with the claim form of %s, before its page on rights',
    iata => {
      expect(findAirline(iata).link).toMatchObject({
        kind: 'CLAIM_FORM',
        alternateUrl: expect.any(String),
      });
    },
  );

  it('does not lend the check of Ryanair’s page on rights to its form', () => {
    expect(findAirline('FR').link.checkedOn).toBeNull();
  });

  it('dates link checks as calendar days', () => {
    const days = valuesOf(({ link }) => link?.checkedOn);
    expect(notMatching(/^\d{4}-\d{2}-\d{2}$/, days)).toEqual([]);
  });

  it('has well-formed email addresses', () => {
    const emails = valuesOf(airline => airline.email);
    expect(notMatching(/^[\w.+-]+@[\w.-]+\.[a-z]+$/i, emails)).toEqual([]);
  });

  it('has no blank line in a postal address', () => {
    const lines = valuesOf(({ address }) => address?.split('\n'));
    expect(notMatching(/\S/, lines)).toEqual([]);
  });
});

describe('looking up an airline', () => {
  it('finds it by its IATA code', () => {
    expect(findAirline('W9')).toMatchObject({ name: 'Wizz Air UK', licenceCountry: 'GB' });
  });

  it('finds nothing for an unknown code', () => {
    expect(findAirline('00')).toBeUndefined();
  });
});

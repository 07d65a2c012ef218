import * as v from 'valibot';
import { carrier } from '../../../dev/samples/buildClaim';
import { airlineContactSchema, carrierOf, contactFor } from './airlineContact';
import { allAirlines, findAirline } from './airlines';

test('a subsidiary uses its parent’s link under its own legal name', () => {
  expect(contactFor(carrier('RK'))).toMatchObject({
    legalName: 'Ryanair UK Limited',
    link: findAirline('FR').link,
  });
});

test('a subsidiary with an address is written to there', () => {
  expect(contactFor(carrier('EC'))).toMatchObject({
    careOf: null,
    address: findAirline('EC').address,
  });
});

test('a subsidiary with no address is written to care of its parent', () => {
  expect(contactFor(carrier('AL'))).toMatchObject({
    careOf: 'Ryanair DAC',
    address: findAirline('FR').address,
  });
});

test('a typed-in airline borrows nothing from a listed one with the same code', () => {
  const typedIn = { iata: 'BA', name: 'Baltic Air', licenceCountry: 'LV', unlisted: true };

  expect(contactFor(typedIn)).toMatchObject({ legalName: 'Baltic Air', address: '', link: null });
});

test('the contact of every airline can be saved with a claim', () => {
  const contacts = allAirlines().map(carrierOf).map(contactFor);

  expect(contacts.filter(contact => !v.is(airlineContactSchema, contact))).toEqual([]);
});

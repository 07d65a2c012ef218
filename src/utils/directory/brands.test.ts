import brands from '../../../assets/data/brands.json';
import { carrierOf } from './airlineContact';
import { allAirlines, findAirline } from './airlines';
import { isCodeOfBrand } from './brands';

test('every company of a brand is a listed airline', () => {
  const codes = brands.flatMap(({ companies, feeders = [] }) => [...companies, ...feeders]);

  expect(codes.filter(code => !findAirline(code))).toEqual([]);
});

test('every subsidiary is in the brand of the airline that handles its claims', () => {
  const strays = allAirlines().filter(
    airline =>
      airline.claimsHandledBy && !isCodeOfBrand(airline.claimsHandledBy, carrierOf(airline)),
  );

  expect(strays).toEqual([]);
});

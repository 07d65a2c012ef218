import * as v from 'valibot';
import { buildClaim } from '../../../dev/samples/buildClaim';
import { detailsForm, keptDetailsSchema } from './detailsForm';

const { contact } = buildClaim();
const filledFromPass = bookingRef => detailsForm(1, contact, { passengerNames: [], bookingRef });
const kept = { ...filledFromPass('K7QX2M'), bookingRef: 'TYPED1' };

test('a kept form keeps the reference that was typed over its pass’s', () => {
  expect(v.parse(keptDetailsSchema(filledFromPass('K7QX2M')), kept).bookingRef).toBe('TYPED1');
});

test('a kept form takes the reference of a pass for another booking', () => {
  expect(v.parse(keptDetailsSchema(filledFromPass('ZP44RT')), kept).bookingRef).toBe('ZP44RT');
});

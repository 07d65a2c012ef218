import fc from 'fast-check';
import * as v from 'valibot';
import { barcodeOf, walletFileOf } from '../../../dev/samples/passes';
import { SAMPLE_TEXTS, SAMPLES_DAY } from '../../../test/bookings/samples';
import { calendarDaySchema } from '../calendar/days';
import { readBooking } from './readBooking';
import { readWalletPass } from './readWalletPass';

const RUNS = { seed: 261, numRuns: 300 };

const shaped = pattern => v.optional(v.pipe(v.string(), v.regex(pattern)));
const wellFormed = v.nullable(
  v.object({
    name: shaped(/\S/),
    bookingReference: shaped(/^[A-Z\d]+$/),
    legs: v.array(
      v.object({
        from: shaped(/^[A-Z]{3}$/),
        to: shaped(/^[A-Z]{3}$/),
        airline: shaped(/^[A-Z\d]{2,3}$/),
        number: shaped(/^[1-9]\d*[A-Z]?$/),
        date: v.optional(calendarDaySchema),
      }),
    ),
  }),
);

const anyText = fc.string({ unit: 'binary', size: 'medium' });
const word = fc.constantFrom(...SAMPLE_TEXTS.flatMap(({ text }) => text.split(' ')));
const shuffledWords = fc.array(word, { size: 'medium' }).map(words => words.join(' '));
const spliced = texts =>
  fc
    .tuple(fc.constantFrom(...texts), fc.nat(), fc.nat(3), fc.string({ maxLength: 3 }))
    .map(([text, at, cut, added]) => {
      const start = at % text.length;
      return text.slice(0, start) + added + text.slice(start + cut);
    });
const damagedBarcode = spliced([barcodeOf(), barcodeOf({ issued: '6292' })]);

test.each([
  ['any text', anyText],
  ['a booking’s words in any order', shuffledWords],
  ['a damaged booking', spliced(SAMPLE_TEXTS.map(({ text }) => text))],
  ['a damaged barcode', damagedBarcode],
])('%s gives a well-formed booking or none', (_, texts) => {
  fc.assert(
    fc.property(texts, text => {
      expect(v.safeParse(wellFormed, readBooking(text, SAMPLES_DAY)).issues).toBeUndefined();
    }),
    RUNS,
  );
});

const value = fc.oneof(word, fc.jsonValue({ maxDepth: 1 }));
const fields = fc.array(fc.record({ key: value, label: value, value }));
const oddPass = fc.record({
  barcode: fc.oneof(value, fc.record({ message: damagedBarcode })),
  relevantDate: value,
  semantics: fc.record({
    departureAirportCode: value,
    confirmationNumber: value,
    passengerName: value,
  }),
  boardingPass: fc.record({
    transitType: fc.constant('PKTransitTypeAir'),
    primaryFields: fields,
    backFields: fc.oneof(fields, value),
  }),
});
const goodFile = walletFileOf({ barcode: { message: barcodeOf() } });
const damagedFile = fc
  .tuple(fc.nat(goodFile.length - 1), fc.nat(255))
  .map(([at, byte]) => goodFile.with(at, byte));

test.each([
  ['any bytes', fc.uint8Array({ size: 'medium' })],
  ['any JSON', fc.jsonValue().map(walletFileOf)],
  ['a pass with odd fields', oddPass.map(walletFileOf)],
  ['a damaged pass', damagedFile],
])('a Wallet file of %s gives a well-formed booking or none', (_, files) => {
  fc.assert(
    fc.property(files, bytes => {
      expect(v.safeParse(wellFormed, readWalletPass(bytes, SAMPLES_DAY)).issues).toBeUndefined();
    }),
    RUNS,
  );
});

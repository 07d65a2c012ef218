import * as v from 'valibot';

/** Issuers get types wrong, and one odd field should not cost the rest. */
const text = v.fallback(v.pipe(v.union([v.string(), v.number()]), v.transform(String)), '');
const listOf = <Item extends v.GenericSchema>(item: Item) => v.fallback(v.array(item), []);

/** The machine-readable tags, which may be on the pass or on any of its fields. */
const semantics = v.fallback(
  v.optional(
    v.object({
      departureAirportCode: text,
      destinationAirportCode: text,
      airlineCode: text,
      flightNumber: text,
      flightCode: text,
      originalDepartureDate: text,
      confirmationNumber: text,
      passengerName: v.fallback(
        v.optional(v.object({ givenName: text, familyName: text })),
        undefined,
      ),
    }),
  ),
  undefined,
);

const fields = listOf(v.object({ key: text, label: text, value: text, semantics }));
const barcode = v.object({ message: text });

const face = v.fallback(
  v.optional(
    v.object({
      transitType: text,
      headerFields: fields,
      primaryFields: fields,
      secondaryFields: fields,
      auxiliaryFields: fields,
      backFields: fields,
    }),
  ),
  undefined,
);

export const walletPassSchema = v.object({
  description: text,
  relevantDate: text,
  expirationDate: text,
  barcode: v.fallback(barcode, { message: '' }),
  barcodes: listOf(barcode),
  boardingPass: face,
  semantics,
});

export type WalletPass = v.InferOutput<typeof walletPassSchema>;
export type Field = v.InferOutput<typeof fields>[number];

/** The front of the pass first. */
export function fieldsOf({ boardingPass }: WalletPass): Field[] {
  if (!boardingPass) return [];
  const { headerFields, primaryFields, secondaryFields, auxiliaryFields, backFields } =
    boardingPass;
  return [...primaryFields, ...headerFields, ...secondaryFields, ...auxiliaryFields, ...backFields];
}

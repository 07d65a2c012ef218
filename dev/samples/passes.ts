import { strToU8, zipSync } from 'fflate';

const NORA_TO_LISBON = {
  name: 'HALE/NORA MS',
  reference: 'K7QX2M',
  from: 'LHR',
  to: 'LIS',
  airline: 'TP',
  number: '1363',
  /** 20 October, except in a leap year. */
  dayOfYear: '293',
  /** The last digit of the year and the day of the year. Many passes leave it out. */
  issued: '',
};

/** The string in the barcode of an invented boarding pass. */
export function barcodeOf(changes: Partial<typeof NORA_TO_LISBON> = {}): string {
  const pass = { ...NORA_TO_LISBON, ...changes };
  const passenger = `${pass.name.slice(0, 20).padEnd(20)}E${pass.reference.padEnd(7)}`;
  const flight = `${pass.from}${pass.to}${pass.airline.padEnd(3)}${pass.number.padStart(4, '0')}`;
  const optional = pass.issued ? `0F>50B0WW${pass.issued}B${pass.airline.padEnd(3)}` : '00';
  return `M1${passenger}${flight} ${pass.dayOfYear}Y014C0042 1${optional}`;
}

/** A .pkpass file with this `pass.json`. */
export function walletFileOf(pass: object): Uint8Array {
  return zipSync({ 'pass.json': strToU8(JSON.stringify(pass)) });
}

/** A return trip for two, with a connection each way. */
export const SAMPLE_EMAIL = `Booking reference: K7QX2M

Passengers
Ms Nora Hale
Mr Tom Hale

Outbound, Tuesday 20 October 2026
TP1363  London Heathrow 07:15 - Lisbon 10:00
TP1691  Lisbon 11:40 - Madeira 13:25

Return, Tuesday 27 October 2026
TP1688  Madeira 12:10 - Lisbon 13:50
TP1366  Lisbon 16:05 - London Heathrow 18:50`;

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

import { isFromABarcode, type Booking } from '../utils/booking/booking';
import { readBooking } from '../utils/booking/readBooking';
import { MOST_CHARACTERS, readScan } from '../utils/booking/readScan';
import { openWalletFile, type WalletProblem } from '../utils/booking/readWalletPass';
import type { Opened } from '../api/openIn';
import type { ReaderProblem } from '../api/readerMessages';
import type { Pass } from '../utils/check/passes';
import { fileTypeOf, fromBase64 } from '../utils/documents/fileType';
import type { Reading } from '../utils/forms/reading';
import type { Core } from './core';
import { keepFile } from './keepFile';
import {
  pickFile,
  readUnlessTooLarge,
  type AttachmentSource,
  type SourceProblem,
} from './pickFile';

/** A picker, some text, or a file that another app has handed over. */
export type PassSource = AttachmentSource | Opened;

export type PassProblem =
  SourceProblem | ReaderProblem | WalletProblem | 'NO_BARCODE' | 'NOT_A_PASS' | 'TEXT_TOO_LONG';

export function createPassActions({ services, inTurn, today }: Core) {
  /** A file that starts the app waits for the launch, whose sweep would take it as unused. */
  const collect = (uri: string) => inTurn(() => services.openIn.collect(uri));

  function readText(text: string): Reading<Pass, PassProblem> {
    if (text.length > MOST_CHARACTERS) return { problem: 'TEXT_TOO_LONG' };
    const booking = readBooking(text, today());
    return booking?.legs.length ? { value: { booking, file: null } } : { problem: 'NO_FLIGHT' };
  }

  async function scan(base64: string): Promise<Reading<Booking, PassProblem>> {
    const { value: found, problem } = await services.reader.scan(base64);
    if (problem) return { problem };
    const booking = readScan(found, today());
    if (booking?.legs.length) return { value: booking };
    if (fileTypeOf(base64) === 'PDF') return { problem: 'NO_FLIGHT' };
    return { problem: found.barcodes.length > 0 ? 'NOT_A_PASS' : 'NO_BARCODE' };
  }

  async function readFile(base64: string): Promise<Reading<Pass, PassProblem>> {
    const isWalletFile = fileTypeOf(base64) === 'ZIP';
    const { value: booking, problem } = isWalletFile
      ? openWalletFile(fromBase64(base64), today())
      : await scan(base64);
    if (problem) return { problem };

    const kind = isWalletFile || booking.legs.some(isFromABarcode) ? 'BOARDING_PASS' : 'BOOKING';
    const kept = await keepFile(services, base64, { kind });
    return kept.problem ? { problem: kept.problem } : { value: { booking, file: kept.value } };
  }

  return {
    /** Keeps a file only if it shows a flight. Null when the passenger closes the picker. */
    async readPass(source: PassSource): Promise<Reading<Pass, PassProblem> | null> {
      if (typeof source === 'object' && 'text' in source) return readText(source.text);
      const picked =
        typeof source === 'object'
          ? await readUnlessTooLarge(await collect(source.uri))
          : await pickFile(services, source);
      if (!picked) return null;
      return picked.problem ? { problem: picked.problem } : readFile(picked.value);
    },
  };
}

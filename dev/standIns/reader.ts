import type { Reader } from '../../src/api/reader';
import type { ReaderProblem, Scan } from '../../src/api/readerMessages';
import { fileTypeOf } from '../../src/utils/documents/fileType';
import sampleReceipt from './sampleReceipt.json';

type Contents = Partial<Scan> & { pageCount?: number; problem?: ReaderProblem };

/**
 * Jest has no web view, so this reader is told what a file holds. Any other picture or PDF is one
 * page with nothing on it. The preview and the browser tests run the real page.
 */
export function createFakeReader() {
  const known = new Map<string, Contents>();

  function contentsOf(base64: string): Contents {
    const type = fileTypeOf(base64);
    return known.get(base64) ?? (type && type !== 'ZIP' ? {} : { problem: 'UNKNOWN_FORMAT' });
  }

  const service: Reader = {
    async scan(base64) {
      const { problem, barcodes = [], text = '' } = contentsOf(base64);
      return problem ? { problem } : { value: { barcodes, text } };
    },
    async draw(base64, mostPages) {
      const { problem, pageCount = 1 } = contentsOf(base64);
      const pages = Array<string>(Math.min(pageCount, mostPages)).fill(sampleReceipt.pngBase64);
      return problem ? { problem } : { value: { pages, pageCount } };
    },
    Host: () => null,
  };

  return {
    service,
    setFileContents(base64: string, contents: Contents): void {
      known.set(base64, contents);
    },
  };
}

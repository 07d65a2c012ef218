import type { ReaderProblem } from '../readerMessages';

/** A picture or a PDF, ready to be read. Pages count from 1. */
export type OpenFile = {
  pageCount: number;
  draw(pageNumber: number, mostPixels: number): Promise<HTMLCanvasElement>;
  textOf(pageNumber: number): Promise<string>;
};

/** Thrown when the fault lies with the file. It is no class, since two scripts share it. */
export type FileFault = Error & { problem: ReaderProblem };

export function fileFault(problem: ReaderProblem): FileFault {
  return Object.assign(new Error(problem), { problem });
}

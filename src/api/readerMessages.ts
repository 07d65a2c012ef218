export type ReaderProblem =
  /** A PDF that needs a password. */
  | 'LOCKED'
  | 'DAMAGED'
  /** Neither a PDF nor a picture that this phone can show, such as HEIC on Android. */
  | 'UNKNOWN_FORMAT'
  /** The page did not start, stopped or fell silent. That says nothing about the file. */
  | 'NO_ANSWER';

export type Scan = {
  /** What each Aztec, PDF417, QR and Data Matrix code says. */
  barcodes: string[];
  /** A PDF's lines from the top down, with a tab between columns. Empty for a picture. */
  text: string;
};

/** What each task makes of one page. A drawing is a JPEG in base64. */
export type PageResults = { SCAN: Scan; DRAW: string };
export type ReaderTask = keyof PageResults;

export type ReaderRequest = { task: ReaderTask; base64: string; mostPages: number };

/** The page says READY, is sent one request, and answers it a page at a time. */
export type ReaderMessage<Task extends ReaderTask = ReaderTask> =
  | { type: 'READY' }
  | { type: 'PAGE'; result: PageResults[Task] }
  | { type: 'DONE'; pageCount: number }
  | { type: 'FAILED'; problem: ReaderProblem };

import type { ComponentType } from 'react';
import { createStore, useStore } from 'zustand';
import type { Reading } from '../utils/forms/reading';
import { createQueue } from '../utils/queue';
import type {
  PageResults,
  ReaderMessage,
  ReaderProblem,
  ReaderRequest,
  ReaderTask,
  Scan,
} from './readerMessages';

/** The first pages of a file, and how many it has in all. A picture is one page. */
export type Pages<Page> = { pages: Page[]; pageCount: number };

/** Reads a picture or PDF, given in base64, without a connection. It never rejects. */
export interface Reader {
  /** The barcodes and text of the first ten pages. */
  scan(base64: string): Promise<Reading<Scan, ReaderProblem>>;
  /** Each page as a JPEG in base64, sharp enough to print. */
  draw(base64: string, mostPages: number): Promise<Reading<Pages<string>, ReaderProblem>>;
  /** Rendered once, by `App`. It holds the page while a file is read, and otherwise nothing. */
  Host: ComponentType;
}

/** Runs the reader page out of sight. */
export type ReaderFrameProps = {
  onMessage(json: string, reply: (json: string) => void): void;
  onStopped(): void;
};

const MOST_SCANNED_PAGES = 10;
const LONGEST_SILENCE_MS = 15_000;

export function createReader(Frame: ComponentType<ReaderFrameProps>): Reader {
  const frame = createStore<{ key: number; props: ReaderFrameProps | null }>(() => ({
    key: 0,
    props: null,
  }));
  const inTurn = createQueue();

  /** Each file gets a new page, so that none is left with another's memory or its crash. */
  async function read<Task extends ReaderTask>(request: ReaderRequest & { task: Task }) {
    const pages: PageResults[Task][] = [];
    let silence: ReturnType<typeof setTimeout> | undefined;

    const reading = await new Promise<Reading<Pages<PageResults[Task]>, ReaderProblem>>(resolve => {
      const onStopped = () => resolve({ problem: 'NO_ANSWER' });

      function waitForPage() {
        clearTimeout(silence);
        silence = setTimeout(onStopped, LONGEST_SILENCE_MS);
      }

      function onMessage(json: string, reply: (json: string) => void) {
        const message: ReaderMessage<Task> = JSON.parse(json);
        waitForPage();
        switch (message.type) {
          case 'READY':
            return reply(JSON.stringify(request));
          case 'PAGE':
            return pages.push(message.result);
          case 'DONE':
            return resolve({ value: { pages, pageCount: message.pageCount } });
          case 'FAILED':
            return resolve({ problem: message.problem });
        }
      }

      waitForPage();
      frame.setState(({ key }) => ({ key: key + 1, props: { onMessage, onStopped } }));
    });

    clearTimeout(silence);
    frame.setState({ props: null });
    return reading;
  }

  return {
    async scan(base64) {
      const reading = await inTurn(() =>
        read({ task: 'SCAN', base64, mostPages: MOST_SCANNED_PAGES }),
      );
      return reading.problem ? reading : { value: joined(reading.value.pages) };
    },

    draw: (base64, mostPages) => inTurn(() => read({ task: 'DRAW', base64, mostPages })),

    Host: function ReaderHost() {
      const { key, props } = useStore(frame);
      return props && <Frame key={key} {...props} />;
    },
  };
}

function joined(pages: Scan[]): Scan {
  return {
    barcodes: [...new Set(pages.flatMap(page => page.barcodes))],
    text: pages.map(page => page.text).join('\n\n'),
  };
}

import { fork, type ChildProcess } from 'node:child_process';
import { join } from 'node:path';
import type { Browser, Locator, Page } from 'playwright-core';
import { launchChromium } from '../../scripts/chromium';

export type PageOptions = {
  /** Under 600, the app fills the page and the controls are below the fold. */
  width?: number;
  height?: number;
  locale?: string;
  /** The browser's clock starts here and runs on. */
  now?: Date;
};

export type PreviewPage = {
  page: Page;
  /** The phone's screen, modals included. */
  app: Locator;
  controls: Locator;
  /** Every console error and uncaught exception so far. */
  errors: string[];
  reload(): Promise<void>;
};

export type Preview = {
  /** Each page is a new phone with nothing saved. */
  open(options?: PageOptions): Promise<PreviewPage>;
  stop(): Promise<void>;
};

/** The first page waits for Vite to bundle the dependencies. */
const LOAD_TIMEOUT_MS = 120_000;

/**
 * Starts Chromium, and the preview on a free local port. `likeARelease` gives a production build
 * and an interpreter without a compiler, as on a phone.
 */
export async function startPreview({ likeARelease = false } = {}): Promise<Preview> {
  const browser = await launchChromium(likeARelease ? ['--js-flags=--jitless'] : []);
  // Vite is an ES module that Jest cannot load, so it gets a process of its own.
  const server = fork(join(__dirname, '../../dev/serveForTests.mjs'), {
    execArgv: [],
    env: { ...process.env, NODE_ENV: likeARelease ? 'production' : 'development' },
  });

  async function stop(): Promise<void> {
    await browser.close();
    if (server.connected) {
      server.disconnect();
    }
  }

  try {
    const url = await addressOf(server);
    return { open: (options = {}) => openPage(browser, url, options), stop };
  } catch (error) {
    await stop();
    throw error;
  }
}

function addressOf(server: ChildProcess): Promise<string> {
  return new Promise((resolve, reject) => {
    server.once('message', url => resolve(String(url)));
    server.once('exit', code => reject(new Error(`The preview server stopped with code ${code}.`)));
  });
}

async function openPage(browser: Browser, url: string, options: PageOptions): Promise<PreviewPage> {
  const { width = 390, height = 844, locale = 'en-GB' } = options;
  const page = await browser.newPage({ viewport: { width, height }, locale });
  const errors = collectErrors(page);
  if (options.now) {
    await page.clock.setSystemTime(options.now.getTime());
  }

  async function load(): Promise<void> {
    await page.goto(url, { timeout: LOAD_TIMEOUT_MS });
    try {
      // The preview draws the app only once its fonts have loaded.
      await page.locator('#root > *').first().waitFor({ state: 'attached' });
    } catch (cause) {
      throw new Error(['The app did not start.', ...errors].join('\n'), { cause });
    }
  }

  await load();
  return {
    page,
    app: page.locator('body'),
    controls: page.locator('#controls'),
    errors,
    reload: load,
  };
}

function collectErrors(page: Page): string[] {
  const errors: string[] = [];
  page.on('pageerror', error => errors.push(error.message));
  page.on('console', message => {
    if (message.type() === 'error') {
      errors.push(message.text());
    }
  });
  return errors;
}

import { readFileSync } from 'node:fs';
import type { Browser } from 'playwright-core';
import type { ReaderMessage, ReaderRequest } from '../../src/api/readerMessages';

/** Puts one request to the built page as Android does. `setUp` runs before the page's scripts. */
export async function askReaderPage(browser: Browser, request: ReaderRequest, setUp = '') {
  const { html } = JSON.parse(readFileSync('build/readerPage.json', 'utf8'));
  const page = await browser.newPage();
  const requests: string[] = [];
  await page.route('**', route => {
    requests.push(route.request().url());
    return route.abort();
  });

  await page.setContent(`<script>
    ${setUp}
    const [messages, refused] = [[], []];
    addEventListener('securitypolicyviolation', event => refused.push(event.blockedURI));
    window.ReactNativeWebView = { postMessage: json => messages.push(JSON.parse(json)) };
  </script>${html}`);
  await page.evaluate(
    data => document.dispatchEvent(new MessageEvent('message', { data })),
    JSON.stringify(request),
  );
  await page.waitForFunction('messages.some(({ type }) => /DONE|FAILED/.test(type))');

  const messages: ReaderMessage[] = await page.evaluate('messages');
  requests.push(...(await page.evaluate<string[]>('refused')));
  await page.close();
  return {
    pages: messages.flatMap(message => (message.type === 'PAGE' ? [message.result] : [])),
    ending: messages.at(-1),
    /** Those that the page's own policy stopped count too. */
    requests,
  };
}

import { execFile } from 'node:child_process';
import { once } from 'node:events';
import { mkdtempSync, rmSync, writeFileSync } from 'node:fs';
import { createServer } from 'node:http';
import type { AddressInfo } from 'node:net';
import { tmpdir } from 'node:os';
import { join } from 'node:path';

const REDIRECTS: Record<string, string> = {
  '/old': '/200',
  '/200/': '/200?language=en',
  '/to-nowhere': '/404',
  '/loop': '/loop',
};

/** Any other path is the status to answer with. */
const server = createServer(({ url = '', socket }, response) => {
  const location = REDIRECTS[url];
  if (location) response.writeHead(301, { location }).end();
  else if (url === '/hang-up') socket.destroy();
  else if (url !== '/silent') response.writeHead(parseInt(url.slice(1))).end('A page');
});

const folder = mkdtempSync(join(tmpdir(), 'links-'));
let site: string;

beforeAll(async () => {
  await once(server.listen(0, '127.0.0.1'), 'listening');
  site = `http://127.0.0.1:${(server.address() as AddressInfo).port}`;
});

afterAll(() => {
  server.close();
  rmSync(folder, { recursive: true });
});

function check(data: unknown, ...options: string[]) {
  const file = join(folder, 'data.json');
  writeFileSync(file, JSON.stringify(data));
  const args = ['--import=tsx', 'scripts/links/main.ts', file, ...options];
  return new Promise<{ passed: boolean; lines: string[] }>(resolve => {
    execFile(process.execPath, args, (error, stdout) =>
      resolve({ passed: !error, lines: stdout.trim().split('\n') }),
    );
  });
}

test('opens each address once, at any depth, and ignores other text', async () => {
  const data = [
    { name: 'Iberia', email: 'mailto:claims@airline.example', claimUrl: `${site}/200`, note: null },
    { forum: { sources: [`${site}/200`, `${site}/203#form`] }, months: 24 },
  ];
  expect(await check(data)).toEqual({
    passed: true,
    lines: ['2 fine, 0 moved, 0 blocked, 0 failed'],
  });
});

test('says where a link has moved to', async () => {
  const { lines } = await check([`${site}/old`]);
  expect(lines[0]).toBe(`MOVED ${site}/old (now ${site}/200)`);
});

test('a redirect to the same page is no move', async () => {
  const { lines } = await check([`${site}/200/`]);
  expect(lines).toEqual(['1 fine, 0 moved, 0 blocked, 0 failed']);
});

test('a bot check is listed, but does not fail the run', async () => {
  expect(await check([`${site}/403`])).toEqual({
    passed: true,
    lines: [`BLOCKED ${site}/403 (HTTP 403)`, '0 fine, 0 moved, 1 blocked, 0 failed'],
  });
});

test.each([
  ['/404', 'HTTP 404'],
  ['/500', 'HTTP 500'],
  ['/to-nowhere', 'HTTP 404'],
  ['/loop', 'redirect count exceeded'],
  ['/hang-up', 'other side closed'],
])('%s fails the run with "%s"', async (path, reason) => {
  const { passed, lines } = await check([site + path]);
  expect(lines[0]).toBe(`FAILED ${site}${path} (${reason})`);
  expect(passed).toBe(false);
});

test('gives up on a server that never answers', async () => {
  const { lines } = await check([`${site}/silent`], '--timeout-ms=200');
  expect(lines[0]).toMatch(/^FAILED .*timeout/);
});

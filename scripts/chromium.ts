import { existsSync } from 'node:fs';
import { delimiter, join } from 'node:path';
import { chromium, type Browser } from 'playwright-core';

const FLAGS = [
  '--disable-gpu',
  '--disable-quic',
  '--no-first-run',
  '--disable-background-networking',
  '--disable-component-update',
  '--disable-sync',
];

function findOnPath(program: string): string | undefined {
  const folders = (process.env.PATH ?? '').split(delimiter);
  return folders.map(folder => join(folder, program)).find(path => existsSync(path));
}

/** Starts the browser that the CHROMIUM environment variable names, or else `chromium` on PATH. */
export async function launchChromium(extraFlags: string[] = []): Promise<Browser> {
  const executablePath = process.env.CHROMIUM || findOnPath('chromium');
  if (!executablePath) {
    throw new Error('Chromium was not found. Install it, or set CHROMIUM to its executable.');
  }
  return chromium.launch({ executablePath, args: [...FLAGS, ...extraFlags] });
}

// Serves the preview to the process that forked this one, until that process lets go.
import { mkdtempSync, rmSync } from 'node:fs';
import { join } from 'node:path';
import { build, createServer, preview } from 'vite';

// With an empty cache, Vite looks for every dependency before it serves one. With an old cache it
// would meet new dependencies late, and reload the page in the middle of a test.
const cacheDir = mkdtempSync(join(import.meta.dirname, '../node_modules/.vite-test-'));
process.once('exit', () => rmSync(cacheDir, { recursive: true, force: true }));
process.once('disconnect', () => process.exit());

const config = {
  configFile: join(import.meta.dirname, 'vite.config.mts'),
  cacheDir,
  logLevel: 'error',
  build: { outDir: cacheDir },
  preview: { port: 0 },
  server: { port: 0, hmr: false },
};

async function serve() {
  if (process.env.NODE_ENV !== 'production') return (await createServer(config)).listen();
  await build(config);
  return preview(config);
}

process.send((await serve()).resolvedUrls.local[0]);

// Serves the preview to the process that forked this one, until that process lets go.
import { mkdtempSync, rmSync } from 'node:fs';
import { join } from 'node:path';
import { createServer } from 'vite';

// With an empty cache, Vite looks for every dependency before it serves one. With an old cache it
// would meet new dependencies late, and reload the page in the middle of a test.
const cacheDir = mkdtempSync(join(import.meta.dirname, '../node_modules/.vite-test-'));
process.once('exit', () => rmSync(cacheDir, { recursive: true, force: true }));
process.once('disconnect', () => process.exit());

const server = await createServer({
  configFile: join(import.meta.dirname, 'vite.config.mts'),
  cacheDir,
  logLevel: 'error',
  server: { port: 0, watch: null },
});
await server.listen();
process.send(server.resolvedUrls.local[0]);

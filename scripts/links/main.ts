/** Opens every web address in the JSON files given, and lists those that fail or have moved. */
import { readFileSync } from 'node:fs';
import { parseArgs } from 'node:util';
import { checkLinks, collectLinks } from './links';

async function main() {
  const { values, positionals: files } = parseArgs({
    allowPositionals: true,
    options: { 'timeout-ms': { type: 'string', default: '20000' } },
  });
  const urls = collectLinks(files.map(file => JSON.parse(readFileSync(file, 'utf8'))));

  const count = { OK: 0, MOVED: 0, BLOCKED: 0, FAILED: 0 };
  for await (const { url, verdict, detail } of checkLinks(urls, Number(values['timeout-ms']))) {
    count[verdict] += 1;
    if (verdict !== 'OK') console.log(`${verdict} ${url} (${detail})`);
  }
  console.log(
    `${count.OK} fine, ${count.MOVED} moved, ${count.BLOCKED} blocked, ${count.FAILED} failed`,
  );
  if (count.FAILED > 0) process.exitCode = 1;
}

main();

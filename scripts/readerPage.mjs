import { mkdirSync, renameSync, writeFileSync } from 'node:fs';
import { dirname, join } from 'node:path';
import { buildSync } from 'esbuild';

const PROJECT = join(import.meta.dirname, '..');
const PAGE = join(PROJECT, 'build/readerPage.json');

/** Nothing may be fetched. iOS 15 runs WebAssembly only with 'unsafe-eval'. */
const POLICY =
  "default-src 'none'; script-src 'unsafe-inline' 'unsafe-eval'; img-src data:; font-src data:";

/** Hermes stores a string at twice the size if it has a single other character. */
function inAscii(code) {
  const escaped = character => `\\u${character.charCodeAt(0).toString(16).padStart(4, '0')}`;
  return code.replace(/[\u0080-\uffff]/g, escaped);
}

function script(entryPoint, globalName) {
  const { outputFiles } = buildSync({
    absWorkingDir: PROJECT,
    entryPoints: [entryPoint],
    globalName,
    bundle: true,
    minify: true,
    write: false,
    target: ['ios15.1', 'chrome90'],
    loader: { '.wasm': 'base64', '.pfb': 'base64' },
    logLevel: 'error',
  });
  return `<script>${inAscii(outputFiles[0].text)}</script>`;
}

/** Joins src/api/readerPage and its libraries into one page, which the app carries as a string. */
export function buildReaderPage() {
  const html = [
    '<!doctype html>',
    `<meta http-equiv="Content-Security-Policy" content="${POLICY}">`,
    script('core-js/stable'),
    script('./src/api/readerPage/pdf.ts', 'pdfScript'),
    script('./src/api/readerPage/main.ts'),
  ].join('\n');

  // Another bundler may be reading the last one.
  const unfinished = `${PAGE}.${process.pid}`;
  mkdirSync(dirname(PAGE), { recursive: true });
  writeFileSync(unfinished, JSON.stringify({ html }));
  renameSync(unfinished, PAGE);
}

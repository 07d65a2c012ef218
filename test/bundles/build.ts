import { execFile } from 'node:child_process';
import { mkdirSync, readFileSync, statSync } from 'node:fs';
import { relative, sep } from 'node:path';
import { promisify } from 'node:util';

export const PLATFORMS = ['ios', 'android'] as const;
type Platform = (typeof PLATFORMS)[number];

export type Bundle = {
  /** Every file in the bundle, relative to the project. */
  sources: string[];
  code: string;
  bytecodeBytes: number;
};

type IndexedSourceMap = { sections: { map: { sources: string[] } }[] };

const HERMESC_BY_HOST: Partial<Record<NodeJS.Platform, string>> = {
  darwin: 'osx-bin/hermesc',
  linux: 'linux64-bin/hermesc',
  win32: 'win64-bin/hermesc.exe',
};

const run = promisify(execFile);

/** Runs React Native's command line and returns what it printed. */
export async function reactNative(...args: string[]): Promise<string> {
  const { stdout } = await run(process.execPath, ['node_modules/react-native/cli.js', ...args]);
  return stdout;
}

async function hermesc(...args: string[]): Promise<void> {
  const program = HERMESC_BY_HOST[process.platform];
  if (!program) throw new Error(`Hermes has no compiler for ${process.platform}.`);
  await run(`node_modules/hermes-compiler/hermesc/${program}`, args);
}

export async function buildReleaseBundle(platform: Platform): Promise<Bundle> {
  const folder = `build/bundles/${platform}`;
  mkdirSync(folder, { recursive: true });
  await reactNative(
    'bundle',
    `--platform=${platform}`,
    '--dev=false',
    '--minify=false',
    '--entry-file=index.js',
    `--bundle-output=${folder}/main.js`,
    `--sourcemap-output=${folder}/main.map`,
    `--assets-dest=${folder}`,
  );
  await hermesc('-O', '-w', '-emit-binary', '-out', `${folder}/main.hbc`, `${folder}/main.js`);

  const { sections }: IndexedSourceMap = JSON.parse(readFileSync(`${folder}/main.map`, 'utf8'));
  return {
    sources: sections
      .flatMap(section => section.map.sources)
      .map(path => relative('.', path).replaceAll(sep, '/')),
    code: readFileSync(`${folder}/main.js`, 'utf8'),
    bytecodeBytes: statSync(`${folder}/main.hbc`).size,
  };
}

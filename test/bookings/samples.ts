import { readFileSync } from 'node:fs';
import { join } from 'node:path';
import { LANGUAGES } from '../../src/utils/i18n/languages';

export const SAMPLES_DAY = '2026-12-01';

/**
 * Model-written, model-labelled texts with invented people and bookings. Each starts with a line
 * "## about | name | reference | airline number from to day, ...", where "-" and "?" mean a blank.
 */
export const SAMPLE_TEXTS = LANGUAGES.flatMap(language =>
  readFileSync(join(__dirname, `${language}.txt`), 'utf8')
    .split(/^## /m)
    .slice(1)
    .map(sample => {
      const [heading = '', ...lines] = sample.split('\n');
      const [about, name, reference, legs] = heading.split(' | ');
      return { language, about, text: lines.join('\n'), expected: { name, reference, legs } };
    }),
);

import { wordsFor } from '../i18n/words';
import { citeArticle, citeAuthority } from './cite';

test.each([
  ['de', '7(1)(a)', /^Art\.\s7\sAbs\.\s1\sBuchst\.\sa$/],
  ['fr', '6c(2)', /^article\s6\squater, paragraphe\s2/],
  ['it', '6b(3)', /^art\.\s6\ster/],
])('%s cites Article %s in its own way', (language, reference, citation) => {
  expect(citeArticle(wordsFor(language), reference)).toMatch(citation);
});

test('the parties to a case are joined in the reader’s language', () => {
  expect(citeAuthority(wordsFor('de'), { ruling: 'eglitis' })).toBe(
    'Eglītis und Ratnieks, C-294/10',
  );
});

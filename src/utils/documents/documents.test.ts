import { lines, list, paragraph } from './document';
import { fileName } from './fileName';
import { mailtoLink } from './mailto';
import { toHtml } from './toHtml';
import { lengthInAForm, toText } from './toText';

const letterOf = (blocks, subject = 'Claim') => ({ language: 'en', subject, blocks });

test('plain text sets blocks apart with an empty line and marks list items', () => {
  const letter = letterOf([
    ...lines('Ana', '', 'Madrid'),
    ...paragraph('One.', false, 'Two.'),
    ...list('Meals'),
  ]);

  expect(toText(letter)).toBe('Ana\nMadrid\n\nOne. Two.\n\n- Meals');
});

test('a line break counts as two characters in a web form', () => {
  expect(lengthInAForm(letterOf(lines('a', 'b')))).toBe(4);
});

test('markup is escaped in every kind of block', () => {
  const text = '"><script>';
  const blocks = [
    ...['title', 'heading', 'paragraph', 'footnote'].map(type => ({ type, text })),
    ...['lines', 'list', 'signature'].map(type => ({ type, lines: [text] })),
    { type: 'photo', base64: text, caption: text },
  ];

  expect(toHtml(letterOf(blocks, text))).not.toContain('<script>');
});

test('a case reference is kept on one line in print', () => {
  expect(toHtml(letterOf(paragraph('See C-549/07.')))).toContain(
    '<span class="case-ref">C-549/07</span>',
  );
});

test('no text in a letter can add a header to its email', () => {
  const link = mailtoLink('claims@example.com', letterOf(lines('a&bcc=x', 'b'), 'One\nTwo&cc=y'));

  expect(link).toBe('mailto:claims@example.com?subject=One%20Two%26cc%3Dy&body=a%26bcc%3Dx%0D%0Ab');
});

test('a file name keeps only plain letters and digits', () => {
  expect(fileName(['Dernière mise en demeure', '../IB 1331'], 'pdf')).toBe(
    'Derniere-mise-en-demeure-IB-1331.pdf',
  );
});

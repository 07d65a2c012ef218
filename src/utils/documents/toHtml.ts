import escape from 'escape-html';
import { photoUri, type Block, type Printable } from './document';

const STYLE = `
@page { size: A4; margin: 20mm; }
body { margin: 0; color: #12203b; font: 10pt/1.38 Helvetica, Roboto, Arial, sans-serif; overflow-wrap: break-word; }
p, ul { margin: 0 0 8pt; page-break-inside: avoid; }
ul { padding-left: 16pt; page-break-before: avoid; }
h1 { font-size: 12pt; margin: 14pt 0 6pt; }
h2 { font-size: 11pt; margin: 16pt 0 8pt; padding-bottom: 3pt; border-bottom: 1pt solid; }
h1, h2 { page-break-after: avoid; }
figure { margin: 0 0 14pt; page-break-inside: avoid; }
figcaption { font-weight: bold; }
img { display: block; box-sizing: border-box; margin-top: 6pt; max-width: 100%; max-height: 220mm; border: 0.5pt solid #a5b0c6; }
.signature { padding-top: 20pt; page-break-before: avoid; page-break-inside: avoid; }
.footnote { margin-top: 12pt; padding-top: 5pt; border-top: 0.5pt solid #a5b0c6; color: #566178; font-size: 8pt; page-break-before: avoid; }
.case-ref { white-space: nowrap; }
.paragraph:has(+ .signature) { page-break-before: avoid; }
.page-break { page-break-before: always; }`;

/** Android prints with scripts and file access on, so the page forbids both for itself. */
const POLICY = "default-src 'none'; img-src data:; style-src 'unsafe-inline'";

export function toHtml({ language, subject, blocks }: Printable): string {
  return `<!doctype html>
<html lang="${language}">
<head>
<meta charset="utf-8">
<meta http-equiv="Content-Security-Policy" content="${POLICY}">
<title>${escape(subject)}</title>
<style>${STYLE}</style>
</head>
<body>
${blocks.map(blockHtml).join('\n')}
</body>
</html>`;
}

function blockHtml(block: Block): string {
  switch (block.type) {
    case 'title':
      return `<h1>${escape(block.text)}</h1>`;
    case 'heading':
      return `<h2>${escape(block.text)}</h2>`;
    case 'paragraph':
    case 'footnote':
      return `<p class="${block.type}">${withUnbrokenCaseRefs(escape(block.text))}</p>`;
    case 'lines':
    case 'signature':
      return `<p class="${block.type}">${block.lines.map(line => escape(line)).join('<br>')}</p>`;
    case 'list':
      return `<ul>${block.lines.map(line => `<li>${escape(line)}</li>`).join('')}</ul>`;
    case 'photo':
      return `<figure><figcaption>${escape(block.caption)}</figcaption><img alt="" src="${escape(photoUri(block.base64))}"></figure>`;
    case 'pageBreak':
      return '<div class="page-break"></div>';
  }
}

/** A line would otherwise break at the hyphen of "C-549/07". */
function withUnbrokenCaseRefs(html: string): string {
  return html.replace(/\b[CT]-\d+\/\d+/g, '<span class="case-ref">$&</span>');
}

import type { Letter } from './document';
import { toText } from './toText';

/** RFC 6068. Everything is percent-encoded, so no text can add a recipient or a header. */
export function mailtoLink(recipient: string, letter: Letter): string {
  const to = encodeURIComponent(recipient).replace('%40', '@');
  const subject = encodeURIComponent(letter.subject.replace(/[\r\n]+/g, ' '));
  const body = encodeURIComponent(toText(letter).replace(/\n/g, '\r\n'));
  return `mailto:${to}?subject=${subject}&body=${body}`;
}

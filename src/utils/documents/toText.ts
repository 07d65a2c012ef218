import type { Letter, TextBlock } from './document';

export function toText(letter: Letter): string {
  return letter.blocks.map(blockText).join('\n\n');
}

export function blockText(block: TextBlock): string {
  if ('text' in block) return block.text;
  return block.lines.map(line => (block.type === 'list' ? `- ${line}` : line)).join('\n');
}

/** Web forms send a line break as two characters, and count it as two against their limit. */
export function lengthInAForm(letter: Letter): number {
  return toText(letter).replace(/\n/g, '\r\n').length;
}

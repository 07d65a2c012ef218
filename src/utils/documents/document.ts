import * as v from 'valibot';
import { LANGUAGES, type Language } from '../i18n/languages';
import { present, type Optional } from '../present';

const textBlockSchema = v.variant('type', [
  v.object({ type: v.picklist(['title', 'heading', 'paragraph', 'footnote']), text: v.string() }),
  v.object({ type: v.picklist(['lines', 'list', 'signature']), lines: v.array(v.string()) }),
]);
export type TextBlock = v.InferOutput<typeof textBlockSchema>;

/** Plain text throughout. Only the renderers know about markup. */
export const letterSchema = v.object({
  language: v.picklist(LANGUAGES),
  subject: v.string(),
  blocks: v.array(textBlockSchema),
});
export type Letter = v.InferOutput<typeof letterSchema>;

export type Block =
  TextBlock | { type: 'photo'; base64: string; caption: string } | { type: 'pageBreak' };

/** A letter, or something longer that is only ever printed. */
export type Printable = { language: Language; subject: string; blocks: Block[] };

/** Whole sentences, one after another. With none there is no paragraph. */
export function paragraph(...sentences: Optional<string>[]): TextBlock[] {
  const text = present(sentences).join(' ');
  return text === '' ? [] : [{ type: 'paragraph', text }];
}

export function lines(...texts: Optional<string>[]): TextBlock[] {
  return [{ type: 'lines', lines: present(texts).flatMap(text => text.split('\n')) }];
}

export function list(...items: Optional<string>[]): TextBlock[] {
  return [{ type: 'list', lines: present(items) }];
}

export function onNewPage(blocks: Block[]): Block[] {
  return blocks.length > 0 ? [{ type: 'pageBreak' }, ...blocks] : [];
}

/** Pictures are decoded by their content, so this serves a PNG as well. */
export function photoUri(base64: string): string {
  return `data:image/jpeg;base64,${base64}`;
}

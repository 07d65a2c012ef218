import { createStore } from 'zustand/vanilla';
import type { Clipboard } from '../../src/api/clipboard';
import type { Links } from '../../src/api/links';
import type { Sharing } from '../../src/api/sharing';
import type { PhoneState } from './phoneState';

/** The content of a PDF that the app made is the HTML that it would be printed from. */
type CachedFile = { name: string; content: string; isBase64?: true };
export type SharedFile = CachedFile & { mimeType: string };

export type WriteToCache = (name: string, base64: string) => Promise<string>;

export type OutboxItem =
  | { kind: 'MAIL'; url: string }
  | { kind: 'BROWSER'; url: string }
  | { kind: 'TEXT'; message: { subject: string; text: string } }
  | { kind: 'FILE'; file: SharedFile }
  | { kind: 'VIEWED'; file: SharedFile }
  | { kind: 'CLIPBOARD'; text: string }
  | { kind: 'SETTINGS' };

/** The ways out of the app. Nothing is sent: each use is written down, oldest first. */
export function createOutbox(state: PhoneState) {
  const store = createStore<{ items: OutboxItem[] }>(() => ({ items: [] }));
  const cache = new Map<string, CachedFile>();
  const items = () => store.getState().items;
  const add = (item: OutboxItem) => store.setState({ items: [...items(), item] });

  async function keep(file: CachedFile): Promise<string> {
    const path = `/cache/${file.name}`;
    cache.set(path, file);
    return path;
  }
  const writeToCache = (name: string, content: string) => keep({ name, content });
  const writeBase64ToCache = (name: string, content: string) =>
    keep({ name, content, isBase64: true });

  const clipboard: Clipboard = { copy: text => add({ kind: 'CLIPBOARD', text }) };

  const links: Links = {
    openInBrowser: async url => add({ kind: 'BROWSER', url }),
    async openMail(url) {
      const { hasMailApp } = state.getState();
      if (hasMailApp) {
        add({ kind: 'MAIL', url });
      }
      return hasMailApp;
    },
  };

  function cached(path: string, mimeType: string): SharedFile {
    const file = cache.get(path);
    if (!file) throw new Error(`There is no file at ${path}.`);
    return { ...file, mimeType };
  }

  const sharing: Sharing = {
    shareText: async (subject, text) => add({ kind: 'TEXT', message: { subject, text } }),
    shareFile: async (path, mimeType) => add({ kind: 'FILE', file: cached(path, mimeType) }),
    async viewFile(path, mimeType) {
      add({ kind: 'VIEWED', file: cached(path, mimeType) });
      return true;
    },
    removeSharedFiles: async () => cache.clear(),
  };

  const records = {
    mailLinks: () => items().flatMap(item => (item.kind === 'MAIL' ? [item.url] : [])),
    browserLinks: () => items().flatMap(item => (item.kind === 'BROWSER' ? [item.url] : [])),
    sharedTexts: () => items().flatMap(item => (item.kind === 'TEXT' ? [item.message] : [])),
    sharedFiles: () => items().flatMap(item => (item.kind === 'FILE' ? [item.file] : [])),
    cachedFiles: () => [...cache.keys()],
    viewedFiles: () => items().flatMap(item => (item.kind === 'VIEWED' ? [item.file] : [])),
    copiedTexts: () => items().flatMap(item => (item.kind === 'CLIPBOARD' ? [item.text] : [])),
    settingsOpened: () => items().some(item => item.kind === 'SETTINGS'),
  };

  return { store, add, writeToCache, writeBase64ToCache, clipboard, links, sharing, records };
}

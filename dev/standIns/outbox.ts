import { createStore } from 'zustand/vanilla';
import type { Clipboard } from '../../src/api/clipboard';
import type { Links } from '../../src/api/links';
import type { Sharing } from '../../src/api/sharing';
import type { PhoneState } from './phoneState';

/** The content of a PDF is the HTML that it would be printed from. */
export type SharedFile = { name: string; mimeType: string; content: string };

export type OutboxItem =
  | { kind: 'MAIL'; url: string }
  | { kind: 'BROWSER'; url: string }
  | { kind: 'TEXT'; message: { subject: string; text: string } }
  | { kind: 'FILE'; file: SharedFile }
  | { kind: 'CLIPBOARD'; text: string }
  | { kind: 'SETTINGS' };

/** The ways out of the app. Nothing is sent: each use is written down, oldest first. */
export function createOutbox(state: PhoneState) {
  const store = createStore<{ items: OutboxItem[] }>(() => ({ items: [] }));
  const cache = new Map<string, { name: string; content: string }>();
  const items = () => store.getState().items;
  const add = (item: OutboxItem) => store.setState({ items: [...items(), item] });

  async function writeToCache(name: string, content: string): Promise<string> {
    const path = `/cache/${name}`;
    cache.set(path, { name, content });
    return path;
  }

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

  const sharing: Sharing = {
    shareText: async (subject, text) => add({ kind: 'TEXT', message: { subject, text } }),
    async shareFile(path, mimeType) {
      const file = cache.get(path);
      if (!file) {
        throw new Error(`There is no file at ${path}.`);
      }
      add({ kind: 'FILE', file: { ...file, mimeType } });
    },
  };

  const records = {
    mailLinks: () => items().flatMap(item => (item.kind === 'MAIL' ? [item.url] : [])),
    browserLinks: () => items().flatMap(item => (item.kind === 'BROWSER' ? [item.url] : [])),
    sharedTexts: () => items().flatMap(item => (item.kind === 'TEXT' ? [item.message] : [])),
    sharedFiles: () => items().flatMap(item => (item.kind === 'FILE' ? [item.file] : [])),
    copiedTexts: () => items().flatMap(item => (item.kind === 'CLIPBOARD' ? [item.text] : [])),
    settingsOpened: () => items().some(item => item.kind === 'SETTINGS'),
  };

  return { store, add, writeToCache, clipboard, links, sharing, records };
}

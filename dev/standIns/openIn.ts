import type { PickedFile } from '../../src/api/files';
import type { Opened, OpenIn } from '../../src/api/openIn';

/** What is shared while the app is closed waits for it to start. */
export function createFakeOpenIn() {
  const inbox = new Map<string, PickedFile>();
  let listener: ((opened: Opened) => void) | undefined;
  let waiting: Opened | undefined;

  const service: OpenIn = {
    onOpen(newListener) {
      listener = newListener;
      if (waiting) listener(waiting);
      waiting = undefined;
      return () => {
        listener = undefined;
      };
    },
    async collect(uri) {
      const file = inbox.get(uri);
      if (!file) throw new Error(`There is no file at ${uri}.`);
      inbox.delete(uri);
      return file;
    },
  };

  function shareWithApp(shared: PickedFile | string): void {
    if (typeof shared !== 'string') inbox.set(shared.uri, shared);
    const opened = typeof shared === 'string' ? { text: shared } : { uri: shared.uri };
    if (listener) listener(opened);
    else waiting = opened;
  }

  return { service, shareWithApp };
}

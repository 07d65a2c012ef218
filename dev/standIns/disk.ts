/** Where the fake phone keeps text. A change can be read at once, and is safe once it resolves. */
export interface Disk {
  keys(): string[];
  read(key: string): string | undefined;
  write(entries: Record<string, string>): Promise<void>;
  remove(keys: string[]): Promise<void>;
}

export function createMemoryDisk(initial: Record<string, string> = {}): Disk {
  const texts = new Map(Object.entries(initial));
  return {
    keys: () => [...texts.keys()],
    read: key => texts.get(key),
    write: async entries => Object.entries(entries).forEach(([key, text]) => texts.set(key, text)),
    remove: async keys => keys.forEach(key => texts.delete(key)),
  };
}

/** The part of a disk whose keys start with `name/`. */
export function folderOf(disk: Disk, name: string): Disk {
  const prefix = `${name}/`;
  return {
    keys: () =>
      disk
        .keys()
        .filter(key => key.startsWith(prefix))
        .map(key => key.slice(prefix.length)),
    read: key => disk.read(prefix + key),
    write: entries =>
      disk.write(
        Object.fromEntries(Object.entries(entries).map(([key, text]) => [prefix + key, text])),
      ),
    remove: keys => disk.remove(keys.map(key => prefix + key)),
  };
}

export function entriesOf(disk: Disk): [key: string, text: string][] {
  return disk.keys().map(key => [key, disk.read(key) ?? '']);
}

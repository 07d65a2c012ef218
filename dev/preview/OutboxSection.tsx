import { useStore } from 'zustand';
import type { FakePhone } from '../standIns/fakePhone';
import type { OutboxItem, SharedFile } from '../standIns/outbox';
import { download, openPdfSource } from './browserFiles';
import { Section } from './Section';

export function OutboxSection({ phone }: { phone: FakePhone }) {
  const { items } = useStore(phone.outbox);
  const newestFirst = [...items.entries()].reverse();

  return (
    <Section title="What left the app">
      {items.length === 0 && <p>Mail, shares and copied text appear here.</p>}
      {newestFirst.map(([index, item]) => (
        <Entry key={index} item={item} />
      ))}
    </Section>
  );
}

function Entry({ item }: { item: OutboxItem }) {
  switch (item.kind) {
    case 'MAIL':
      return <TextEntry label="Mail" text={readableMail(item.url)} />;
    case 'BROWSER':
      return <TextEntry label="Browser" text={item.url} />;
    case 'TEXT':
      return <TextEntry label="Shared" text={`${item.message.subject}\n\n${item.message.text}`} />;
    case 'CLIPBOARD':
      return <TextEntry label="Copied" text={item.text} />;
    case 'FILE':
    case 'VIEWED':
      return <FileEntry file={item.file} />;
    case 'SETTINGS':
      return <strong>Opened the phone’s settings</strong>;
  }
}

function TextEntry({ label, text }: { label: string; text: string }) {
  return (
    <details>
      <summary>
        <strong>{label}</strong> {text.split('\n')[0]}
      </summary>
      <pre>{text}</pre>
    </details>
  );
}

function FileEntry({ file }: { file: SharedFile }) {
  return file.mimeType === 'application/pdf' && !file.isBase64 ? (
    <button onClick={() => openPdfSource(file)}>Open {file.name}</button>
  ) : (
    <button onClick={() => download(file)}>Download {file.name}</button>
  );
}

function readableMail(mailtoUrl: string): string {
  const { pathname, searchParams } = new URL(mailtoUrl);
  return [
    `To: ${decodeURIComponent(pathname) || '(no recipient)'}`,
    `Subject: ${searchParams.get('subject') ?? ''}`,
    '',
    searchParams.get('body'),
  ].join('\n');
}

import { useStore } from 'zustand';
import type { FakePhone } from '../standIns/fakePhone';
import { Section } from './Section';

export function NotificationsSection({ phone }: { phone: FakePhone }) {
  const delivered = useStore(phone.state, state => state.delivered);
  const newestFirst = [...delivered.entries()].reverse();

  return (
    <Section title="Notifications">
      {delivered.length === 0 && <p>None yet. Mark a claim sent, then advance the clock.</p>}
      {newestFirst.map(([index, { title, body }]) => (
        <button key={index} onClick={() => phone.tapNotification(index)}>
          <strong>{title}</strong>
          {body}
        </button>
      ))}
    </Section>
  );
}

import { useStore } from 'zustand';
import type { FakePhone } from '../standIns/fakePhone';
import { Section } from './Section';

export function TroubleSection({ phone }: { phone: FakePhone }) {
  const state = useStore(phone.state);
  const writeWillFail = state.armedFaults.includes('WRITE');

  return (
    <Section title="Trouble">
      <div className="columns">
        <Toggle label="Go offline" on={!state.online} onChange={on => phone.setOnline(!on)} />
        <Toggle
          label="Deny notifications"
          on={state.notificationAnswer === 'DENIED'}
          onChange={on => phone.setNotificationAnswer(on ? 'DENIED' : 'GRANTED')}
        />
        <Toggle label="No mail app" on={!state.hasMailApp} onChange={on => phone.setMailApp(!on)} />
        <Toggle
          label="Airline page fails"
          on={state.webPageFails}
          onChange={phone.setWebPageFails}
        />
        <Toggle
          label="Huge documents"
          on={state.hugeAttachments}
          onChange={phone.setHugeAttachments}
        />
      </div>
      <div className="row">
        <button disabled={writeWillFail} onClick={phone.failNextWrite}>
          Fail the next write
        </button>
        <button disabled={state.armedFaults.includes('READ')} onClick={phone.failNextRead}>
          Fail the next read
        </button>
        {writeWillFail && <p>The next write will fail.</p>}
      </div>
    </Section>
  );
}

type ToggleProps = { label: string; on: boolean; onChange(on: boolean): void };

function Toggle({ label, on, onChange }: ToggleProps) {
  return (
    <label>
      <input type="checkbox" checked={on} onChange={event => onChange(event.target.checked)} />
      {label}
    </label>
  );
}

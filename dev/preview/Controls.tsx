import type { FakePhone } from '../standIns/fakePhone';
import { ClockSection } from './ClockSection';
import { NotificationsSection } from './NotificationsSection';
import { OutboxSection } from './OutboxSection';
import { PassesSection } from './PassesSection';
import { Section } from './Section';
import { StoreSection } from './StoreSection';
import { TroubleSection } from './TroubleSection';

type Props = {
  phone: FakePhone;
  onLoadSamples(): void;
  onAddDamaged(): void;
  onRestart(): void;
  onReinstall(): void;
};

export function Controls({ phone, onLoadSamples, onAddDamaged, onRestart, onReinstall }: Props) {
  return (
    <>
      <header>
        <h1>Preview controls</h1>
        <p>The app runs on a pretend phone. Nothing is sent or charged.</p>
      </header>
      <Section title="App">
        <div className="row">
          <button onClick={onLoadSamples}>Load sample claims</button>
          <button onClick={onRestart}>Restart</button>
          <button onClick={onReinstall}>Reinstall</button>
          <button onClick={onAddDamaged}>Add a damaged claim</button>
        </div>
      </Section>
      <PassesSection phone={phone} />
      <ClockSection phone={phone} />
      <TroubleSection phone={phone} />
      <StoreSection phone={phone} />
      <NotificationsSection phone={phone} />
      <OutboxSection phone={phone} />
    </>
  );
}

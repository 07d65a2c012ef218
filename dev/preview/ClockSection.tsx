import { format } from 'date-fns/format';
import { useState } from 'react';
import { useStore } from 'zustand';
import { dayOf, daysBetween } from '../../src/utils/calendar/days';
import type { FakePhone } from '../standIns/fakePhone';
import { Section } from './Section';

export function ClockSection({ phone }: { phone: FakePhone }) {
  const daysAhead = useStore(phone.state, state => state.daysAhead);
  const [chosenDay, setChosenDay] = useState('');
  const now = phone.services.clock.now();

  return (
    <Section title="Clock">
      <p>On the phone it is {format(now, 'EEEE d MMMM yyyy')}.</p>
      <div className="row">
        <button onClick={() => phone.advanceDays(1)}>+1 day</button>
        <button onClick={() => phone.advanceDays(14)}>+14 days</button>
        <button onClick={() => phone.advanceDays(60)}>+60 days</button>
        <button disabled={daysAhead === 0} onClick={() => phone.advanceDays(-daysAhead)}>
          Real date
        </button>
      </div>
      <form
        className="row"
        onSubmit={event => {
          event.preventDefault();
          phone.advanceDays(daysBetween(dayOf(phone.services.clock.now()), chosenDay));
        }}
      >
        <input
          type="date"
          aria-label="Day to go to"
          required
          min="2000-01-01"
          max="2099-12-31"
          value={chosenDay}
          onChange={event => setChosenDay(event.target.value)}
        />
        <button>Go to this day</button>
      </form>
    </Section>
  );
}

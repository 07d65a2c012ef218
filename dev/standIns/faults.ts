import type { Fault, PhoneState } from './phoneState';

export class SimulatedFault extends Error {}

export function armFault(state: PhoneState, fault: Fault): void {
  state.setState(({ armedFaults }) => ({ armedFaults: [...armedFaults, fault] }));
}

/** An armed fault goes off once. */
export function failIfArmed(state: PhoneState, fault: Fault): void {
  const { armedFaults } = state.getState();
  if (armedFaults.includes(fault)) {
    state.setState({ armedFaults: armedFaults.filter(armed => armed !== fault) });
    throw new SimulatedFault(`The fake phone was told to fail: ${fault}`);
  }
}

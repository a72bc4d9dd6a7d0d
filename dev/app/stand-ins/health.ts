import { createSimulatedHealth, type SimulatedHealthState } from '../../devices/simulated-health';

const STORAGE_KEY = 'health';
const storedJson = localStorage.getItem(STORAGE_KEY);

export const healthEvents = new EventTarget();

/** Belongs to the browser, not to an account, as a phone's health store does. */
export const browserHealth = createSimulatedHealth({
  initialState: storedJson === null ? undefined : (JSON.parse(storedJson) as SimulatedHealthState),
  onChange(state) {
    localStorage.setItem(STORAGE_KEY, JSON.stringify(state));
    healthEvents.dispatchEvent(new Event('change'));
  },
});

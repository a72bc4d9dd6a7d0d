import { getLocalDateTime, type LocalDateTime } from '@triada/domain/time/calendar';
import { getCalendars } from 'expo-localization';
import { AppState } from 'react-native';
import { create } from 'zustand';

const MS_PER_MINUTE = 60_000;

export interface DeviceTime extends LocalDateTime {
  instant: string;
  timeZone: string;
}

/** Reads the zone from the system on every call, because Hermes keeps the old one after the user travels. */
export function getDeviceTime(): DeviceTime {
  const now = new Date();
  const timeZone = getCalendars()[0].timeZone ?? 'UTC';
  return { instant: now.toISOString(), timeZone, ...getLocalDateTime(now, timeZone) };
}

/** Subscribes to part of the device's time, at a resolution of one minute. Actions call `getDeviceTime`. */
export const useDeviceTime = create<DeviceTime>(getDeviceTime);

export function useToday(): string {
  return useDeviceTime((time) => time.date);
}

/** Updates `useDeviceTime` at each minute boundary and on foregrounding. Returns a function that stops it. */
export function startClock(): () => void {
  let timer: ReturnType<typeof setTimeout> | undefined;

  function updateTime(): void {
    useDeviceTime.setState(getDeviceTime());
    clearTimeout(timer);
    timer = setTimeout(updateTime, MS_PER_MINUTE - (Date.now() % MS_PER_MINUTE));
  }

  updateTime();
  const subscription = AppState.addEventListener('change', updateTime);
  return () => {
    clearTimeout(timer);
    subscription.remove();
  };
}

import { AccessibilityInfo } from 'react-native';
import { create } from 'zustand';

const TOAST_DURATION_MS = 4000;
const ACTION_TOAST_DURATION_MS = 7000;

interface Toast {
  message: string;
  action?: { label: string; onPress: () => unknown };
  /** Called when the toast times out or is replaced, but not when its action is pressed. */
  onExpire?: () => void;
}

interface ToastState {
  toast: Toast | null;
  /** The height of the focused screen's tab bar, main action and safe area, which a toast must not cover. */
  bottomOffset: number;
}

export const useToastStore = create<ToastState>(() => ({ toast: null, bottomOffset: 0 }));

export function setToastOffset(bottomOffset: number): void {
  useToastStore.setState({ bottomOffset });
}

let expiryTimer: ReturnType<typeof setTimeout> | undefined;

export function dismissToast(): void {
  clearTimeout(expiryTimer);
  useToastStore.setState({ toast: null });
}

function expireToast(): void {
  useToastStore.getState().toast?.onExpire?.();
  dismissToast();
}

export function showToast(toast: Toast): void {
  expireToast();
  useToastStore.setState({ toast });
  AccessibilityInfo.announceForAccessibility(toast.message);
  expiryTimer = setTimeout(expireToast, toast.action ? ACTION_TOAST_DURATION_MS : TOAST_DURATION_MS);
}

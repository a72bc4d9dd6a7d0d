import { useEffect } from 'react';
import { BackHandler, Platform } from 'react-native';

/** Makes Android's back button call `onBack`, for a screen with steps of its own. Undefined keeps the default. */
export function useHardwareBack(onBack: (() => unknown) | undefined): void {
  useEffect(() => {
    if (!onBack || Platform.OS !== 'android') return;
    const subscription = BackHandler.addEventListener('hardwareBackPress', () => {
      onBack();
      return true;
    });
    return () => subscription.remove();
  }, [onBack]);
}

import { useMemo, type ReactNode } from 'react';
import { View } from 'react-native';
import { SafeAreaInsetsContext, useSafeAreaInsets } from 'react-native-safe-area-context';
import { useColors } from './theme';

interface HeaderFrameProps {
  header: ReactNode;
  /** A screen with no header of its own. */
  children: ReactNode;
}

/** Keeps `header` mounted, and its focused control focused, while the screen below it is replaced. */
export function HeaderFrame({ header, children }: HeaderFrameProps): ReactNode {
  const insets = useSafeAreaInsets();
  const remainingInsets = useMemo(() => ({ ...insets, top: 0 }), [insets]);
  return (
    <View style={{ flex: 1, paddingTop: insets.top, backgroundColor: useColors().background }}>
      {header}
      <SafeAreaInsetsContext value={remainingInsets}>{children}</SafeAreaInsetsContext>
    </View>
  );
}

import { useFonts } from 'expo-font';
import { ExpoRoot } from 'expo-router';
import { StatusBar } from 'expo-status-bar';
import { useEffect, type ReactNode } from 'react';
import { useColorScheme, View } from 'react-native';
import { GestureHandlerRootView } from 'react-native-gesture-handler';
import { KeyboardProvider } from 'react-native-keyboard-controller';
import { PortsContext, type Ports } from './ports/ports';
import { routeContext } from './route-context';
import { startClock } from './time/clock';
import { createStyles, DarkModeContext, MAX_CONTENT_WIDTH } from './ui/theme';
import { FONTS } from './ui/typography';
import { StartupGate } from './features/shell/startup-gate';

/** Separate from `Root`, because a second render of `ExpoRoot` remounts every screen. */
function DarkModeProvider({ children }: { children: ReactNode }): ReactNode {
  const isDarkMode = useColorScheme() === 'dark';
  return <DarkModeContext value={isDarkMode}>{children}</DarkModeContext>;
}

function AppWindow({ children }: { children: ReactNode }): ReactNode {
  const styles = useStyles();
  return (
    <GestureHandlerRootView style={styles.window}>
      <KeyboardProvider>
        <StatusBar style="auto" />
        <View style={styles.content}>{children}</View>
      </KeyboardProvider>
    </GestureHandlerRootView>
  );
}

export function Root({ ports }: { ports: Ports }): ReactNode {
  const [areFontsLoaded, fontError] = useFonts(FONTS);
  useEffect(() => startClock(), []);

  return (
    <PortsContext value={ports}>
      <DarkModeProvider>
        <AppWindow>
          <StartupGate>{(areFontsLoaded || fontError) && <ExpoRoot context={routeContext} />}</StartupGate>
        </AppWindow>
      </DarkModeProvider>
    </PortsContext>
  );
}

const useStyles = createStyles((colors) => ({
  window: { flex: 1, backgroundColor: colors.background },
  content: { flex: 1, width: '100%', maxWidth: MAX_CONTENT_WIDTH, alignSelf: 'center' },
}));

import { useFonts } from 'expo-font';
import { ExpoRoot } from 'expo-router';
import { StatusBar } from 'expo-status-bar';
import { useEffect, type ReactNode } from 'react';
import { View } from 'react-native';
import { GestureHandlerRootView } from 'react-native-gesture-handler';
import { KeyboardProvider } from 'react-native-keyboard-controller';
import { PortsContext, type Ports } from './ports/ports';
import { routeContext } from './route-context';
import { startClock } from './time/clock';
import { createStyles, MAX_CONTENT_WIDTH } from './ui/theme';
import { FONTS } from './ui/typography';
import { StartupGate } from './features/shell/startup-gate';

export function Root({ ports }: { ports: Ports }): ReactNode {
  const styles = useStyles();
  const [areFontsLoaded, fontError] = useFonts(FONTS);
  useEffect(() => startClock(), []);

  return (
    <PortsContext value={ports}>
      <GestureHandlerRootView style={styles.window}>
        <KeyboardProvider>
          <StatusBar style="auto" />
          <View style={styles.content}>
            <StartupGate>{(areFontsLoaded || fontError) && <ExpoRoot context={routeContext} />}</StartupGate>
          </View>
        </KeyboardProvider>
      </GestureHandlerRootView>
    </PortsContext>
  );
}

const useStyles = createStyles((colors) => ({
  window: { flex: 1, backgroundColor: colors.background },
  content: { flex: 1, width: '100%', maxWidth: MAX_CONTENT_WIDTH, alignSelf: 'center' },
}));

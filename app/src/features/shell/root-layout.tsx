import { DefaultTheme, Stack, ThemeProvider } from 'expo-router';
import { hide as hideSplashScreen } from 'expo-splash-screen';
import { useEffect, type ReactNode } from 'react';
import { STACK_OPTIONS } from '../../ui/navigation';
import { useColors } from '../../ui/theme';
import { ToastHost } from '../../ui/toast-host';
import { useAuthState } from '../accounts/auth-context';

export function RootLayout(): ReactNode {
  const { session, isSigningOut } = useAuthState();
  const isSignedIn = session !== null || isSigningOut;
  const { background } = useColors();
  // This layout mounts once both the fonts and the stored session have loaded.
  useEffect(() => hideSplashScreen(), []);

  return (
    <ThemeProvider value={{ ...DefaultTheme, colors: { ...DefaultTheme.colors, background } }}>
      <Stack screenOptions={STACK_OPTIONS}>
        <Stack.Protected guard={isSignedIn}>
          <Stack.Screen name="(signed-in)" />
        </Stack.Protected>
        <Stack.Protected guard={!isSignedIn}>
          <Stack.Screen name="welcome" />
          <Stack.Screen name="sign-in" />
          <Stack.Screen name="sign-up" />
          <Stack.Screen name="reset-password" />
        </Stack.Protected>
      </Stack>
      <ToastHost />
    </ThemeProvider>
  );
}

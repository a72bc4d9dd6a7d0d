import { useEffect, useId, type ReactNode } from 'react';
import { View } from 'react-native';
import { KeyboardStickyView } from 'react-native-keyboard-controller';
import { create } from 'zustand';
import { Text } from './text';
import { createStyles, MIN_TARGET_SIZE, SCREEN_PADDING } from './theme';
import { dismissToast, useToastStore } from './toast-store';
import { Touchable } from './touchable';

/** A modal covers the root's host, so it mounts one of its own. Only the newest host shows the toast. */
const useHostStore = create<{ hostIds: string[] }>(() => ({ hostIds: [] }));

function useIsNewestHost(): boolean {
  const hostId = useId();
  useEffect(() => {
    useHostStore.setState(({ hostIds }) => ({ hostIds: [...hostIds, hostId] }));
    return () => useHostStore.setState(({ hostIds }) => ({ hostIds: hostIds.filter((id) => id !== hostId) }));
  }, [hostId]);
  return useHostStore(({ hostIds }) => hostIds.at(-1) === hostId);
}

export function ToastHost(): ReactNode {
  const isNewestHost = useIsNewestHost();
  const { toast, bottomOffset } = useToastStore();
  const styles = useStyles();

  // An earlier message would cover the buttons of a modal that has just opened.
  useEffect(() => {
    if (!useToastStore.getState().toast?.action) dismissToast();
  }, []);

  if (!toast || !isNewestHost) return null;

  const { message, action } = toast;
  return (
    <KeyboardStickyView style={[styles.container, { bottom: bottomOffset + 12 }]}>
      <View role="status" style={styles.toast}>
        <Text color="background" style={styles.message}>
          {message}
        </Text>
        {action && (
          <Touchable
            style={styles.action}
            onPress={() => {
              dismissToast();
              return action.onPress();
            }}
          >
            <Text variant="strong" color="streakTint">
              {action.label}
            </Text>
          </Touchable>
        )}
      </View>
    </KeyboardStickyView>
  );
}

const useStyles = createStyles((colors) => ({
  // As wide as its text, so that it doesn't look like the main button below it.
  container: {
    position: 'absolute',
    left: SCREEN_PADDING,
    right: SCREEN_PADDING,
    alignItems: 'center',
    pointerEvents: 'box-none',
  },
  toast: {
    flexDirection: 'row',
    maxWidth: '100%',
    borderRadius: MIN_TARGET_SIZE / 2,
    backgroundColor: colors.ink,
  },
  message: { flexShrink: 1, paddingHorizontal: 20, paddingVertical: 12 },
  action: { justifyContent: 'center', paddingHorizontal: 16 },
}));

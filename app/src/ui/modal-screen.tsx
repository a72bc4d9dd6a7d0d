import { BottomTabBarHeightContext } from 'expo-router/js-tabs';
import { useEffect, useState, type ReactNode } from 'react';
import { View } from 'react-native';
import { Modal } from './modal';
import { createStyles, MAX_CONTENT_WIDTH } from './theme';
import { setToastOffset, useToastStore } from './toast-store';

interface ModalScreenProps {
  label: string;
  onClose: () => void;
  /** A `Screen` or a `ListScreen`. */
  children: ReactNode;
}

/** Covers the current screen while mounted, so that a form keeps its state and scroll position underneath. */
export function ModalScreen({ label, onClose, children }: ModalScreenProps): ReactNode {
  const styles = useStyles();
  const [previousToastOffset] = useState(() => useToastStore.getState().bottomOffset);
  useEffect(() => () => setToastOffset(previousToastOffset), [previousToastOffset]);

  return (
    <Modal label={label} onClose={onClose}>
      {/* The modal covers any tab bar, so its content must apply the bottom safe area. */}
      <BottomTabBarHeightContext value={undefined}>
        <View style={styles.background}>
          <View style={styles.content}>{children}</View>
        </View>
      </BottomTabBarHeightContext>
    </Modal>
  );
}

const useStyles = createStyles((colors) => ({
  background: { flex: 1, alignItems: 'center', backgroundColor: colors.background },
  content: { flex: 1, width: '100%', maxWidth: MAX_CONTENT_WIDTH },
}));

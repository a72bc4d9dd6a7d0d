import type { ReactNode } from 'react';
import { Modal, View } from 'react-native';
import { createStyles, MAX_CONTENT_WIDTH } from './theme';
import { ToastHost } from './toast-host';

interface ModalScreenProps {
  label: string;
  onClose: () => void;
  /** A `Screen` or a `ListScreen`. */
  children: ReactNode;
}

/** Covers the current screen while mounted, so that a form keeps its state and scroll position underneath. */
export function ModalScreen({ label, onClose, children }: ModalScreenProps): ReactNode {
  const styles = useStyles();
  return (
    <Modal statusBarTranslucent navigationBarTranslucent aria-label={label} onRequestClose={onClose}>
      <View style={styles.background}>
        <View style={styles.content}>{children}</View>
      </View>
      <ToastHost />
    </Modal>
  );
}

const useStyles = createStyles((colors) => ({
  background: { flex: 1, alignItems: 'center', backgroundColor: colors.background },
  content: { flex: 1, width: '100%', maxWidth: MAX_CONTENT_WIDTH },
}));

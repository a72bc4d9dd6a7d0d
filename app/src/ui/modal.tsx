import { Mutex } from 'async-mutex';
import { createContext, use, useEffect, useState, type ReactNode } from 'react';
import { Modal as NativeModal, Platform, View, type ModalProps as NativeModalProps } from 'react-native';
import { ToastHost } from './toast-host';

/**
 * An iOS view controller presents one modal at a time. A second one, or one that is mounted while the first is
 * being dismissed, never appears.
 */
const SHOULD_QUEUE_MODALS = Platform.OS === 'ios';
/** React Native emits no dismissal event for a modal that was unmounted. */
const DISMISSAL_DURATION_MS = 550;

/** Shared by the modals of one view controller. A nested modal is presented by its parent's controller. */
const PresentationMutexContext = createContext(new Mutex());

function useCanPresent(): boolean {
  const mutex = use(PresentationMutexContext);
  const [canPresent, setCanPresent] = useState(!SHOULD_QUEUE_MODALS);

  useEffect(() => {
    if (!SHOULD_QUEUE_MODALS) return;
    const pendingLock = mutex.acquire();
    void pendingLock.then(() => setCanPresent(true));
    return () => void pendingLock.then((releaseLock) => setTimeout(releaseLock, DISMISSAL_DURATION_MS));
  }, [mutex]);

  return canPresent;
}

interface ModalProps extends Pick<NativeModalProps, 'transparent' | 'animationType'> {
  label: string;
  /** Called for Android's back button and VoiceOver's escape gesture. */
  onClose: () => void;
  children: ReactNode;
}

/** The edge-to-edge window of a `Sheet` or a `ModalScreen`, open while mounted. */
export function Modal({ label, onClose, children, ...props }: ModalProps): ReactNode {
  const [nestedMutex] = useState(() => new Mutex());
  const canPresent = useCanPresent();
  if (!canPresent) return null;

  return (
    <NativeModal
      {...props}
      statusBarTranslucent
      navigationBarTranslucent
      aria-label={label}
      onRequestClose={onClose}
    >
      <View style={{ flex: 1 }} onAccessibilityEscape={onClose} collapsable={false}>
        <PresentationMutexContext value={nestedMutex}>{children}</PresentationMutexContext>
        <ToastHost />
      </View>
    </NativeModal>
  );
}

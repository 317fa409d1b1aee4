import { Mutex } from 'async-mutex';
import { createContext, use, useEffect, useState, type PropsWithChildren, type ReactNode } from 'react';
import { Modal as NativeModal, Platform, type ModalProps as NativeModalProps } from 'react-native';

import { useReducedMotion } from '@/src/hooks/useReducedMotion';

/** Covers UIKit's dismissal animation. A modal that is unmounted does not call `onDismiss`. */
const DISMISSAL_DURATION_MS = 600;

type ModalProps = NativeModalProps & { visible: boolean };

const ModalMutexContext = createContext<Mutex | null>(null);

/**
 * Makes the modals inside it appear one at a time on iOS. UIKit ignores a modal that is presented while another is open
 * or closing, and React Native does not present it again.
 */
export function ModalQueueProvider({ children }: PropsWithChildren): ReactNode {
  const [mutex] = useState(() => (Platform.OS === 'ios' ? new Mutex() : null));
  return <ModalMutexContext value={mutex}>{children}</ModalMutexContext>;
}

function useQueuedVisibility(visible: boolean): boolean {
  const mutex = use(ModalMutexContext);
  const [hasLock, setHasLock] = useState(false);

  useEffect(() => {
    if (!mutex || !visible) return undefined;
    let isCanceled = false;
    const lockPromise = mutex.acquire();
    lockPromise.then(() => setHasLock(!isCanceled));
    return () => {
      isCanceled = true;
      setHasLock(false);
      lockPromise.then((releaseLock) => setTimeout(releaseLock, DISMISSAL_DURATION_MS));
    };
  }, [mutex, visible]);

  return visible && (!mutex || hasLock);
}

/** A nested modal is presented by its parent, so the children have a queue of their own. */
function QueuedModal({ visible, children, ...modalProps }: ModalProps): ReactNode {
  const isMotionReduced = useReducedMotion();
  const isPresented = useQueuedVisibility(visible);

  return (
    <NativeModal
      statusBarTranslucent
      navigationBarTranslucent
      animationType={isMotionReduced ? 'none' : 'fade'}
      {...modalProps}
      visible={isPresented}
    >
      <ModalQueueProvider>{children}</ModalQueueProvider>
    </NativeModal>
  );
}

/** An edge-to-edge modal. It mounts nothing until it is first shown, because a screen holds several that never are. */
export function Modal(props: ModalProps): ReactNode {
  const [hasBeenVisible, setHasBeenVisible] = useState(false);
  if (props.visible && !hasBeenVisible) setHasBeenVisible(true);
  return hasBeenVisible && <QueuedModal {...props} />;
}

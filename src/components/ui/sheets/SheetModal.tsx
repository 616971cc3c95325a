import { type ReactNode, useEffect, useState } from 'react';
import { Modal } from 'react-native';

import { CanFocusContext } from '@/components/ui/fields/useAutoFocus';

/** iOS drops a modal that is presented while the previous one is still being dismissed. */
const REPLACEMENT_DELAY_MS = 100;

let mountedModalCount = 0;

type SheetModalProps = { onRequestClose: () => void; children: ReactNode };

/** The native window of a sheet, shown for as long as it is mounted. */
export function SheetModal({ onRequestClose, children }: SheetModalProps) {
  // The modal that this one replaces is still mounted during this one's first render.
  const [isWaiting, setIsWaiting] = useState(() => mountedModalCount > 0);
  const [isShown, setIsShown] = useState(false);

  useEffect(() => {
    mountedModalCount += 1;
    return () => {
      mountedModalCount -= 1;
    };
  }, []);

  useEffect(() => {
    if (!isWaiting) return;
    const timer = setTimeout(() => setIsWaiting(false), REPLACEMENT_DELAY_MS);
    return () => clearTimeout(timer);
  }, [isWaiting]);

  return (
    <Modal
      transparent
      statusBarTranslucent
      navigationBarTranslucent
      animationType="none"
      visible={!isWaiting}
      onShow={() => setIsShown(true)}
      onRequestClose={onRequestClose}
    >
      <CanFocusContext value={isShown}>{children}</CanFocusContext>
    </Modal>
  );
}

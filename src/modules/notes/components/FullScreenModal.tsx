import type { PropsWithChildren } from "react";
import { Modal } from "react-native";

interface FullScreenModalProps {
  title: string;
  onClose: () => void;
}

/** Covers the window, including the system bars. It is open while mounted. */
export function FullScreenModal({
  title,
  onClose,
  children,
}: PropsWithChildren<FullScreenModalProps>) {
  return (
    <Modal
      statusBarTranslucent
      navigationBarTranslucent
      animationType="fade"
      aria-label={title}
      onRequestClose={onClose}
    >
      {children}
    </Modal>
  );
}

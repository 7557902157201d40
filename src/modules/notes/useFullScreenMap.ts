import { useState } from "react";
import { Keyboard } from "react-native";

export interface FullScreenMapState {
  isOpen: boolean;
  open: () => void;
  close: () => void;
}

export function useFullScreenMap(): FullScreenMapState {
  const [isOpen, setIsOpen] = useState(false);

  function open() {
    Keyboard.dismiss();
    setIsOpen(true);
  }

  return { isOpen, open, close: () => setIsOpen(false) };
}

import { useState } from "react";
import { Keyboard } from "react-native";

export interface FullScreenMapState {
  isOpen: boolean;
  openMap: () => void;
  closeMap: () => void;
}

export function useFullScreenMap(): FullScreenMapState {
  const [isOpen, setIsOpen] = useState(false);

  function openMap() {
    Keyboard.dismiss();
    setIsOpen(true);
  }

  return { isOpen, openMap, closeMap: () => setIsOpen(false) };
}

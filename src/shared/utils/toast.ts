import { AccessibilityInfo } from "react-native";
import { create } from "zustand";

import { playHaptic } from "./haptics";

interface ToastMessage {
  text: string;
  kind: "success" | "error";
}

interface ToastState {
  message: ToastMessage | null;
  /** The height of the focused screen's footer. */
  clearance: number;
}

export const useToastStore = create<ToastState>(() => ({ message: null, clearance: 0 }));

export function showToast(kind: ToastMessage["kind"], text: string): void {
  playHaptic(kind);
  AccessibilityInfo.announceForAccessibility(text);
  useToastStore.setState({ message: { kind, text } });
}

export function hideToast(): void {
  useToastStore.setState({ message: null });
}

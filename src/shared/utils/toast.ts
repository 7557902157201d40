import { AccessibilityInfo } from "react-native";
import { create } from "zustand";

import { playHaptic } from "./haptics";

interface ToastMessage {
  text: string;
  kind: "success" | "error";
}

export const useToastStore = create<{ message: ToastMessage | null }>(() => ({ message: null }));

export function showToast(kind: ToastMessage["kind"], text: string): void {
  playHaptic(kind);
  AccessibilityInfo.announceForAccessibility(text);
  useToastStore.setState({ message: { kind, text } });
}

export function hideToast(): void {
  useToastStore.setState({ message: null });
}

import { useFocusEffect } from "@react-navigation/native";
import { useCallback } from "react";

import { useToastStore } from "../utils/toast";

/** Keeps toasts above the bottom `height` points of the safe area while the screen is focused. */
export function useToastClearance(height: number): void {
  useFocusEffect(
    useCallback(() => {
      useToastStore.setState({ clearance: height });
      return () => useToastStore.setState({ clearance: 0 });
    }, [height]),
  );
}

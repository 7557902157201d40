import { usePreventRemove } from "@react-navigation/native";
import { useEffect } from "react";

import { useAppNavigation } from "../../navigation/useAppNavigation";

// The back button and Android back dispatch GO_BACK; the iOS swipe dispatches POP.
const BACK_ACTION_TYPES = ["GO_BACK", "POP"];

interface StepGuardProps {
  /** Undefined on the first step. */
  onStepBack: (() => void) | undefined;
  /** True closes the screen. */
  isComplete?: boolean;
}

/** Makes every way back return to the previous step of a screen instead of closing it. */
export function StepGuard({ onStepBack, isComplete }: StepGuardProps) {
  const navigation = useAppNavigation();

  usePreventRemove(onStepBack !== undefined && !isComplete, ({ data: { action } }) => {
    if (BACK_ACTION_TYPES.includes(action.type)) onStepBack?.();
    else navigation.dispatch(action);
  });

  useEffect(() => {
    if (isComplete) navigation.goBack();
  }, [isComplete, navigation]);

  return null;
}

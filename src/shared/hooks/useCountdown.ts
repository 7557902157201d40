import { useSyncExternalStore } from "react";

function subscribeToTicks(onTick: () => void): () => void {
  const timer = setInterval(onTick, 250);
  return () => clearInterval(timer);
}

/** Returns the whole seconds until `deadline`, in epoch milliseconds; 0 once it has passed. */
export function useCountdown(deadline: number): number {
  return useSyncExternalStore(subscribeToTicks, () =>
    Math.max(0, Math.ceil((deadline - Date.now()) / 1000)),
  );
}

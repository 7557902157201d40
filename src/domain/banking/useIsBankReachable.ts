import { useIsOnline } from "../../shared/hooks/useIsOnline";
import { isUnreachable } from "../../shared/utils/ApiError";

/** False while the phone is offline or the screen's last read got no response. */
export function useIsBankReachable(query: { error: unknown }): boolean {
  return useIsOnline() && !isUnreachable(query.error);
}

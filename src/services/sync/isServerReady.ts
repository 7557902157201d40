import { requestApi } from "../api/apiClient";

export function isServerReady(signal: AbortSignal): Promise<boolean> {
  return requestApi("get", "/health/ready", { signal }).then(
    () => true,
    () => false,
  );
}

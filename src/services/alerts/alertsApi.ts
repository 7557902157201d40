import { requestApi } from "../api/apiClient";
import type { Schemas } from "../api/apiTypes";

export type Alert = Schemas["AlertRead"];

export async function createDeviceToken(): Promise<string> {
  return (await requestApi("post", "/device-tokens", {})).token;
}

export function fetchAlerts(deviceToken: string): Promise<Alert[]> {
  return requestApi("get", "/alerts", { token: deviceToken });
}

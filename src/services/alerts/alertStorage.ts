import { getDeviceAdapters } from "../../shared/device/deviceAdapters";
import { getUserStorage } from "../storage/storage";

const REGISTRATION_SECRET = "deviceRegistration";
const SCHEDULE_KEY = "alertSchedule";

export interface DeviceRegistration {
  userId: string;
  token: string;
}

/** The device time at which each alert was or will be shown, by alert id. */
export type AlertSchedule = Record<string, number>;

export async function readRegistration(): Promise<DeviceRegistration | null> {
  return JSON.parse(
    (await getDeviceAdapters().secureStore.getSecret(REGISTRATION_SECRET)) ?? "null",
  );
}

export function writeRegistration(registration: DeviceRegistration): Promise<void> {
  return getDeviceAdapters().secureStore.setSecret(
    REGISTRATION_SECRET,
    JSON.stringify(registration),
  );
}

export function deleteRegistration(): Promise<void> {
  return getDeviceAdapters().secureStore.deleteSecret(REGISTRATION_SECRET);
}

export async function readAlertSchedule(userId: string): Promise<AlertSchedule> {
  return (await getUserStorage(userId).readValue<AlertSchedule>(SCHEDULE_KEY)) ?? {};
}

export function writeAlertSchedule(userId: string, schedule: AlertSchedule): Promise<void> {
  return getUserStorage(userId).writeValue(SCHEDULE_KEY, schedule);
}

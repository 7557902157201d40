import { AppNavigator } from "./src/app/navigation/AppNavigator";
import { AppProviders } from "./src/app/providers/AppProviders";
import { useAppStartup } from "./src/app/useAppStartup";
import type { DeviceAdapters } from "./src/shared/device/deviceAdapters";

export function App({ deviceAdapters }: { deviceAdapters: DeviceAdapters }) {
  const isReady = useAppStartup(deviceAdapters);
  if (!isReady) return null;

  return (
    <AppProviders>
      <AppNavigator />
    </AppProviders>
  );
}

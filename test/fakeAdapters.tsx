import { useImperativeHandle } from "react";
import { Pressable, View } from "react-native";
import { SafeAreaProvider } from "react-native-safe-area-context";

import type { DatePickerProps, DeviceAdapters } from "../src/shared/device/deviceAdapters";
import type { MapViewProps } from "../src/shared/device/map";

/** Tests read its props from `getByTestId("map")` and fire its callbacks with `fireEvent`. */
function FakeMapView({ ref, ...props }: MapViewProps) {
  useImperativeHandle(ref, () => ({ fitBounds: jest.fn() }));
  return (
    <View testID="map" {...props}>
      {props.markers?.map((marker) => (
        <Pressable
          key={marker.id}
          role="button"
          aria-label={marker.accessibilityLabel}
          onPress={marker.onPress}
        >
          {marker.content}
        </Pressable>
      ))}
    </View>
  );
}

function FakeDatePicker(props: DatePickerProps) {
  return <View testID="date-picker" {...props} />;
}

export function createFakeAdapters(): DeviceAdapters {
  const secrets = new Map<string, string>();
  const contentsByPath = new Map<string, Uint8Array>();
  return {
    apiUrl: "https://api.invalid",
    SafeAreaProvider,
    MapView: FakeMapView,
    DatePicker: FakeDatePicker,
    secureStore: {
      getSecret: async (key) => secrets.get(key) ?? null,
      setSecret: async (key, value) => void secrets.set(key, value),
      deleteSecret: async (key) => void secrets.delete(key),
    },
    files: {
      readFile: async (path) => contentsByPath.get(path) ?? null,
      writeFile: async (path, content) => void contentsByPath.set(path, content),
      listFileNames: async (directory) =>
        [...contentsByPath.keys()]
          .filter((path) => path.startsWith(`${directory}/`))
          .map((path) => path.slice(directory.length + 1)),
      deleteFile: async (path) => void contentsByPath.delete(path),
      deleteTemporaryFile: jest.fn().mockResolvedValue(undefined),
      createUploadPart: async ({ uri }) => new Blob([uri]),
    },
    notifications: {
      getPermission: jest.fn().mockResolvedValue("granted"),
      requestPermission: jest.fn().mockResolvedValue("granted"),
      scheduleNotification: jest.fn().mockResolvedValue(undefined),
      cancelNotification: jest.fn().mockResolvedValue(undefined),
      clearNotifications: jest.fn().mockResolvedValue(undefined),
      subscribeToTaps: jest.fn().mockReturnValue(jest.fn()),
      setBackgroundPollEnabled: jest.fn().mockResolvedValue(undefined),
    },
    sharing: {
      shareFile: jest.fn().mockResolvedValue(undefined),
      sharePdf: jest.fn().mockResolvedValue(undefined),
      deleteSharedFiles: jest.fn().mockResolvedValue(undefined),
      shareText: jest.fn().mockResolvedValue(undefined),
    },
    deviceLock: {
      hasScreenLock: jest.fn().mockResolvedValue(true),
      authenticateOwner: jest.fn().mockResolvedValue(true),
    },
    openSystemSettings: jest.fn().mockResolvedValue(undefined),
    screenCapture: { setCaptureBlocked: jest.fn().mockResolvedValue(undefined) },
  };
}

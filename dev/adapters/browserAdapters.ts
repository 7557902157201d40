import type { DeviceAdapters } from "../../src/shared/device/deviceAdapters";
import { PreviewMapView } from "../map/PreviewMapView";
import { API_URL } from "./apiUrl";
import { browserFiles } from "./browserFiles";
import { browserNotifications } from "./browserNotifications";
import { PreviewDatePicker } from "./PreviewDatePicker";
import { PreviewSafeArea } from "./PreviewSafeArea";

const SECRET_PREFIX = "secureStore/";

async function downloadBlob(name: string, blob: Blob): Promise<void> {
  const link = document.createElement("a");
  link.href = URL.createObjectURL(blob);
  link.download = name;
  link.click();
}

export const browserAdapters: DeviceAdapters = {
  apiUrl: API_URL,
  SafeAreaProvider: PreviewSafeArea,
  MapView: PreviewMapView,
  DatePicker: PreviewDatePicker,
  notifications: browserNotifications,
  files: browserFiles,
  secureStore: {
    getSecret: async (key) => localStorage.getItem(SECRET_PREFIX + key),
    setSecret: async (key, value) => localStorage.setItem(SECRET_PREFIX + key, value),
    deleteSecret: async (key) => localStorage.removeItem(SECRET_PREFIX + key),
  },
  sharing: {
    shareFile: ({ name, mimeType, content }) =>
      downloadBlob(name, new Blob([content.slice()], { type: mimeType })),
    // A page cannot write a PDF, so the preview downloads the HTML that the phone would print.
    sharePdf: ({ name, html }) => downloadBlob(`${name}.html`, new Blob([html])),
    deleteSharedFiles: async () => undefined,
    shareText: (text) => downloadBlob("shared.txt", new Blob([text])),
  },
  deviceLock: {
    hasScreenLock: async () => true,
    authenticateOwner: async (promptMessage) => window.confirm(promptMessage),
  },
  openSystemSettings: async () => window.alert("A phone opens its system settings here."),
  screenCapture: {
    async setCaptureBlocked(isBlocked) {
      document.body.dataset.captureBlocked = String(isBlocked);
    },
  },
};

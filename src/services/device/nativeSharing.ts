import { Directory, File, Paths } from "expo-file-system";
import { printToFileAsync } from "expo-print";
import { shareAsync } from "expo-sharing";
import { Share } from "react-native";

import type { SharingAdapter } from "../../shared/device/deviceAdapters";

function resetSharedDirectory(): Directory {
  const directory = new Directory(Paths.cache, "shared");
  if (directory.exists) directory.delete();
  directory.create();
  return directory;
}

/** The receiving app may read the file after the sheet closes, so the next share deletes it. */
function prepareSharedFile(name: string): File {
  return new File(resetSharedDirectory(), name);
}

export const nativeSharing: SharingAdapter = {
  async shareFile({ name, mimeType, content }) {
    const file = prepareSharedFile(name);
    file.write(content);
    await shareAsync(file.uri, { mimeType });
  },
  async sharePdf({ name, html }) {
    const { uri } = await printToFileAsync({ html });
    const file = prepareSharedFile(name);
    await new File(uri).move(file);
    await shareAsync(file.uri, { mimeType: "application/pdf" });
  },
  async deleteSharedFiles() {
    resetSharedDirectory();
  },
  async shareText(message) {
    await Share.share({ message });
  },
};

import { toByteArray } from "base64-js";
import { ImageManipulator, SaveFormat } from "expo-image-manipulator";
import * as ImagePicker from "expo-image-picker";

import { getDeviceAdapters } from "../../shared/device/deviceAdapters";

// Keeps a photo to a few hundred kilobytes, so that it uploads within the request timeout.
const MAX_SIDE_PIXELS = 1280;
const JPEG_QUALITY = 0.7;

export type PhotoSource = "camera" | "library";
export type PickedPhoto = Pick<ImagePicker.ImagePickerAsset, "uri" | "width" | "height">;

/** Opens the camera or the system's photo picker, which needs no permission. */
export async function pickPhotos(
  source: PhotoSource,
  maxCount: number,
): Promise<PickedPhoto[] | "denied"> {
  if (source === "library") {
    const options = { allowsMultipleSelection: maxCount > 1, selectionLimit: maxCount };
    return (await ImagePicker.launchImageLibraryAsync(options)).assets ?? [];
  }
  if (!(await ImagePicker.requestCameraPermissionsAsync()).granted) return "denied";
  return (await ImagePicker.launchCameraAsync()).assets ?? [];
}

/** Returns, once, the photos that were picked while Android had destroyed the app. */
export async function takePendingPhotos(): Promise<PickedPhoto[]> {
  const result = await ImagePicker.getPendingResultAsync();
  return result && "assets" in result ? (result.assets ?? []) : [];
}

/** Returns a reduced JPEG of `photo`, and deletes its unencrypted copies from the cache directory. */
export async function resizePhoto({ uri, width, height }: PickedPhoto): Promise<Uint8Array> {
  const context = ImageManipulator.manipulate(uri);
  if (Math.max(width, height) > MAX_SIDE_PIXELS) {
    context.resize(width > height ? { width: MAX_SIDE_PIXELS } : { height: MAX_SIDE_PIXELS });
  }
  const image = await context.renderAsync();
  const result = await image.saveAsync({
    format: SaveFormat.JPEG,
    compress: JPEG_QUALITY,
    base64: true,
  });
  // The bitmaps are native memory, which the garbage collector would free too late.
  context.release();
  image.release();
  await Promise.all([uri, result.uri].map(getDeviceAdapters().files.deleteTemporaryFile));
  return toByteArray(result.base64!);
}

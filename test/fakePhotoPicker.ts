import { ImageManipulator, type ImageManipulatorContext } from "expo-image-manipulator";
import * as ImagePicker from "expo-image-picker";

export const RESIZED_PHOTO = { uri: "file:///cache/resized.jpg", base64: btoa("resized JPEG") };

export function buildPickerResult(photoCount: number, size = { width: 4000, height: 3000 }) {
  const assets = Array.from({ length: photoCount }, (_, index) => ({
    uri: `file:///cache/picked-${index}.jpg`,
    ...size,
  }));
  return { canceled: false as const, assets };
}

export function buildPermission(permission: { granted: boolean; canAskAgain: boolean }) {
  const { GRANTED, DENIED } = ImagePicker.PermissionStatus;
  return {
    ...permission,
    status: permission.granted ? GRANTED : DENIED,
    expires: "never" as const,
  };
}

/** Replaces the camera, the photo library and the resizer. Each source returns one photo. */
export function createFakePhotoPicker() {
  const resize = jest.fn();
  const image = { saveAsync: async () => RESIZED_PHOTO, release() {} };
  const context = { resize, renderAsync: async () => image, release() {} };
  ImageManipulator.manipulate = () => context as unknown as ImageManipulatorContext;
  return {
    resize,
    requestPermission: jest
      .spyOn(ImagePicker, "requestCameraPermissionsAsync")
      .mockResolvedValue(buildPermission({ granted: true, canAskAgain: true })),
    launchCamera: jest
      .spyOn(ImagePicker, "launchCameraAsync")
      .mockResolvedValue(buildPickerResult(1)),
    launchLibrary: jest
      .spyOn(ImagePicker, "launchImageLibraryAsync")
      .mockResolvedValue(buildPickerResult(1)),
    getPendingResult: jest.spyOn(ImagePicker, "getPendingResultAsync").mockResolvedValue(null),
  };
}

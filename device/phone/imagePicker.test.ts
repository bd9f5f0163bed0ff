import { File } from "expo-file-system";
import { ImageManipulator } from "expo-image-manipulator";
import { launchImageLibraryAsync } from "expo-image-picker";
import { Platform } from "react-native";
import { imagePicker } from "./imagePicker";

jest.mock("expo-image-picker", () => ({
  launchImageLibraryAsync: jest.fn(),
  requestMediaLibraryPermissionsAsync: async () => ({ status: "denied" }),
}));
jest.mock("expo-image-manipulator", () => ({
  ImageManipulator: { manipulate: jest.fn() },
  SaveFormat: { PNG: "png" },
}));
jest.mock("expo-file-system", () => ({ File: jest.fn(), UploadType: { MULTIPART: 1 } }));

/** Puts a HEIC photo in the gallery. A saved copy has its size and format in its URI. */
const mockGalleryPhoto = (photoSize) => {
  let size = photoSize;
  const context = {
    resize: (newSize) => {
      size = newSize;
      return context;
    },
    renderAsync: async () => ({
      ...size,
      saveAsync: async ({ format }) => ({ uri: `file:///${size.width}x${size.height}.${format}` }),
    }),
  };
  launchImageLibraryAsync.mockResolvedValue({ assets: [{ uri: "file:///photo.heic" }] });
  ImageManipulator.manipulate.mockReturnValue(context);
};

test.each([
  [3024, 4032, "file:///384x512.png"],
  [200, 100, "file:///200x100.png"],
])("a HEIC photo of %d by %d pixels becomes %s", async (width, height, expectedUri) => {
  mockGalleryPhoto({ width, height });

  expect(await imagePicker.pickImage()).toBe(expectedUri);
});

test("cancelling the gallery gives null", async () => {
  launchImageLibraryAsync.mockResolvedValue({ canceled: true, assets: null });

  expect(await imagePicker.pickImage()).toBeNull();
});

test("an upload is a multipart PUT that reports the sent fraction", async () => {
  const upload = jest.fn((_, { onProgress }) => onProgress({ bytesSent: 25, totalBytes: 100 }));
  File.mockImplementation(() => ({ upload }));
  const onProgress = jest.fn();
  const url = "https://api.example.com/me/avatar";

  await imagePicker.uploadImage({
    imageUri: "file:///logo.png",
    url,
    fieldName: "image",
    onProgress,
  });

  expect(upload).toHaveBeenCalledWith(
    url,
    expect.objectContaining({ httpMethod: "PUT", uploadType: 1, fieldName: "image" }),
  );
  expect(onProgress).toHaveBeenCalledWith(0.25);
});

test("a denied media library permission matters on iOS only", async () => {
  expect(await imagePicker.requestPermission()).toBe(Platform.OS === "ios" ? "denied" : "granted");
});

import { File, UploadType } from "expo-file-system";
import { ImageManipulator, SaveFormat } from "expo-image-manipulator";
import { launchImageLibraryAsync, requestMediaLibraryPermissionsAsync } from "expo-image-picker";
import { Platform } from "react-native";
import { type ImagePickerService, getUploadSize } from "@/device/imagePicker";

/** The server cannot decode HEIC, and PNG keeps the transparency of a logo. */
const convertToPng = async (uri: string): Promise<string> => {
  const context = ImageManipulator.manipulate(uri);
  const upright = await context.renderAsync();
  const resized = await context.resize(getUploadSize(upright)).renderAsync();
  return (await resized.saveAsync({ format: SaveFormat.PNG })).uri;
};

export const imagePicker: ImagePickerService = {
  // Android's photo picker needs no permission, and app.config.ts blocks the storage ones.
  requestPermission: async () =>
    Platform.OS === "android" ? "granted" : (await requestMediaLibraryPermissionsAsync()).status,
  pickImage: async () => {
    const { assets } = await launchImageLibraryAsync({
      mediaTypes: "images",
      allowsEditing: true,
      aspect: [1, 1],
    });
    return assets?.[0] ? convertToPng(assets[0].uri) : null;
  },
  uploadImage: ({ imageUri, url, onProgress, ...options }) =>
    new File(imageUri).upload(url, {
      ...options,
      httpMethod: "PUT",
      uploadType: UploadType.MULTIPART,
      mimeType: "image/png",
      // An iOS background session waits for a connection in place of failing.
      sessionType: "foreground",
      onProgress: ({ bytesSent, totalBytes }) => onProgress(bytesSent / totalBytes),
    }),
};

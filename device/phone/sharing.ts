import { File, Paths } from "expo-file-system";
import { shareAsync } from "expo-sharing";
import { Share } from "react-native";
import type { SharedFile } from "@/device/services";

export const shareText = async (text: string): Promise<void> => {
  await Share.share({ message: text });
};

export const shareFile = async ({ name, mimeType, content }: SharedFile): Promise<void> => {
  const file = new File(Paths.cache, name);
  file.create({ overwrite: true });
  file.write(content);
  await shareAsync(file.uri, { mimeType });
};

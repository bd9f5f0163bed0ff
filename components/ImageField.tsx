import { useMutation } from "@tanstack/react-query";
import ImageOff from "lucide-react-native/icons/image-off";
import ImagePlus from "lucide-react-native/icons/image-plus";
import Shield from "lucide-react-native/icons/shield";
import Trash from "lucide-react-native/icons/trash";
import { type ReactElement, useState } from "react";
import { useTranslation } from "react-i18next";
import { StyleSheet } from "react-native";
import { useDeviceServices } from "@/device/services";
import { Avatar } from "./Avatar";
import { Button, IconButton, TextButton } from "./Button";
import { Icon } from "./Icon";
import { Card, Column, Row } from "./Layout";
import { Notice } from "./Notice";
import { ProgressBar } from "./ProgressBar";
import { Text } from "./Text";
import { InputError } from "./TextField";

const PREVIEW_SIZE = 76;

interface ImageFieldProps {
  kind: "logo" | "avatar";
  /** Its initials show without an image. */
  name: string;
  imageUri?: string;
  /** The sent fraction, which replaces the buttons during an upload. */
  uploadProgress?: number;
  error?: string;
  /** Receives the URI of the picked image, or null when the user removes the image. */
  onChange: (imageUri: string | null) => void;
}

/** Shows a logo or an avatar with the buttons that pick it from the gallery and remove it. */
export const ImageField = ({
  kind,
  name,
  imageUri,
  uploadProgress,
  error,
  onChange,
}: ImageFieldProps): ReactElement => {
  const { t } = useTranslation();
  const { imagePicker, openSettings } = useDeviceServices();
  const [isDenied, setIsDenied] = useState(false);
  const pickImage = useMutation({
    mutationFn: async () => {
      const isGranted = (await imagePicker.requestPermission()) === "granted";
      setIsDenied(!isGranted);
      const pickedUri = isGranted ? await imagePicker.pickImage() : null;
      if (pickedUri) {
        onChange(pickedUri);
      }
    },
  });
  const errorMessage = pickImage.isError ? t("team.image.unreadable") : error;

  return (
    <Column gap="sm">
      <Row gap="lg">
        {imageUri || name.trim() ? (
          <Avatar
            name={name}
            imageUri={imageUri}
            size={PREVIEW_SIZE}
            shape={kind === "logo" ? "square" : "circle"}
          />
        ) : (
          <Card align="center" justify="center" style={styles.placeholder}>
            <Icon icon={Shield} color="textSecondary" size={30} />
          </Card>
        )}
        {uploadProgress === undefined ? (
          <Row flex gap="sm">
            <Button
              variant="secondary"
              icon={ImagePlus}
              title={imageUri ? t("team.image.change") : t(`team.image.add.${kind}`)}
              isBusy={pickImage.isPending}
              onPress={() => pickImage.mutate()}
            />
            {imageUri && (
              <IconButton
                variant="destructive"
                icon={Trash}
                label={t(`team.image.remove.${kind}`)}
                onPress={() => onChange(null)}
              />
            )}
          </Row>
        ) : (
          <Column flex gap="sm">
            <Text variant="caption">
              {t("team.image.uploading", { percent: Math.round(uploadProgress * 100) })}
            </Text>
            <ProgressBar fraction={uploadProgress} />
          </Column>
        )}
      </Row>
      {errorMessage && <InputError message={errorMessage} />}
      {isDenied && (
        <Column>
          <Notice icon={ImageOff} message={t("team.image.denied")} />
          <TextButton title={t("common.openSettings")} onPress={() => void openSettings()} />
        </Column>
      )}
    </Column>
  );
};

const styles = StyleSheet.create({
  placeholder: { width: PREVIEW_SIZE, height: PREVIEW_SIZE, borderRadius: PREVIEW_SIZE / 4 },
});

import { useIsFocused } from "expo-router";
import Flashlight from "lucide-react-native/icons/flashlight";
import { type PropsWithChildren, type ReactElement, useState } from "react";
import { useTranslation } from "react-i18next";
import { StyleSheet } from "react-native";
import { useSafeAreaInsets } from "react-native-safe-area-context";
import Svg, { Path } from "react-native-svg";
import { Column, IconButton, ScreenHeader, radii, spacing, useTheme } from "@/components";
import type { QrCameraProps } from "@/device/scanner";
import { useDeviceServices } from "@/device/services";
import { ScanQueueStatus } from "./ScanQueueStatus";

const VIEWFINDER_CORNERS =
  "M2 24V12A10 10 0 0 1 12 2H24M76 2H88A10 10 0 0 1 98 12V24M98 76V88A10 10 0 0 1 88 98H76M24 98H12A10 10 0 0 1 2 88V76";

interface CameraPaneProps extends Omit<QrCameraProps, "isTorchOn"> {
  subtitle: string;
  hasPermission: boolean;
}

/** The camera picture under the scanner's header, with `children` in a panel below it. */
export const CameraPane = ({
  subtitle,
  hasPermission,
  children,
  ...cameraHandlers
}: PropsWithChildren<CameraPaneProps>): ReactElement => {
  const { t } = useTranslation();
  const { colors } = useTheme();
  const insets = useSafeAreaInsets();
  const { QrCamera } = useDeviceServices().scanner;
  const isFocused = useIsFocused();
  const [isTorchOn, setIsTorchOn] = useState(false);
  const scrimStyle = { backgroundColor: `${colors.background}d9` };

  return (
    <Column flex style={{ backgroundColor: colors.background }}>
      <Column flex>
        {hasPermission && isFocused && <QrCamera isTorchOn={isTorchOn} {...cameraHandlers} />}
        <Column style={scrimStyle}>
          <ScreenHeader
            title={t("checkIn.scanner.title")}
            subtitle={subtitle}
            actions={
              <IconButton
                icon={Flashlight}
                variant={isTorchOn ? "primary" : "secondary"}
                label={t(`checkIn.scanner.${isTorchOn ? "torchOff" : "torchOn"}`)}
                onPress={() => setIsTorchOn(!isTorchOn)}
              />
            }
          />
        </Column>
        <Column flex align="center" justify="center" style={styles.viewfinder}>
          <Svg aria-hidden width="56%" height="64%" viewBox="0 0 100 100">
            <Path
              d={VIEWFINDER_CORNERS}
              fill="none"
              stroke={colors.accent}
              strokeWidth={2.2}
              strokeLinecap="round"
            />
          </Svg>
          <Column style={[styles.queueStatus, scrimStyle]}>
            <ScanQueueStatus />
          </Column>
        </Column>
      </Column>
      <Column
        gap="sm"
        style={[
          styles.panel,
          {
            backgroundColor: colors.background,
            paddingBottom: Math.max(insets.bottom, spacing.md),
          },
        ]}
      >
        {children}
      </Column>
    </Column>
  );
};

const styles = StyleSheet.create({
  viewfinder: { marginBottom: radii.sheet, pointerEvents: "box-none" },
  queueStatus: {
    position: "absolute",
    top: 0,
    maxWidth: "100%",
    paddingHorizontal: spacing.md,
    borderBottomLeftRadius: radii.group,
    borderBottomRightRadius: radii.group,
  },
  panel: {
    marginTop: -radii.sheet,
    padding: spacing.lg,
    borderTopLeftRadius: radii.sheet,
    borderTopRightRadius: radii.sheet,
  },
});

import { useFocusEffect } from "expo-router";
import Copy from "lucide-react-native/icons/copy";
import { type ReactElement, useState } from "react";
import { useTranslation } from "react-i18next";
import { StyleSheet, View } from "react-native";
import QRCode from "react-native-qrcode-svg";
import { Column, Icon, MIN_TOUCH_SIZE, Pressable, Text, copyText, spacing } from "@/components";
import { useDeviceServices } from "@/device/services";
import { buildTicketPayload, formatBookingCode } from "@/models/bookingCode";

const MAX_CODE_SIZE = 250;
/** Scanners need a white margin of four modules. */
const QUIET_ZONE_SIZE = 31;

interface TicketCodeProps {
  registrationId: string;
  bookingCode: string;
}

/** The QR code and the booking code. The screen is at full brightness while they are in view. */
export const TicketCode = ({ registrationId, bookingCode }: TicketCodeProps): ReactElement => {
  const { t } = useTranslation();
  const { keepScreenBright } = useDeviceServices();
  const [codeSize, setCodeSize] = useState(MAX_CODE_SIZE);

  useFocusEffect(keepScreenBright);

  return (
    <Column
      align="center"
      onLayout={({ nativeEvent: { layout } }) =>
        setCodeSize(Math.max(0, Math.min(MAX_CODE_SIZE, layout.width - 2 * QUIET_ZONE_SIZE)))
      }
    >
      <View accessible role="img" aria-label={t("tickets.qrCode")} style={styles.qrCode}>
        <QRCode
          value={buildTicketPayload(registrationId, bookingCode)}
          size={codeSize}
          color="#000000"
          backgroundColor="#ffffff"
        />
      </View>
      <Pressable
        aria-label={t("tickets.copyCode", { code: Array.from(bookingCode).join(" ") })}
        onPress={() => copyText(bookingCode)}
        style={styles.bookingCode}
      >
        <Text variant="cardTitle" numberOfLines={1} adjustsFontSizeToFit style={styles.codeText}>
          {formatBookingCode(bookingCode)}
        </Text>
        <Icon icon={Copy} color="textSecondary" size={18} />
      </Pressable>
    </Column>
  );
};

const styles = StyleSheet.create({
  // The padding of the booking code completes the margin below.
  qrCode: { marginTop: QUIET_ZONE_SIZE, marginBottom: spacing.lg },
  bookingCode: {
    flexDirection: "row",
    alignItems: "center",
    gap: spacing.sm,
    minHeight: MIN_TOUCH_SIZE,
    paddingHorizontal: spacing.lg,
  },
  codeText: { letterSpacing: 3 },
});

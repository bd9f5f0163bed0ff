import { useLocalSearchParams } from "expo-router";
import { type ReactElement, useState } from "react";
import { StyleSheet, View } from "react-native";
import { Chip, Column, Row, TextField, spacing } from "@/components";
import type { QrCameraProps, ScannerService } from "@/device/scanner";
import { buildTicketPayload } from "@/models/bookingCode";
import { attendeeListStore } from "@/stores/attendeeLists";
import { createFakePermission } from "./fakePermission";

/** Reports a typed payload, or the event's tickets one after another, as the camera would. */
const FakeQrCamera = ({ isTorchOn, onScan }: QrCameraProps): ReactElement => {
  const { eventId } = useLocalSearchParams<{ eventId: string }>();
  const attendees = attendeeListStore.useStore().records.get(eventId)?.attendees ?? [];
  const [payload, setPayload] = useState("");
  const [scanCount, setScanCount] = useState(0);

  const scanNextTicket = (): void => {
    const attendee = attendees[scanCount % attendees.length];
    if (attendee) {
      setScanCount(scanCount + 1);
      onScan(buildTicketPayload(attendee.id, attendee.bookingCode));
    }
  };

  return (
    <View style={[styles.picture, { backgroundColor: isTorchOn ? "#5b6347" : "#2f3628" }]}>
      <Row id="fake-scanner" gap="sm">
        <Column flex>
          <TextField
            label="QR payload"
            hidesLabel
            placeholder="Preview: QR payload"
            value={payload}
            onChangeText={setPayload}
            onSubmitEditing={() => onScan(payload)}
          />
        </Column>
        <Chip title="Next ticket" onPress={scanNextTicket} />
      </Row>
    </View>
  );
};

export const fakeScanner: ScannerService = {
  ...createFakePermission("camera"),
  QrCamera: FakeQrCamera,
};

const styles = StyleSheet.create({
  picture: {
    position: "absolute",
    inset: 0,
    justifyContent: "flex-end",
    padding: spacing.lg,
    paddingBottom: spacing.xl + spacing.sm,
    boxShadow: "inset 0 0 120px #000000a6",
  },
});

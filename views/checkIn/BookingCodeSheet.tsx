import Copy from "lucide-react-native/icons/copy";
import RefreshCw from "lucide-react-native/icons/refresh-cw";
import Share from "lucide-react-native/icons/share";
import { type ReactElement, useState } from "react";
import { useTranslation } from "react-i18next";
import { useReissueBookingCode } from "@/api/attendeeLists";
import type { Attendee, AttendeeListEvent } from "@/api/schema";
import {
  Button,
  Card,
  MutationSheet,
  Row,
  Sheet,
  Text,
  copyText,
  showErrorToast,
} from "@/components";
import { useDeviceServices } from "@/device/services";
import { formatBookingCode } from "@/models/bookingCode";
import { useFormatter } from "@/utils/formatter";
import { getAttendeeName } from "./checkInText";

interface BookingCodeSheetProps {
  event: AttendeeListEvent;
  attendee: Attendee;
  onClose: () => void;
}

export const BookingCodeSheet = ({
  event,
  attendee,
  onClose,
}: BookingCodeSheetProps): ReactElement => {
  const { t } = useTranslation();
  const { formatDateTime } = useFormatter();
  const { shareText } = useDeviceServices();
  const reissueCode = useReissueBookingCode(event.id, attendee.id);
  const [isConfirming, setIsConfirming] = useState(false);
  const name = getAttendeeName(t, attendee);
  const code = formatBookingCode(attendee.bookingCode);

  const shareCode = (): void => {
    const date = formatDateTime(event.arrivalAt);
    shareText(t("checkIn.codes.shareText", { title: event.title, date, name, code })).catch(
      showErrorToast,
    );
  };

  if (isConfirming) {
    return (
      <MutationSheet
        icon={RefreshCw}
        title={t("checkIn.codes.reissueTitle")}
        message={t("checkIn.codes.reissueMessage", { name })}
        confirmTitle={t("checkIn.codes.reissue")}
        busyTitle={t("checkIn.codes.reissuing")}
        mutation={reissueCode}
        successMessage={t("checkIn.codes.reissued")}
        onClose={() => setIsConfirming(false)}
      />
    );
  }
  return (
    <Sheet title={name} caption={attendee.teamName} onClose={onClose}>
      <Card gap="xs" align="center">
        <Text variant="caption">{t("checkIn.codes.label")}</Text>
        <Text variant="title" selectable align="center" style={{ letterSpacing: 1.5 }}>
          {code}
        </Text>
      </Card>
      <Row wrap gap="md">
        <Button
          flex
          icon={Copy}
          title={t("common.copy")}
          onPress={() => copyText(attendee.bookingCode)}
        />
        <Button
          flex
          variant="secondary"
          icon={Share}
          title={t("common.share")}
          onPress={shareCode}
        />
      </Row>
      {event.isOrganizer && event.status === "published" && (
        <Button
          variant="destructive"
          icon={RefreshCw}
          title={t("checkIn.codes.reissue")}
          onPress={() => setIsConfirming(true)}
        />
      )}
    </Sheet>
  );
};

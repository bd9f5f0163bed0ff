import type { LucideIcon } from "lucide-react-native";
import CalendarX from "lucide-react-native/icons/calendar-x";
import QrCode from "lucide-react-native/icons/qr-code";
import UserRoundX from "lucide-react-native/icons/user-round-x";
import WifiOff from "lucide-react-native/icons/wifi-off";
import { type PropsWithChildren, type ReactElement, useState } from "react";
import { useTranslation } from "react-i18next";
import { Button, Notice, Sheet, SheetHeading } from "@/components";
import { formatBookingCode } from "@/models/bookingCode";
import { useFormatter } from "@/utils/formatter";
import { AttendeeSheet } from "./AttendeeSheet";
import type { SavedScan } from "./ChronoForm";
import { getAttendeeName } from "./checkInText";
import type { Attendance } from "./useAttendance";
import type { TicketLookup } from "./useTicketLookup";

interface RefusalSheetProps {
  icon: LucideIcon;
  title: string;
  message: string;
  onClose: () => void;
}

const RefusalSheet = ({
  onClose,
  children,
  ...heading
}: PropsWithChildren<RefusalSheetProps>): ReactElement => {
  const { t } = useTranslation();

  return (
    <Sheet title={heading.title} hidesTitle onClose={onClose}>
      <SheetHeading color="error" {...heading} />
      {children}
      <Button title={t("checkIn.scanner.scanNext")} onPress={onClose} />
    </Sheet>
  );
};

interface ScanResultSheetProps {
  attendance: Attendance;
  lookup: TicketLookup;
  onSaved: (scan: SavedScan) => void;
  onClose: () => void;
}

/** Shows the result of `lookup`. A refusal becomes the form when a download adds the player. */
export const ScanResultSheet = ({
  attendance,
  lookup: { bookingCode, registrationId, startedAt },
  onSaved,
  onClose,
}: ScanResultSheetProps): ReactElement => {
  const { t } = useTranslation();
  const { formatAge } = useFormatter();
  const { event, index, checkInsByCode } = attendance;
  const [acceptsUnlistedCode, setAcceptsUnlistedCode] = useState(false);

  if (!bookingCode) {
    return (
      <RefusalSheet
        icon={QrCode}
        title={t("checkIn.refusal.foreignCode")}
        message={t("checkIn.refusal.foreignCodeHint")}
        onClose={onClose}
      />
    );
  }
  if (event.status === "cancelled") {
    return (
      <RefusalSheet
        icon={CalendarX}
        title={t("eventDetail.cancelled")}
        message={t("checkIn.refusal.cancelledHint")}
        onClose={onClose}
      />
    );
  }
  const attendee = index.byCode.get(bookingCode);
  if (attendee || acceptsUnlistedCode || checkInsByCode.has(bookingCode)) {
    return (
      <AttendeeSheet
        attendance={attendance}
        attendee={attendee ?? { id: bookingCode, bookingCode }}
        onSaved={onSaved}
        onClose={onClose}
      />
    );
  }
  const ticketOwner = registrationId && index.byId.get(registrationId);
  return (
    <RefusalSheet
      icon={UserRoundX}
      title={t("checkIn.refusal.notListed")}
      message={
        ticketOwner
          ? t("checkIn.refusal.reissuedHint", { name: getAttendeeName(t, ticketOwner) })
          : t("checkIn.refusal.notListedHint", { code: formatBookingCode(bookingCode) })
      }
      onClose={onClose}
    >
      {event.downloadedAt < startedAt && (
        <>
          <Notice
            icon={WifiOff}
            message={t("checkIn.refusal.staleList", {
              age: formatAge(event.downloadedAt, startedAt),
            })}
          />
          <Button
            variant="secondary"
            title={t("checkIn.refusal.recordAnyway")}
            onPress={() => setAcceptsUnlistedCode(true)}
          />
        </>
      )}
    </RefusalSheet>
  );
};

import Gauge from "lucide-react-native/icons/gauge";
import TriangleAlert from "lucide-react-native/icons/triangle-alert";
import Undo2 from "lucide-react-native/icons/undo-2";
import { type ReactElement, useState } from "react";
import { useTranslation } from "react-i18next";
import { useUndoCheckIn } from "@/api/checkIns";
import type { Attendee } from "@/api/schema";
import { Badge, ConfirmSheet, Sheet, showErrorToast, showSuccessToast } from "@/components";
import type { ScanKind } from "@/models/checkIn";
import { selectSummaryReading } from "@/models/chrono";
import { RegistrationBadge } from "@/views/event/RegistrationBadge";
import { AttendeeHeader } from "./AttendeeHeader";
import { CheckInDetails } from "./CheckInDetails";
import { ChronoForm, type SavedScan } from "./ChronoForm";
import { getAttendeeName } from "./checkInText";
import type { Attendance } from "./useAttendance";

const FormBadge = ({ kind, isListed }: { kind: ScanKind; isListed: boolean }): ReactElement => {
  const { t } = useTranslation();

  if (kind === "retest") {
    return <Badge color="info" icon={Gauge} title={t("checkIn.retest")} />;
  }
  return isListed ? (
    <RegistrationBadge status="approved" />
  ) : (
    <Badge color="warning" icon={TriangleAlert} title={t("checkIn.unverified")} />
  );
};

interface AttendeeSheetProps {
  attendance: Attendance;
  attendee: Attendee;
  onSaved: (scan: SavedScan) => void;
  onClose: () => void;
}

/** The chrono form of an attendee who has not arrived, or the check-in of one who has. */
export const AttendeeSheet = ({
  attendance: { event, index, checkInsByCode },
  attendee,
  onSaved,
  onClose,
}: AttendeeSheetProps): ReactElement => {
  const { t } = useTranslation();
  const undoCheckIn = useUndoCheckIn(event.id);
  const checkIn = checkInsByCode.get(attendee.bookingCode);
  // It is state, so that a check-in from another phone does not replace a form in use.
  const [formKind, setFormKind] = useState<ScanKind | null>(checkIn ? null : "checkIn");
  const [checkInIdToUndo, setCheckInIdToUndo] = useState<string | null>(null);
  const name = getAttendeeName(t, attendee);
  const kind = formKind ?? "checkIn";

  const handleUndone = (): void => {
    showSuccessToast(t("checkIn.undo.done"));
    onClose();
  };

  if (checkInIdToUndo) {
    return (
      <ConfirmSheet
        icon={Undo2}
        title={t("checkIn.undo.title")}
        message={t("checkIn.undo.message", { name })}
        confirmTitle={t("checkIn.undo.action")}
        busyTitle={t("checkIn.undo.busy")}
        isBusy={undoCheckIn.isPending}
        onConfirm={() =>
          undoCheckIn.mutate(checkInIdToUndo, { onSuccess: handleUndone, onError: showErrorToast })
        }
        onClose={() => setCheckInIdToUndo(null)}
      />
    );
  }
  if (checkIn && !formKind) {
    return (
      <Sheet key="details" title={name} hidesTitle onClose={onClose}>
        <AttendeeHeader attendee={attendee} />
        <CheckInDetails
          checkIn={checkIn}
          isOrganizer={event.isOrganizer}
          onRetest={() => setFormKind("retest")}
          onUndo={() => setCheckInIdToUndo(checkIn.id)}
        />
      </Sheet>
    );
  }
  return (
    <Sheet key="form" title={name} hidesTitle onClose={onClose}>
      <AttendeeHeader
        attendee={attendee}
        badge={<FormBadge kind={kind} isListed={index.byCode.has(attendee.bookingCode)} />}
      />
      <ChronoForm
        event={event}
        attendee={attendee}
        kind={kind}
        previousMeasurement={checkIn && selectSummaryReading(checkIn.readings)}
        onSaved={onSaved}
      />
    </Sheet>
  );
};

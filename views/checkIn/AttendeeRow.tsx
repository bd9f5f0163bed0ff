import type { ReactElement } from "react";
import { useTranslation } from "react-i18next";
import type { Attendee } from "@/api/schema";
import { ListRow } from "@/components";
import type { LocalCheckIn } from "@/models/checkIn";
import { selectSummaryReading } from "@/models/chrono";
import { AttendeeAvatar } from "./AttendeeHeader";
import { CheckInBadges } from "./CheckInBadges";
import { formatMeasurement, formatTeamAndCode, getAttendeeName } from "./checkInText";

interface AttendeeRowProps {
  attendee: Attendee;
  checkIn?: LocalCheckIn;
  onPress: () => void;
}

export const AttendeeRow = ({ attendee, checkIn, onPress }: AttendeeRowProps): ReactElement => {
  const { t } = useTranslation();
  const reading = checkIn && selectSummaryReading(checkIn.readings);

  return (
    <ListRow
      leading={<AttendeeAvatar attendee={attendee} />}
      title={getAttendeeName(t, attendee)}
      subtitle={reading ? formatMeasurement(t, reading) : formatTeamAndCode(attendee)}
      edgeColor={reading && (reading.isOverLimit ? "warning" : "info")}
      onPress={onPress}
    >
      {checkIn && <CheckInBadges checkIn={checkIn} />}
    </ListRow>
  );
};

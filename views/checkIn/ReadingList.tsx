import CircleCheck from "lucide-react-native/icons/circle-check";
import TriangleAlert from "lucide-react-native/icons/triangle-alert";
import type { ReactElement } from "react";
import { useTranslation } from "react-i18next";
import type { ChronoReading } from "@/api/schema";
import { ListGroup, ListRow, Text } from "@/components";
import { useFormatter } from "@/utils/formatter";
import { formatLimits, formatMeasurement } from "./checkInText";

export const ReadingList = ({ readings }: { readings: ChronoReading[] }): ReactElement => {
  const { t } = useTranslation();
  const { formatDateTime } = useFormatter();

  return (
    <ListGroup>
      {readings.map((reading) => {
        const limitStatus = t(
          `checkIn.chrono.${reading.isOverLimit ? "overLimit" : "withinLimit"}`,
        );
        return (
          <ListRow
            key={reading.id}
            icon={reading.isOverLimit ? TriangleAlert : CircleCheck}
            title={formatMeasurement(t, reading)}
            titleColor={reading.isOverLimit ? "warning" : undefined}
            subtitle={`${formatDateTime(reading.measuredAt)} · ${limitStatus}`}
          >
            {reading.isOverLimit && <Text variant="caption">{formatLimits(t, reading)}</Text>}
          </ListRow>
        );
      })}
    </ListGroup>
  );
};

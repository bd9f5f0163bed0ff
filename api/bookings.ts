import { type UseQueryResult, useQuery } from "@tanstack/react-query";
import { MAX_SCHEDULE_DAYS } from "@/models/schedule";
import { addDays } from "@/utils/athensTime";
import { sendRequest } from "./client";
import type { FieldPartBooking } from "./schema";

/** Lists the bookings that an event arriving on `date` can overlap, except those of `ownEventId`. */
export const useFieldBookings = (
  fieldId: string,
  date: string,
  ownEventId?: string,
): UseQueryResult<FieldPartBooking[]> =>
  useQuery({
    queryKey: ["events", "bookings", fieldId, date],
    queryFn: () =>
      sendRequest((client) =>
        client.GET("/fields/{fieldId}/bookings", {
          params: {
            path: { fieldId },
            query: { startDate: date, endDate: addDays(date, MAX_SCHEDULE_DAYS) },
          },
        }),
      ),
    select: ({ items }) => items.filter((booking) => booking.eventId !== ownEventId),
  });

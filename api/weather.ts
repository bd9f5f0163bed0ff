import { type UseQueryResult, useQuery } from "@tanstack/react-query";
import { sendRequest } from "./client";
import type { FieldWeather } from "./schema";

export const useFieldWeather = (fieldId: string, isEnabled = true): UseQueryResult<FieldWeather> =>
  useQuery({
    queryKey: ["weather", fieldId],
    queryFn: () =>
      sendRequest((client) =>
        client.GET("/fields/{fieldId}/weather", { params: { path: { fieldId } } }),
      ),
    enabled: isEnabled,
  });

import { type UseMutationResult, useMutation } from "@tanstack/react-query";
import { ApiError } from "@/models/errors";
import { sendRequest } from "./client";
import { invalidateResources, queryClient } from "./queryClient";
import type { Event, EventInput } from "./schema";

interface SaveEventVariables {
  input: EventInput;
  /** The event to replace. Without it, a draft is created. */
  eventId?: string;
  shouldPublish: boolean;
  /** Called once the server has `input`, even when publishing then fails. */
  onStored: (event: Event) => void;
}

const storeEvent = (input: EventInput, eventId?: string): Promise<Event> =>
  sendRequest((client) =>
    eventId
      ? client.PUT("/events/{eventId}", { params: { path: { eventId } }, body: input })
      : client.POST("/events", { body: input }),
  );

const publishEvent = (eventId: string): Promise<Event> =>
  sendRequest((client) =>
    client.POST("/events/{eventId}/publish", { params: { path: { eventId } } }),
  );

export const useSaveEvent = (): UseMutationResult<Event, Error, SaveEventVariables> =>
  useMutation({
    mutationFn: async ({ input, eventId, shouldPublish, onStored }) => {
      const event = await storeEvent(input, eventId);
      onStored(event);
      return shouldPublish ? publishEvent(event.id) : event;
    },
    onSuccess: (event) => {
      queryClient.setQueryData(["events", event.id], event);
      void invalidateResources("events", "registrations");
    },
    onError: async (error) => {
      const refetch = invalidateResources("events", "fields");
      // The suggestions after a refusal need current bookings. After a timeout, waiting would double it.
      if (error instanceof ApiError) {
        await refetch;
      }
    },
  });

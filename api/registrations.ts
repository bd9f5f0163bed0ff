import { type UseMutationResult, useMutation } from "@tanstack/react-query";
import { storeRegistration } from "@/stores/tickets";
import { sendRequest } from "./client";
import { invalidateResources, queryClient } from "./queryClient";
import type { Announcement, Event, Registration } from "./schema";

/** Shows `registration` on Event Detail and in the wallet, even when the refetch then fails. */
const applyOwnRegistration = (previousEvent: Event, registration: Registration): void => {
  const event: Event = {
    ...previousEvent,
    myRegistration: registration,
    myStatus: registration.status,
    myWaitlistPosition: registration.waitlistPosition,
  };
  queryClient.setQueryData(["events", event.id], event);
  storeRegistration({ ...registration, event });
  void invalidateResources("events", "registrations", "teams");
};

export const useRegister = (event: Event): UseMutationResult<Registration, Error, void> =>
  useMutation({
    mutationFn: () =>
      sendRequest((client) =>
        client.POST("/events/{eventId}/registrations", { params: { path: { eventId: event.id } } }),
      ),
    onSuccess: (registration) => applyOwnRegistration(event, registration),
  });

export const useCancelRegistration = (
  event: Event,
  registrationId: string,
): UseMutationResult<Registration, Error, void> =>
  useMutation({
    mutationFn: () =>
      sendRequest((client) =>
        client.POST("/registrations/{registrationId}/cancel", {
          params: { path: { registrationId } },
        }),
      ),
    onSuccess: (registration) => applyOwnRegistration(event, registration),
  });

export const useCreateAnnouncement = (
  eventId: string,
): UseMutationResult<Announcement, Error, string> =>
  useMutation({
    mutationFn: (text) =>
      sendRequest((client) =>
        client.POST("/events/{eventId}/announcements", {
          params: { path: { eventId } },
          body: { text },
        }),
      ),
    onSuccess: () => invalidateResources("events"),
  });

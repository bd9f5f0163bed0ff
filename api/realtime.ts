import { focusManager, onlineManager } from "@tanstack/react-query";
import { useEffect } from "react";
import type { PushGateway } from "@/device/notifications";
import { useTokenStore } from "@/stores/session";
import { useTicketStore } from "@/stores/tickets";
import { type Resource, queryClient } from "./queryClient";
import { createRefetchScheduler } from "./refetchScheduler";
import type { RealtimeMessage } from "./schema";

const MAX_BROADCAST_DELAY_MS = 3000;

const resourcesByMessageType: Partial<Record<RealtimeMessage["type"], Resource[]>> = {
  "subscription.started": ["events", "registrations", "checkIns", "teams", "notifications"],
  "registration.updated": ["events", "registrations", "checkIns", "teams"],
  "event.published": ["events"],
  "event.updated": ["events", "registrations", "checkIns", "teams"],
  "event.cancelled": ["events", "registrations", "checkIns", "teams"],
  "team.updated": ["teams", "incidents"],
  "notification.created": ["notifications"],
};

/** Reports whether `message` is about an event that this phone has neither opened nor a ticket for. */
const isUnrelatedBroadcast = ({ type, eventId }: RealtimeMessage): boolean =>
  type.startsWith("event.") &&
  !useTicketStore.getState().registrations?.some((ticket) => ticket.eventId === eventId) &&
  !queryClient
    .getQueryCache()
    .getAll()
    .some(({ queryKey }) => queryKey.includes(eventId));

const refetchOnMessages = (pushGateway: PushGateway): (() => void) => {
  const scheduleRefetch = createRefetchScheduler();
  return pushGateway.onMessage((message) => {
    if (isUnrelatedBroadcast(message)) {
      // Every connected phone receives it, so a random delay spreads their requests.
      setTimeout(() => void scheduleRefetch("events"), Math.random() * MAX_BROADCAST_DELAY_MS);
    } else {
      resourcesByMessageType[message.type]?.forEach((resource) => void scheduleRefetch(resource));
    }
  });
};

/** Registers again in the foreground and online: the old socket may be dead or waiting to retry. */
const keepRegistered = (pushGateway: PushGateway, token: string): (() => void) => {
  let unregister = pushGateway.register(token);
  const unsubscribeFunctions = [focusManager, onlineManager].map((manager) =>
    manager.subscribe((isAvailable) => {
      if (isAvailable) {
        unregister();
        unregister = pushGateway.register(token);
      }
    }),
  );
  return () => {
    unsubscribeFunctions.forEach((unsubscribe) => unsubscribe());
    unregister();
  };
};

/** Refetches the queries whose data the server reports as changed. */
export const useRealtimeUpdates = (pushGateway: PushGateway): void => {
  const token = useTokenStore((state) => state.token);

  useEffect(() => refetchOnMessages(pushGateway), [pushGateway]);
  useEffect(() => (token ? keepRegistered(pushGateway, token) : undefined), [pushGateway, token]);
};

import ReconnectingWebSocket from "partysocket/ws";
import type { RealtimeMessage } from "@/api/schema";
import type { PushGateway } from "./notifications";

const SESSION_REVOKED_CLOSE_CODE = 1008;

/** Returns the production PushGateway, which receives from /ws at `apiUrl`. */
export const createWebSocketGateway = (apiUrl: string): PushGateway => {
  const url = `${apiUrl.replace(/^http/, "ws")}/ws`;
  const listeners = new Set<(message: RealtimeMessage) => void>();

  return {
    register: (token) => {
      // partysocket cannot set headers, and a token in the URL would reach the logs of proxies.
      const socket = new ReconnectingWebSocket(url, ["bearer", token], {
        // The random part spreads the reconnections of all phones after a server restart.
        minReconnectionDelay: 1000 + Math.random() * 2000,
        reconnectionDelayGrowFactor: 2,
        maxReconnectionDelay: 30_000,
        connectionTimeout: 15_000,
        shouldReconnectOnClose: ({ code }) => code !== SESSION_REVOKED_CLOSE_CODE,
      });
      socket.addEventListener("message", ({ data }) => {
        const message = JSON.parse(data as string) as RealtimeMessage;
        listeners.forEach((listener) => listener(message));
      });
      return () => socket.close();
    },
    onMessage: (listener) => {
      listeners.add(listener);
      return () => listeners.delete(listener);
    },
  };
};

import type { RealtimeMessage } from "@/api/schema";
import type { PushGateway } from "@/device/notifications";

export interface ScriptedMessage {
  /** The time from `register` to `message`. */
  delayMs: number;
  message: RealtimeMessage;
}

/** Returns a PushGateway that opens no socket and emits `script` after each `register`. */
export const createFakePushGateway = (script: ScriptedMessage[]): PushGateway => {
  const listeners = new Set<(message: RealtimeMessage) => void>();

  return {
    register: () => {
      const timers = script.map(({ delayMs, message }) =>
        setTimeout(() => listeners.forEach((listener) => listener(message)), delayMs),
      );
      return () => timers.forEach(clearTimeout);
    },
    onMessage: (listener) => {
      listeners.add(listener);
      return () => listeners.delete(listener);
    },
  };
};

/** Opens no socket. A test calls `emitMessage` in place of the server. */
export const createFakeNotifications = () => {
  const listeners = new Set<(message: unknown) => void>();
  const unregister = jest.fn();
  return {
    emitMessage: (message) => listeners.forEach((listener) => listener(message)),
    pushGateway: {
      register: jest.fn(() => unregister),
      unregister,
      onMessage: (listener) => {
        listeners.add(listener);
        return () => listeners.delete(listener);
      },
    },
    getPermission: jest.fn().mockResolvedValue("granted"),
    requestPermission: jest.fn().mockResolvedValue("granted"),
    configureChannels: jest.fn().mockResolvedValue(undefined),
    displayNotification: jest.fn().mockResolvedValue(undefined),
    dismissNotification: jest.fn().mockResolvedValue(undefined),
    clearAllNotifications: jest.fn().mockResolvedValue(undefined),
    replaceSchedule: jest.fn().mockResolvedValue(undefined),
    subscribeToTaps: jest.fn(() => jest.fn()),
  };
};

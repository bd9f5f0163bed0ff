// TODO: implement.
export const NotificationSync = (): null => null;

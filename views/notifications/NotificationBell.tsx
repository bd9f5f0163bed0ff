// TODO: implement.
export const NotificationBell = (): null => null;

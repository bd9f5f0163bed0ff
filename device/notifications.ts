// TODO: implement.
export type NotificationService = object;

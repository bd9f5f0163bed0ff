import type { NotificationService } from "@/device/notifications";

// TODO: implement.
export const fakeNotifications: NotificationService = {};

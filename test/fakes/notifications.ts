// TODO: implement.
export const createFakeNotifications = () => ({});

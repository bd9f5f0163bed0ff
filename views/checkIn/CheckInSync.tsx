// TODO: implement.
export const CheckInSync = (): null => null;

// TODO: implement.
export const MyFieldsList = (): null => null;

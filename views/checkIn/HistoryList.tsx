// TODO: implement.
export const HistoryList = (): null => null;

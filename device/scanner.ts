// TODO: implement.
export type ScannerService = object;

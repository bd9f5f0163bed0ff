// TODO: implement.
export type MapService = object;

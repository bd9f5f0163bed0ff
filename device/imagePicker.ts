// TODO: implement.
export type ImagePickerService = object;

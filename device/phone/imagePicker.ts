import type { ImagePickerService } from "@/device/imagePicker";

// TODO: implement.
export const imagePicker: ImagePickerService = {};

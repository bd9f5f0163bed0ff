import { type ImagePickerService, getUploadSize } from "@/device/imagePicker";
import { createFakePermission } from "./fakePermission";

const chooseFile = (): Promise<File | undefined> =>
  new Promise((resolve) => {
    const input = document.createElement("input");
    input.type = "file";
    input.accept = "image/*";
    input.onchange = input.oncancel = (): void => resolve(input.files?.[0]);
    input.click();
  });

const convertToPng = async (file: File): Promise<string> => {
  const bitmap = await createImageBitmap(file);
  const { width, height } = getUploadSize(bitmap);
  const canvas = new OffscreenCanvas(width, height);
  canvas.getContext("2d")?.drawImage(bitmap, 0, 0, width, height);
  return URL.createObjectURL(await canvas.convertToBlob());
};

/** Uses the file dialog of the browser as the gallery. */
export const fakeImagePicker: ImagePickerService = {
  requestPermission: createFakePermission("gallery").requestPermission,
  pickImage: async () => {
    const file = await chooseFile();
    return file ? convertToPng(file) : null;
  },
  uploadImage: async ({ imageUri, url, fieldName, headers, signal, onProgress }) => {
    const form = new FormData();
    form.append(fieldName, await (await fetch(imageUri)).blob());
    return new Promise((resolve, reject) => {
      const request = new XMLHttpRequest();
      request.open("PUT", url);
      Object.entries(headers).forEach(([name, value]) => request.setRequestHeader(name, value));
      request.upload.onprogress = ({ loaded, total }): void => onProgress(loaded / total);
      request.onload = (): void => resolve({ status: request.status, body: request.responseText });
      request.onerror = request.onabort = (): void => reject(new Error(`PUT ${url} failed`));
      signal.addEventListener("abort", () => request.abort());
      request.send(form);
    });
  },
};

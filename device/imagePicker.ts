import type { PermissionState } from "./services";

interface ImageUpload {
  /** A URI that `pickImage` returned. */
  imageUri: string;
  url: string;
  fieldName: string;
  headers: Record<string, string>;
  signal: AbortSignal;
  /** Receives the sent fraction, from 0 to 1. */
  onProgress: (fraction: number) => void;
}

export interface ImagePickerService {
  requestPermission: () => Promise<PermissionState>;
  /**
   * Returns the URI of a reduced PNG copy of a gallery image, or null when the user cancels.
   * Rejects when the file cannot be decoded.
   */
  pickImage: () => Promise<string | null>;
  /** Sends a multipart PUT request. It exists because fetch reports no upload progress. */
  uploadImage: (upload: ImageUpload) => Promise<{ status: number; body: string }>;
}

interface ImageSize {
  width: number;
  height: number;
}

/** The server stores no larger image. */
const MAX_SIDE_LENGTH = 512;

/** Scales a size down to MAX_SIDE_LENGTH, keeping its aspect ratio. */
export const getUploadSize = ({ width, height }: ImageSize): ImageSize => {
  const scale = Math.min(1, MAX_SIDE_LENGTH / Math.max(width, height));
  const scaleLength = (length: number): number => Math.max(1, Math.round(length * scale));
  return { width: scaleLength(width), height: scaleLength(height) };
};

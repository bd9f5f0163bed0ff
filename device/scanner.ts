import type { ComponentType } from "react";
import type { PermissionState } from "./services";

export interface QrCameraProps {
  isTorchOn: boolean;
  /** Called repeatedly for as long as a QR code is in view. */
  onScan: (payload: string) => void;
  /** Called when the camera cannot start. */
  onError: () => void;
}

export interface ScannerService {
  getPermission: () => Promise<PermissionState>;
  requestPermission: () => Promise<PermissionState>;
  /** Fills its parent with the picture of the back camera, which runs while it is mounted. */
  QrCamera: ComponentType<QrCameraProps>;
}

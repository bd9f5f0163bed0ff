import { type BarcodeSettings, Camera, CameraView } from "expo-camera";
import type { ReactElement } from "react";
import { StyleSheet } from "react-native";
import type { QrCameraProps, ScannerService } from "@/device/scanner";

const BARCODE_SETTINGS: BarcodeSettings = { barcodeTypes: ["qr"] };

const QrCamera = ({ isTorchOn, onScan, onError }: QrCameraProps): ReactElement => (
  <CameraView
    facing="back"
    enableTorch={isTorchOn}
    barcodeScannerSettings={BARCODE_SETTINGS}
    onBarcodeScanned={({ data }) => onScan(data)}
    onMountError={onError}
    style={StyleSheet.absoluteFill}
  />
);

export const scanner: ScannerService = {
  getPermission: async () => (await Camera.getCameraPermissionsAsync()).status,
  requestPermission: async () => (await Camera.requestCameraPermissionsAsync()).status,
  QrCamera,
};

import type { ScannerService } from "@/device/scanner";

// TODO: implement.
export const scanner: ScannerService = {};

import type { MapService } from "@/device/map";

// TODO: implement.
export const fakeMap: MapService = {};

export { ScanQueueScreen as default } from "@/views/checkIn/ScanQueueScreen";

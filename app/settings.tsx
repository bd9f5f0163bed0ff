export { SettingsScreen as default } from "@/views/notifications/SettingsScreen";

export { DeleteAccountScreen as default } from "@/views/profile/DeleteAccountScreen";

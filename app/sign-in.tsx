export { ReauthenticationScreen as default } from "@/views/signIn/ReauthenticationScreen";

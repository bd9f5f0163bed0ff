export { SetPasswordScreen as default } from "@/views/signIn/SetPasswordScreen";

export { NotFoundScreen as default } from "@/views/root/NotFoundScreen";

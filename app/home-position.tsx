export { HomePositionScreen as default } from "@/views/discover/HomePositionScreen";

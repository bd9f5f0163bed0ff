export { DiscoverScreen as default } from "@/views/discover/DiscoverScreen";

export { TeamSearchScreen as default } from "@/views/team/TeamSearchScreen";

export { TeamsScreen as default } from "@/views/team/TeamsScreen";

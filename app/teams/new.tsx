export { NewTeamScreen as default } from "@/views/team/TeamFormScreens";

export { OrganizeScreen as default } from "@/views/organize/OrganizeScreen";

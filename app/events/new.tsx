export { NewEventScreen as default } from "@/views/wizard/NewEventScreen";

export { TabsLayout as default } from "@/views/root/TabsLayout";

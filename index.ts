import "@expo/metro-runtime";
import { registerRootComponent } from "expo";
import { phoneServices } from "@/device/phone";
import { registerBackgroundTask } from "@/device/phone/backgroundTask";
import { runBackgroundSync } from "@/views/notifications/backgroundSync";
import { createApp } from "@/views/root/createApp";
import { routeContext } from "./routeContext";

registerRootComponent(createApp(phoneServices, routeContext));
void registerBackgroundTask(() => runBackgroundSync(phoneServices));

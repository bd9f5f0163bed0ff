import "@expo/metro-runtime";
import { registerRootComponent } from "expo";
import { phoneServices } from "@/device/phone";
import { createApp } from "@/views/root/createApp";
import { routeContext } from "./routeContext";

registerRootComponent(createApp(phoneServices, routeContext));

import "@expo/metro-runtime";
import { registerRootComponent } from "expo";
import { TextInput, View } from "react-native";
import { routeContext } from "@/routeContext";
import { createApp } from "@/views/root/createApp";
import { DemoSignInBar } from "./DemoSignInBar";
import { previewServices } from "./previewServices";

// BottomSheetTextInput calls this on blur, and react-native-web does not define it.
Object.assign(TextInput.State, { currentlyFocusedInput: () => document.activeElement });

const App = createApp(previewServices, routeContext);

registerRootComponent(() => (
  <View style={{ flex: 1 }}>
    <App />
    <DemoSignInBar />
  </View>
));

import "@expo/metro-runtime";
import "./browser/preview.css";
import { registerRootComponent } from "expo";
import { TextInput } from "react-native";
import { App } from "@/App";
import { DesktopPreview } from "./browser/DesktopPreview";
import { PhoneInsets } from "./browser/PhoneInsets";
import { startFakeDevice } from "./browser/startFakeDevice";

// BottomSheetTextInput calls currentlyFocusedInput() on blur, which react-native-web lacks.
Object.assign(TextInput.State, { currentlyFocusedInput: TextInput.State.currentlyFocusedField });

const phoneViewport = window.matchMedia("(max-width: 500px)");
phoneViewport.addEventListener("change", () => window.location.reload());

if (phoneViewport.matches) {
	const services = startFakeDevice();
	registerRootComponent(() => (
		<PhoneInsets>
			<App services={services} />
		</PhoneInsets>
	));
} else {
	registerRootComponent(DesktopPreview);
}

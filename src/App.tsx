import { type ReactElement, useState } from "react";
import { StyleSheet } from "react-native";
import { GestureHandlerRootView } from "react-native-gesture-handler";
import { KeyboardProvider } from "react-native-keyboard-controller";
import { AppearanceProvider } from "@/navigation/AppearanceProvider";
import { SessionRoot } from "@/navigation/SessionRoot";
import type { Services } from "@/services/Services";
import { ServicesProvider } from "@/services/ServicesContext";
import { createStores } from "@/stores/createStores";
import { StoresContext } from "@/stores/StoresContext";

/** The entry point provides `services` and the safe-area insets. */
export function App({ services }: { services: Services }): ReactElement {
	const [stores] = useState(() => createStores(services));
	return (
		<GestureHandlerRootView style={styles.root}>
			<ServicesProvider services={services}>
				<StoresContext value={stores}>
					<KeyboardProvider>
						<AppearanceProvider>
							<SessionRoot />
						</AppearanceProvider>
					</KeyboardProvider>
				</StoresContext>
			</ServicesProvider>
		</GestureHandlerRootView>
	);
}

const styles = StyleSheet.create({ root: { flex: 1 } });

import type { ReactElement } from "react";
import { Text } from "react-native";
import type { Services } from "@/services/Services";
import { ServicesProvider } from "@/services/ServicesContext";

/** The entry point provides `services` and the safe-area insets. */
export function App({ services }: { services: Services }): ReactElement {
	return (
		<ServicesProvider services={services}>
			<Text>Crewmark</Text>
		</ServicesProvider>
	);
}

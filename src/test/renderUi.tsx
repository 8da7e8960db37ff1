import { render } from "@testing-library/react-native";
import "@/i18n";
import { SheetProvider, ToastViewport } from "@/components/ui";
import { ServicesProvider } from "@/services/ServicesContext";
import { createFakeServices } from "../../dev/fakes/createFakeServices";

/** Renders a design-system element inside the providers that it requires. */
export function renderUi(element, services = createFakeServices()) {
	return render(element, {
		wrapper: ({ children }) => (
			<ServicesProvider services={services}>
				<SheetProvider>{children}</SheetProvider>
				<ToastViewport />
			</ServicesProvider>
		),
	});
}

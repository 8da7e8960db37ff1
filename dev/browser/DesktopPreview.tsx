import { QueryClient, QueryClientProvider } from "@tanstack/react-query";
import { type ReactElement, useRef } from "react";
import { DeviceControls } from "./DeviceControls";
import { Mailbox } from "./Mailbox";
import type { PreviewApi } from "./previewApi";
import { ScanControls } from "./ScanControls";

const queryClient = new QueryClient();

/** Loads this page again in a phone-sized iframe, so that dimensions and modals match a phone. */
export function DesktopPreview(): ReactElement {
	const frameRef = useRef<HTMLIFrameElement>(null);

	function getDevice(): PreviewApi {
		const device = frameRef.current?.contentWindow?.crewmarkPreview;
		if (!device) throw new Error("The app is still loading.");
		return device;
	}

	return (
		<main className="desktop-preview">
			<iframe ref={frameRef} title="Crewmark" src={window.location.href} />
			<aside className="controls" aria-label="Preview controls">
				<QueryClientProvider client={queryClient}>
					<ScanControls getDevice={getDevice} />
					<DeviceControls getDevice={getDevice} />
					<Mailbox />
				</QueryClientProvider>
			</aside>
		</main>
	);
}

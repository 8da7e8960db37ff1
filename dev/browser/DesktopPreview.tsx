import { QueryClient, QueryClientProvider } from "@tanstack/react-query";
import { type ReactElement, useRef } from "react";
import { DeviceControls } from "./DeviceControls";
import { Mailbox } from "./Mailbox";
import type { PreviewApi } from "./previewApi";
import { ScanControls } from "./ScanControls";
import { TestLogins } from "./TestLogins";

const queryClient = new QueryClient();

/** The scan result is the only sheet that is not modal. */
const RESULT_BUTTON_SELECTOR = '[role="dialog"][aria-modal="false"] button';

/** Loads this page again in a phone-sized iframe, so that dimensions and modals match a phone. */
export function DesktopPreview(): ReactElement {
	const frameRef = useRef<HTMLIFrameElement>(null);

	function getDevice(): PreviewApi {
		const device = frameRef.current?.contentWindow?.crewmarkPreview;
		if (!device) throw new Error("The app is still loading.");
		return device;
	}

	/** Presses "Scan next", because the scanner ignores codes while it shows a refusal. */
	function dismissResult(): void {
		const buttons =
			frameRef.current?.contentDocument?.querySelectorAll<HTMLElement>(RESULT_BUTTON_SELECTOR);
		buttons?.[buttons.length - 1]?.click();
	}

	return (
		<main className="desktop-preview">
			<iframe ref={frameRef} title="Crewmark" src={window.location.href} />
			<aside className="controls" aria-label="Preview controls">
				<h1>Crewmark preview</h1>
				<TestLogins />
				<QueryClientProvider client={queryClient}>
					<ScanControls getDevice={getDevice} dismissResult={dismissResult} />
					<DeviceControls getDevice={getDevice} />
					<Mailbox />
				</QueryClientProvider>
			</aside>
		</main>
	);
}

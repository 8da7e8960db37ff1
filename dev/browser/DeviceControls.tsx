import type { ReactElement } from "react";
import { isAirplaneModeEnabled } from "./airplaneMode";
import type { PreviewApi } from "./previewApi";

export function DeviceControls({ getDevice }: { getDevice(): PreviewApi }): ReactElement {
	return (
		<section>
			<h2>Phone</h2>
			<label>
				<input
					type="checkbox"
					defaultChecked={isAirplaneModeEnabled()}
					onChange={(event) => getDevice().setAirplaneMode(event.target.checked)}
				/>
				Airplane mode
			</label>
			<label>
				<input
					type="checkbox"
					onChange={({ target }) =>
						getDevice().setAppStatus(target.checked ? "background" : "active")
					}
				/>
				App in the background
			</label>
			<p>Reload the page to restart the app.</p>
		</section>
	);
}

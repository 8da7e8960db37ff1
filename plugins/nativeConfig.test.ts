import { execFileSync } from "node:child_process";

const config = JSON.parse(
	execFileSync("npx", ["expo", "config", "--type", "introspect", "--json"], { encoding: "utf8" }),
);
const { manifest } = config._internal.modResults.android.manifest;
const { infoPlist } = config._internal.modResults.ios;
const [application] = manifest.application;

function getShortNames(elements, { isRemoved }) {
	return elements
		.filter((element) => (element.$["tools:node"] === "remove") === isRemoved)
		.map((element) => element.$["android:name"].split(".").at(-1))
		.sort();
}

describe("Android manifest", () => {
	it("declares only the permissions that the app uses", () => {
		expect(getShortNames(manifest["uses-permission"], { isRemoved: false })).toEqual([
			"CAMERA",
			"INTERNET",
			"USE_BIOMETRIC",
			"USE_FINGERPRINT",
			"VIBRATE",
			// expo-image-picker opens the system camera on Android 9 and earlier only with this one.
			"WRITE_EXTERNAL_STORAGE",
		]);
	});

	it("removes the unused permissions that libraries add", () => {
		expect(getShortNames(manifest["uses-permission"], { isRemoved: true })).toEqual([
			"READ_EXTERNAL_STORAGE",
			"READ_MEDIA_IMAGES",
			"RECORD_AUDIO",
			"SYSTEM_ALERT_WINDOW",
			"WRITE_SETTINGS",
		]);
	});

	it("disables backup", () => {
		expect(application.$["android:allowBackup"]).toBe("false");
	});

	it("removes the components that upload ML Kit diagnostics", () => {
		const components = [...application.service, ...application.receiver];

		expect(getShortNames(components, { isRemoved: true })).toEqual([
			"AlarmManagerSchedulerBroadcastReceiver",
			"JobInfoSchedulerService",
			"TransportBackendDiscovery",
		]);
	});
});

describe("Info.plist", () => {
	// expo-dev-launcher adds the local network description and strips it from release builds.
	const usageKeys = Object.keys(infoPlist)
		.filter((key) => key.endsWith("UsageDescription") && key !== "NSLocalNetworkUsageDescription")
		.sort();

	it("describes only camera, Face ID and photo library use", () => {
		expect(usageKeys).toEqual([
			"NSCameraUsageDescription",
			"NSFaceIDUsageDescription",
			"NSPhotoLibraryUsageDescription",
		]);
	});

	it("has a French text for each usage description", () => {
		expect(Object.keys(config.locales.fr.ios).sort()).toEqual(usageKeys);
	});

	it("forbids cleartext traffic beyond the local network", () => {
		expect(infoPlist.NSAppTransportSecurity.NSAllowsArbitraryLoads).toBe(false);
	});
});

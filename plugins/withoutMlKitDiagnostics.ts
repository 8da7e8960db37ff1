import { AndroidConfig, type ConfigPlugin, withAndroidManifest } from "expo/config-plugins";

const PACKAGE_NAME = "com.google.android.datatransport.runtime";
const SERVICE_NAMES = [
	`${PACKAGE_NAME}.backends.TransportBackendDiscovery`,
	`${PACKAGE_NAME}.scheduling.jobscheduling.JobInfoSchedulerService`,
];
const RECEIVER_NAMES = [
	`${PACKAGE_NAME}.scheduling.jobscheduling.AlarmManagerSchedulerBroadcastReceiver`,
];

interface ManifestComponent {
	$: { "android:name": string };
}

function markAsRemoved(components: ManifestComponent[], names: string[]): ManifestComponent[] {
	return [
		...components.filter((component) => !names.includes(component.$["android:name"])),
		...names.map((name) => ({ $: { "android:name": name, "tools:node": "remove" } })),
	];
}

/**
 * expo-camera's Android scanner, ML Kit, uploads diagnostics to Google and has no opt-out. This
 * removes the uploading components from the merged manifest. Google does not document the method,
 * so docs/device-checklist.md verifies it before each release.
 */
const withoutMlKitDiagnostics: ConfigPlugin = (config) =>
	withAndroidManifest(config, (manifestConfig) => {
		const manifest = AndroidConfig.Manifest.ensureToolsAvailable(manifestConfig.modResults);
		const application = AndroidConfig.Manifest.getMainApplicationOrThrow(manifest);
		application.service = markAsRemoved(application.service ?? [], SERVICE_NAMES);
		application.receiver = markAsRemoved(application.receiver ?? [], RECEIVER_NAMES);
		return manifestConfig;
	});

export default withoutMlKitDiagnostics;

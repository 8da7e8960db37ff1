import { nativeApplicationVersion } from "expo-application";
import { modelName } from "expo-device";
import { Platform } from "react-native";
import type { AppInfo } from "../Services";

export function parseApiUrl(apiUrl: string | undefined, isReleaseBuild: boolean): string {
	const protocols = isReleaseBuild ? ["https://"] : ["https://", "http://"];
	if (!apiUrl || !protocols.some((protocol) => apiUrl.startsWith(protocol))) {
		throw new Error(`EXPO_PUBLIC_API_URL must start with ${protocols.join(" or ")}, got ${apiUrl}`);
	}
	return apiUrl.replace(/\/+$/, "");
}

export function getAppInfo(): AppInfo {
	return {
		apiUrl: parseApiUrl(process.env.EXPO_PUBLIC_API_URL, !__DEV__),
		version: nativeApplicationVersion ?? "",
		deviceName: modelName ?? (Platform.OS === "ios" ? "iPhone" : "Android"),
	};
}

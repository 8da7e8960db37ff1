const UNTRANSPILED_PACKAGES = [
	"react-native",
	"@react-native",
	"expo",
	"@expo",
	"@react-navigation",
	"standard-navigation",
	"@gorhom",
	"@legendapp",
	"@noble",
	"@scure",
	"lucide-react-native",
];

function createProject(platform) {
	return {
		displayName: platform,
		preset: `jest-expo/${platform}`,
		roots: ["<rootDir>/src", "<rootDir>/dev", "<rootDir>/plugins"],
		resolver: "react-native-worklets/jest/resolver.js",
		setupFiles: ["react-native-gesture-handler/jestSetup"],
		setupFilesAfterEnv: ["<rootDir>/src/test/setup.ts"],
		moduleNameMapper: {
			"^@/(.*)$": "<rootDir>/src/$1",
			// The React Native build of axios needs XMLHttpRequest, which Jest only stubs.
			"^axios$": "<rootDir>/node_modules/axios/dist/node/axios.cjs",
		},
		transform: { "\\.mjs$": "babel-jest" },
		transformIgnorePatterns: [
			`/node_modules/(?!${UNTRANSPILED_PACKAGES.join("|")})`,
			"/node_modules/react-native-reanimated/plugin/",
			"/node_modules/@react-native/babel-preset/",
		],
	};
}

module.exports = {
	projects: [createProject("ios"), createProject("android")],
	globalSetup: "<rootDir>/src/test/globalSetup.ts",
	globalTeardown: "<rootDir>/src/test/globalTeardown.ts",
	testTimeout: 30_000,
};

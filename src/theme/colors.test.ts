import { colorsByScheme, toneColors } from "./colors";

function getLuminance(hexColor) {
	const [red, green, blue] = hexColor.match(/\w\w/g).map((hexChannel) => {
		const channel = Number.parseInt(hexChannel, 16) / 255;
		return channel <= 0.04045 ? channel / 12.92 : ((channel + 0.055) / 1.055) ** 2.4;
	});
	return 0.2126 * red + 0.7152 * green + 0.0722 * blue;
}

function getContrastRatio(firstColor, secondColor) {
	const luminances = [getLuminance(firstColor), getLuminance(secondColor)];
	return (Math.max(...luminances) + 0.05) / (Math.min(...luminances) + 0.05);
}

function combineColors(foregrounds, backgrounds) {
	return foregrounds.flatMap((foreground) =>
		backgrounds.map((background) => [foreground, background]),
	);
}

const textPairs = [
	...combineColors(
		["textPrimary", "textSecondary", "textMuted", "primaryText", "success", "warning", "danger"],
		["background", "surface", "surfaceMuted", "primaryBackground"],
	),
	...combineColors(["textPrimary", "textSecondary"], ["track", "surfaceRaised"]),
	...combineColors(
		["onFill"],
		["primary", "successFill", "warningFill", "dangerFill", "neutralFill"],
	),
	...combineColors(["onFill"], ["brandGradientStart", "brandGradientEnd", "cameraBackground"]),
	...combineColors(["onInverse", "onInverseAccent"], ["inverseSurface"]),
	...Object.values(toneColors).map(({ foreground, background }) => [foreground, background]),
	["onCameraControl", "cameraControl"],
	["qrForeground", "qrBackground"],
];

describe.each(Object.entries(colorsByScheme))("%s colours", (_colorScheme, colors) => {
	it.each(textPairs)("%s on %s has a contrast ratio of at least 4.5", (foreground, background) => {
		expect(getContrastRatio(colors[foreground], colors[background])).toBeGreaterThanOrEqual(4.5);
	});

	it("borderStrong on surface has a contrast ratio of at least 3", () => {
		expect(getContrastRatio(colors.borderStrong, colors.surface)).toBeGreaterThanOrEqual(3);
	});
});

export type ColorScheme = "light" | "dark";

/** The meaning of a badge, banner or icon tile. */
export type Tone = "neutral" | "primary" | "success" | "warning" | "danger";

/** Colours that are identical in both schemes: the card header, scan results, QR and camera. */
const fixedColors = {
	onFill: "#FFFFFF",
	sheetHandle: "rgba(190, 190, 190, 0.7)",
	successFill: "#137A46",
	warningFill: "#9A5B00",
	dangerFill: "#C4281C",
	neutralFill: "#4A4A50",
	brandGradientStart: "#0F3274",
	brandGradientEnd: "#1B55B8",
	qrBackground: "#FFFFFF",
	qrForeground: "#0E0E10",
	cameraBackground: "#1C1D1F",
	cameraControl: "#ECECEA",
	onCameraControl: "#0E0E10",
};

const lightColors = {
	...fixedColors,
	background: "#F6F6F4",
	surface: "#FFFFFF",
	surfaceMuted: "#F0F0ED",
	surfaceRaised: "#FFFFFF",
	track: "#E9E9E5",
	border: "#E2E2DE",
	borderStrong: "#8A8A90",
	separator: "#ECECE8",
	backdrop: "rgba(14, 14, 16, 0.45)",
	textPrimary: "#0E0E10",
	textSecondary: "#4A4A50",
	textMuted: "#66666D",
	inverseSurface: "#0E0E10",
	onInverse: "#FFFFFF",
	onInverseAccent: "#8FB4FF",
	primary: "#12408F",
	primaryText: "#12408F",
	primaryBackground: "#E6EDFA",
	success: "#137A46",
	successBackground: "#E3F4EA",
	warning: "#8A5200",
	warningBackground: "#FFF1D6",
	danger: "#C4281C",
	dangerBackground: "#FCE8EC",
};

export type Colors = typeof lightColors;
export type ColorName = keyof Colors;

const darkColors: Colors = {
	...fixedColors,
	background: "#1C1D1F",
	surface: "#26272A",
	surfaceMuted: "#303135",
	surfaceRaised: "#45464B",
	track: "#2B2C30",
	border: "#3A3B3F",
	borderStrong: "#7C7D84",
	separator: "#333438",
	backdrop: "rgba(0, 0, 0, 0.6)",
	textPrimary: "#F1F1EE",
	textSecondary: "#C6C6CB",
	textMuted: "#9C9CA3",
	inverseSurface: "#F1F1EE",
	onInverse: "#0E0E10",
	onInverseAccent: "#12408F",
	primary: "#2B5FC0",
	primaryText: "#8FB4FF",
	primaryBackground: "#1F2B44",
	success: "#5FC48E",
	successBackground: "#1D3328",
	warning: "#F0B45A",
	warningBackground: "#3A2D16",
	danger: "#FF8177",
	dangerBackground: "#3A2226",
};

export const colorsByScheme: Record<ColorScheme, Colors> = { light: lightColors, dark: darkColors };

export const toneColors: Record<Tone, { foreground: ColorName; background: ColorName }> = {
	neutral: { foreground: "textSecondary", background: "surfaceMuted" },
	primary: { foreground: "primaryText", background: "primaryBackground" },
	success: { foreground: "success", background: "successBackground" },
	warning: { foreground: "warning", background: "warningBackground" },
	danger: { foreground: "danger", background: "dangerBackground" },
};

import type { ColorScheme } from "./colors";

export const spacing = { xs: 4, sm: 8, md: 12, lg: 16, xl: 24, xxl: 32, gutter: 16 } as const;

export const radii = { tile: 12, control: 16, list: 18, card: 24, sheet: 28, pill: 999 } as const;

/** Minimum heights: controls grow with the system text size. */
export const sizes = {
	touchTarget: 44,
	compactControl: 46,
	field: 52,
	button: 56,
	tabBar: 52,
} as const;

/** Values for the `boxShadow` style. */
export type Shadows = Record<"control" | "card" | "floating", string>;

export const shadowsByScheme: Record<ColorScheme, Shadows> = {
	light: {
		control: "0px 1px 4px rgba(14, 14, 16, 0.14)",
		card: "0px 6px 20px rgba(14, 14, 16, 0.09)",
		floating: "0px 8px 28px rgba(14, 14, 16, 0.2)",
	},
	dark: {
		control: "0px 1px 4px rgba(0, 0, 0, 0.4)",
		card: "0px 6px 20px rgba(0, 0, 0, 0.25)",
		floating: "0px 8px 28px rgba(0, 0, 0, 0.55)",
	},
};

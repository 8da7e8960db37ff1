import type { CSSProperties, ReactElement } from "react";

const PORTRAIT_SVG = `<svg xmlns="http://www.w3.org/2000/svg" width="600" height="600">
<rect width="600" height="600" fill="#d9e5e1"/>
<ellipse cx="300" cy="620" rx="230" ry="180" fill="#12408f"/>
<rect x="258" y="360" width="84" height="120" rx="42" fill="#b97d56"/>
<ellipse cx="300" cy="235" rx="120" ry="125" fill="#2b2118"/>
<ellipse cx="300" cy="280" rx="104" ry="124" fill="#cf9468"/>
<circle cx="260" cy="268" r="9" fill="#2b2118"/><circle cx="340" cy="268" r="9" fill="#2b2118"/>
<path d="M266 336q34 26 68 0" fill="none" stroke="#2b2118" stroke-width="7" stroke-linecap="round"/>
</svg>`;

export const PORTRAIT_URL = `data:image/svg+xml,${encodeURIComponent(PORTRAIT_SVG)}`;

const SCANNER_GRADIENT = "radial-gradient(circle at 50% 40%, #54585c, #37393c 40%, #1c1d1f 85%)";

// Inline, because `expo start --no-dev` does not serve preview.css.
const FEED_STYLE: CSSProperties = {
	position: "absolute",
	width: "100%",
	height: "100%",
	objectFit: "cover",
};

export function ScannerFeed(): ReactElement {
	return <div style={{ ...FEED_STYLE, background: SCANNER_GRADIENT }} />;
}

export function PortraitFeed(): ReactElement {
	return <img style={FEED_STYLE} src={PORTRAIT_URL} alt="" />;
}

.desktop-preview {
	display: flex;
	flex: 1;
	flex-wrap: wrap;
	gap: 48px;
	align-items: center;
	justify-content: center;
	padding: 16px;
	overflow: auto;
	color-scheme: light dark;
	background: light-dark(#deded9, #111213);
}

.desktop-preview iframe {
	width: 390px;
	height: clamp(660px, 100vh - 48px, 844px);
	outline: 10px solid light-dark(#1c1d1f, #3a3b3f);
	outline-offset: -1px;
	border: 0;
	border-radius: 44px;
}

.controls {
	width: 340px;
	padding: 24px;
	font:
		14px / 1.4 system-ui,
		sans-serif;
	color: light-dark(#0e0e10, #f1f1ee);
	color-scheme: light dark;
	background: light-dark(#ffffff, #26272a);
	border: 0;
	border-radius: 18px;
}

.controls section,
.date-dialog form,
.date-dialog label {
	display: flex;
	flex-direction: column;
	gap: 8px;
}

.controls section + section {
	margin-top: 24px;
}

.controls h1 {
	margin: 0 0 20px;
	font-size: 20px;
}

.controls code {
	font:
		13px ui-monospace,
		monospace;
	user-select: all;
}

.controls section > label {
	display: flex;
	gap: 6px;
	align-items: center;
	font-size: 13px;
}

.controls :is(h2, p, pre) {
	margin: 0;
	font-size: 13px;
	overflow-wrap: anywhere;
	white-space: pre-wrap;
}

.controls [role="alert"] {
	color: light-dark(#c4281c, #ff8177);
}

.controls .row {
	display: flex;
	gap: 6px;
}

.controls .row > * {
	flex: auto;
	min-width: 0;
}

.controls :is(button, select, input:not([type="checkbox"])) {
	padding: 8px 6px;
	font: inherit;
	font-size: 13px;
	color: inherit;
	background: light-dark(#f6f6f4, #1c1d1f);
	border: 1px solid light-dark(#c9c9c4, #3a3b3f);
	border-radius: 8px;
}

.controls button {
	cursor: pointer;
}

.controls button:hover {
	border-color: light-dark(#12408f, #8fb4ff);
}

.controls button:disabled {
	opacity: 0.5;
}

.date-dialog {
	width: 260px;
	pointer-events: auto;
}

.date-dialog::backdrop {
	background: rgb(0 0 0 / 40%);
}

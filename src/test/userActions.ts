import { act, fireEvent, screen, waitFor } from "@testing-library/react-native";

const LIST_LAYOUT = { x: 0, y: 0, width: 390, height: 700 };
const CELL_LAYOUT = { ...LIST_LAYOUT, height: 64 };

/** Presses the last match: an open sheet is rendered after the screen that it covers. */
export async function pressButton(name: string | RegExp) {
	await fireEvent.press((await screen.findAllByRole("button", { name })).at(-1));
}

export async function fillField(label: string, text: string) {
	await fireEvent.changeText(await screen.findByLabelText(label), text);
}

export async function openTab(title: string) {
	// A tab is a button named "Scan, tab, 2 of 3" on iOS, and a tab named by its text on Android.
	const name = new RegExp(`^${title}(,|$)`);
	await fireEvent.press(await screen.findByRole(/^(tab|button)$/, { name }));
}

/** Sends a layout event to each scroll view, and to each of its cells that listens for one. */
async function layOutLists() {
	const isMeasured = (element) => element.props.onLayout !== undefined;
	const scrollViews = screen.root.queryAll(({ type }) => type === "RCTScrollView");
	for (const scrollView of scrollViews.filter(isMeasured)) {
		await fireEvent(scrollView, "layout", { nativeEvent: { layout: LIST_LAYOUT } });
		await act(async () => {
			for (const cell of scrollView.queryAll(isMeasured)) {
				cell.props.onLayout({ nativeEvent: { layout: CELL_LAYOUT } });
			}
		});
	}
}

/** Finds a row of a `PagedList`, which neither renders nor takes presses until it is laid out. */
export function findListRow(name: string | RegExp) {
	return waitFor(async () => {
		await layOutLists();
		const row = screen.getByRole("button", { name });
		for (let ancestor = row.parent; ancestor; ancestor = ancestor.parent) {
			expect(ancestor.props.pointerEvents).not.toBe("none");
		}
		return row;
	});
}

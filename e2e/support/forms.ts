import type { FileChooser, Page } from "@playwright/test";
import { pressButton } from "./phone";

export function getField(page: Page, label: string) {
	return page.getByLabel(label, { exact: true }).filter({ visible: true });
}

export async function chooseOption(page: Page, fieldLabel: string, optionName: string) {
	await pressButton(page, new RegExp(`^${fieldLabel}, `));
	await page.getByRole("radio", { name: optionName }).click();
}

export async function chooseDate(page: Page, fieldLabel: string, date: string) {
	await pressButton(page, new RegExp(`^${fieldLabel}, `));
	await page.getByTestId("date-picker-input").fill(date);
	await pressButton(page, "Done");
}

export async function chooseFile(
	page: Page,
	buttonName: string,
	file: Parameters<FileChooser["setFiles"]>[0],
) {
	const fileChooser = page.waitForEvent("filechooser");
	await pressButton(page, buttonName);
	await (await fileChooser).setFiles(file);
}

import type { BulkResult } from "@/api/generated/types.gen";
import { showToast } from "@/components/ui";

type BulkResultTexts = {
	describeChanged(count: number): string;
	describeSkipped(count: number): string;
};

export function showBulkResult(
	{ changedIds, skippedIds }: BulkResult,
	{ describeChanged, describeSkipped }: BulkResultTexts,
): void {
	const sentences = [describeChanged(changedIds.length)];
	if (skippedIds.length > 0) sentences.push(describeSkipped(skippedIds.length));
	showToast({ tone: changedIds.length > 0 ? "success" : undefined, message: sentences.join(" ") });
}

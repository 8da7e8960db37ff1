import { showToast } from "@/components/ui";
import { i18n } from "@/i18n";

/** Returns the first `limit` items, and tells the user if that drops any. */
export function limitSelection<Item>(items: Item[], limit: number): Item[] {
	if (items.length > limit) showToast({ message: i18n.t("people.bulk.limit", { limit }) });
	return items.slice(0, limit);
}

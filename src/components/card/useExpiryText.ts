import { useTranslation } from "react-i18next";
import type { Accreditation } from "@/api/generated/types.gen";
import { useDateFormatter } from "@/i18n";

type Expiry = Pick<Accreditation, "expiresOn" | "state">;

/** Returns a function that gives "Until 31 Mar 2028", "Ended 8 Jan 2026" or "No expiry". */
export function useExpiryText(): (expiry: Expiry) => string {
	const { t } = useTranslation();
	const { formatDate } = useDateFormatter();
	return ({ expiresOn, state }) => {
		if (expiresOn === null) return t("common.expiry.noExpiry");
		const date = formatDate(expiresOn);
		return t(state === "expired" ? "common.expiry.ended" : "common.expiry.until", { date });
	};
}

import { addYears } from "date-fns/addYears";
import { lightFormat } from "date-fns/lightFormat";
import { useState } from "react";
import { useStores } from "@/stores/StoresContext";

const MAX_VALIDITY_YEARS = 10;

/** The date picker's range for a card's expiry. The server checks it in the organisation's zone. */
export function useExpiryRange(): { minimumDate: string; maximumDate: string } {
	const { serverClock } = useStores();
	const [nowMs] = useState(() => serverClock.getTimeMs());
	return {
		minimumDate: lightFormat(nowMs, "yyyy-MM-dd"),
		maximumDate: lightFormat(addYears(nowMs, MAX_VALIDITY_YEARS), "yyyy-MM-dd"),
	};
}

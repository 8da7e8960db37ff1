import type { ReactElement } from "react";
import { Screen } from "@/components/ui";

export function PersonHistoryScreen(): ReactElement {
	return <Screen>{null}</Screen>;
}

import type { ReactElement } from "react";
import { Screen } from "@/components/ui";

export function PendingScreen(): ReactElement {
	return <Screen>{null}</Screen>;
}

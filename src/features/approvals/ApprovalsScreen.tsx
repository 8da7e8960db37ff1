import type { ReactElement } from "react";
import { Screen } from "@/components/ui";

export function ApprovalsScreen(): ReactElement {
	return <Screen>{null}</Screen>;
}

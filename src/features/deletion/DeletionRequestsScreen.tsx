import type { ReactElement } from "react";
import { Screen } from "@/components/ui";

export function DeletionRequestsScreen(): ReactElement {
	return <Screen>{null}</Screen>;
}

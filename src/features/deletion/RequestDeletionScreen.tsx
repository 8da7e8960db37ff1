import type { ReactElement } from "react";
import { Screen } from "@/components/ui";

export function RequestDeletionScreen(): ReactElement {
	return <Screen>{null}</Screen>;
}

import type { ReactElement } from "react";
import { Screen } from "@/components/ui";

export function ActivateScreen(): ReactElement {
	return <Screen>{null}</Screen>;
}

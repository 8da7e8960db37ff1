import type { ReactElement } from "react";
import { Screen } from "@/components/ui";

export function PersonScreen(): ReactElement {
	return <Screen>{null}</Screen>;
}

import type { ReactElement } from "react";
import { Screen } from "@/components/ui";

export function ScanScreen(): ReactElement {
	return <Screen>{null}</Screen>;
}

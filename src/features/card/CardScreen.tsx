import type { ReactElement } from "react";
import { Screen } from "@/components/ui";

export function CardScreen(): ReactElement {
	return <Screen>{null}</Screen>;
}

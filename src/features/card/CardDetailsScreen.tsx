import type { ReactElement } from "react";
import { Screen } from "@/components/ui";

export function CardDetailsScreen(): ReactElement {
	return <Screen>{null}</Screen>;
}

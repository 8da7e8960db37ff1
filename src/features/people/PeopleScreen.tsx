import type { ReactElement } from "react";
import { Screen } from "@/components/ui";

export function PeopleScreen(): ReactElement {
	return <Screen>{null}</Screen>;
}

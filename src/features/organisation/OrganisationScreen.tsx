import type { ReactElement } from "react";
import { Screen } from "@/components/ui";

export function OrganisationScreen(): ReactElement {
	return <Screen>{null}</Screen>;
}

import type { ReactElement } from "react";
import { Screen } from "@/components/ui";

export function SitesAndRolesScreen(): ReactElement {
	return <Screen>{null}</Screen>;
}

import type { ReactElement } from "react";
import { Screen } from "@/components/ui";

export function InvitationsScreen(): ReactElement {
	return <Screen>{null}</Screen>;
}

import type { ReactElement } from "react";
import { Screen } from "@/components/ui";

export function InvitePersonScreen(): ReactElement {
	return <Screen>{null}</Screen>;
}

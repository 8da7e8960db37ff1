import type { ReactElement } from "react";
import { Screen } from "@/components/ui";

export function AuditLogScreen(): ReactElement {
	return <Screen>{null}</Screen>;
}

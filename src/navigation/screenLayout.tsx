import type { ReactElement } from "react";
import { ErrorBoundary } from "@/components/ui";

export function renderScreenLayout({ children }: { children: ReactElement }): ReactElement {
	return <ErrorBoundary>{children}</ErrorBoundary>;
}

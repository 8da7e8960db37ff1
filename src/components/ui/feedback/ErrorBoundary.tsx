import { Component, type ReactElement, type ReactNode } from "react";
import { useTranslation } from "react-i18next";
import { ScrollScreen } from "../layout/ScrollScreen";
import { ErrorState } from "./EmptyState";

function RenderErrorScreen({ onRetry }: { onRetry(): void }): ReactElement {
	const { t } = useTranslation();
	return (
		<ScrollScreen>
			<ErrorState
				title={t("common.renderError.title")}
				message={t("common.renderError.message")}
				onRetry={onRetry}
			/>
		</ScrollScreen>
	);
}

type ErrorBoundaryState = { hasError: boolean };

/** Replaces a screen that throws during render. Retry mounts `children` again. */
export class ErrorBoundary extends Component<{ children: ReactNode }, ErrorBoundaryState> {
	state = { hasError: false };

	static getDerivedStateFromError(): ErrorBoundaryState {
		return { hasError: true };
	}

	render(): ReactNode {
		if (!this.state.hasError) return this.props.children;
		return <RenderErrorScreen onRetry={() => this.setState({ hasError: false })} />;
	}
}

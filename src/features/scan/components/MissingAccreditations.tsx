import type { ReactElement } from "react";
import { useTranslation } from "react-i18next";
import { Badge, ListGroup, ListRow, Section } from "@/components/ui";

type MissingAccreditationsProps = { names: string[]; siteName: string | undefined };

export function MissingAccreditations({
	names,
	siteName,
}: MissingAccreditationsProps): ReactElement {
	const { t } = useTranslation();

	return (
		<Section
			title={t("scan.missing.title", { site: siteName })}
			footnote={t("scan.missing.advice")}
		>
			<ListGroup>
				{names.map((name) => (
					<ListRow
						key={name}
						title={name}
						trailing={<Badge tone="warning" label={t("scan.missing.badge")} />}
					/>
				))}
			</ListGroup>
		</Section>
	);
}

import ChevronDown from "lucide-react-native/icons/chevron-down";
import MapPin from "lucide-react-native/icons/map-pin";
import type { ReactElement } from "react";
import { useTranslation } from "react-i18next";
import type { Site } from "@/api/generated/types.gen";
import { Icon, OptionSheet, Text, Touchable } from "@/components/ui";
import type { ScanSite } from "../hooks/useScanSite";
import { usePillStyles } from "./usePillStyles";

type SiteSelectorProps = ScanSite & { isOpen: boolean; onOpenChange(isOpen: boolean): void };

const NO_SITE = "none";

export function SiteSelector({
	sites,
	site,
	selectSite,
	isOpen,
	onOpenChange,
}: SiteSelectorProps): ReactElement {
	const { t } = useTranslation();
	const styles = usePillStyles();

	function describeRequirements({ requirements }: Site): string {
		if (requirements.length === 0) return t("scan.site.noRequirements");
		return t("scan.site.requires", { names: requirements.map(({ name }) => name).join(", ") });
	}

	const siteOptions = (sites ?? [])
		.filter(({ id, archived }) => !archived || id === site?.id)
		.map((item) => ({ value: item.id, label: item.name, description: describeRequirements(item) }));
	const noSiteOption = {
		value: NO_SITE,
		label: t("scan.site.noSite"),
		description: t("scan.site.noSiteDescription"),
	};

	return (
		<>
			<Touchable
				aria-label={site ? t("scan.site.button", { site: site.name }) : t("scan.site.none")}
				onPress={() => onOpenChange(true)}
				style={styles.pill}
			>
				<Icon icon={MapPin} size={17} color="onCameraControl" />
				<Text
					variant="calloutStrong"
					color="onCameraControl"
					numberOfLines={1}
					style={styles.label}
				>
					{site?.name ?? t("scan.site.none")}
				</Text>
				<Icon icon={ChevronDown} size={17} color="onCameraControl" />
			</Touchable>
			<OptionSheet
				isOpen={isOpen}
				onClose={() => onOpenChange(false)}
				title={t("scan.site.title")}
				message={t(sites ? "scan.site.message" : "scan.site.unavailable")}
				options={[noSiteOption, ...siteOptions]}
				value={site?.id ?? NO_SITE}
				onChange={(value) => selectSite(value === NO_SITE ? null : value)}
			/>
		</>
	);
}

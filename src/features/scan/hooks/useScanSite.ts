import { useTranslation } from "react-i18next";
import type { NamedReference, Site } from "@/api/generated/types.gen";
import { useMembership } from "@/stores/AccountContext";
import { usePreference, useStores } from "@/stores/StoresContext";
import { useSites } from "./useSites";

export type ScanSite = {
	sites: Site[] | null;
	site: NamedReference | null;
	selectSite(siteId: string | null): void;
};

/** The site where the verifier stands, remembered for each organisation. */
export function useScanSite(): ScanSite {
	const { t } = useTranslation();
	const { preferences } = useStores();
	const { organisationId } = useMembership();
	const scanSiteIds = usePreference("scanSiteIds");
	const sites = useSites();

	// The choice holds even while its name is unknown, so that its requirements are never skipped.
	const id = scanSiteIds[organisationId];
	const name = sites?.find((site) => site.id === id)?.name ?? t("scan.site.unnamed");

	return {
		sites,
		site: id ? { id, name } : null,
		selectSite: (siteId) =>
			preferences.setState({ scanSiteIds: { ...scanSiteIds, [organisationId]: siteId } }),
	};
}

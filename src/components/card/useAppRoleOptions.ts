import { useTranslation } from "react-i18next";
import type { AppRole } from "@/api/generated/types.gen";
import { zAppRole } from "@/api/generated/zod.gen";
import type { Option } from "@/components/ui";

export function useAppRoleOptions(): Option<AppRole>[] {
	const { t } = useTranslation();
	return zAppRole.options.map((value) => ({
		value,
		label: t(`common.appRole.${value}`),
		description: t(`people.appRoleHints.${value}`),
	}));
}

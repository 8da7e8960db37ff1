import X from "lucide-react-native/icons/x";
import type { ReactElement } from "react";
import { useTranslation } from "react-i18next";
import { Chip } from "@/components/ui";

type RemovableFiltersProps = {
	/** A field without a label is not set, and gets no chip. */
	labelsByField: Record<string, string | false | undefined>;
	onRemove(field: string): void;
};

/** One chip for each filter that is set. Put it in a row that wraps. */
export function RemovableFilters({ labelsByField, onRemove }: RemovableFiltersProps): ReactElement {
	const { t } = useTranslation();
	return (
		<>
			{Object.entries(labelsByField).map(([field, label]) =>
				label ? (
					<Chip
						key={field}
						icon={X}
						label={label}
						aria-label={t("common.removeFilter", { label })}
						onPress={() => onRemove(field)}
					/>
				) : null,
			)}
		</>
	);
}

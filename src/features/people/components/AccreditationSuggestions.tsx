import { useQuery } from "@tanstack/react-query";
import type { ReactElement } from "react";
import { useTranslation } from "react-i18next";
import { StyleSheet, View } from "react-native";
import { useApiClient } from "@/api/ApiClientContext";
import { listAccreditationNamesOptions } from "@/api/generated/@tanstack/react-query.gen";
import { listSuggestions } from "@/components/catalogue/suggestions";
import { Chip } from "@/components/ui";
import { spacing } from "@/theme";

type AccreditationSuggestionsProps = { text: string; onSelect(name: string): void };

/** The names in use that contain `text`, under the field in which it is typed. */
export function AccreditationSuggestions({
	text,
	onSelect,
}: AccreditationSuggestionsProps): ReactElement | null {
	const { t } = useTranslation();
	const client = useApiClient();
	const { data } = useQuery({
		...listAccreditationNamesOptions({ client }),
		meta: { isSilent: true },
	});
	const suggestions = listSuggestions(data?.items ?? [], text, []).filter((name) => name !== text);
	if (suggestions.length === 0) return null;

	return (
		<View style={styles.chips}>
			{suggestions.map((name) => (
				<Chip
					key={name}
					label={name}
					aria-label={t("people.accreditations.useName", { name })}
					onPress={() => onSelect(name)}
				/>
			))}
		</View>
	);
}

const styles = StyleSheet.create({
	chips: { flexDirection: "row", flexWrap: "wrap", columnGap: spacing.sm, marginTop: -spacing.sm },
});

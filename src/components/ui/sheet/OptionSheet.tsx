import Plus from "lucide-react-native/icons/plus";
import { type ReactElement, useState } from "react";
import { useTranslation } from "react-i18next";
import { normaliseText } from "@/i18n";
import { SearchField } from "../fields/SearchField";
import type { IconComponent } from "../Icon";
import { ListGroup } from "../list/ListGroup";
import { ListRow } from "../list/ListRow";
import { Text } from "../Text";
import { Sheet } from "./Sheet";

export type Option<Value extends string> = {
	value: Value;
	label: string;
	description?: string;
	icon?: IconComponent;
};

export type OptionListProps<Value extends string> = {
	options: readonly Option<Value>[];
	value: Value | "" | null | undefined;
	onChange(value: Value): void;
	/** A last row, such as "Add a site". */
	addAction?: { label: string; onPress(): void };
};

type OptionSheetProps<Value extends string> = OptionListProps<Value> & {
	isOpen: boolean;
	/** Also called before `onChange` and `addAction.onPress`. */
	onClose(): void;
	title: string;
	message?: string;
};

const SEARCH_MIN_OPTION_COUNT = 12;
/** The rows are not virtualised; the search field reaches the rest. */
const MAX_VISIBLE_OPTION_COUNT = 50;

export function OptionSheet<Value extends string>({
	isOpen,
	onClose,
	title,
	message,
	...listProps
}: OptionSheetProps<Value>): ReactElement {
	return (
		<Sheet isOpen={isOpen} onClose={onClose} title={title} message={message}>
			<OptionList {...listProps} onClose={onClose} />
		</Sheet>
	);
}

function OptionList<Value extends string>({
	options,
	value,
	onChange,
	addAction,
	onClose,
}: OptionListProps<Value> & { onClose(): void }): ReactElement {
	const { t } = useTranslation();
	const [search, setSearch] = useState("");
	const searchWords = normaliseText(search).split(/\s+/);
	const matches = options.filter(({ label }) =>
		searchWords.every((word) => normaliseText(label).includes(word)),
	);

	function getNote(): string | null {
		if (options.length === 0) return t("common.noOptions");
		if (matches.length === 0) return t("common.noMatches");
		return matches.length > MAX_VISIBLE_OPTION_COUNT ? t("common.searchForMore") : null;
	}
	const note = getNote();

	return (
		<>
			{options.length >= SEARCH_MIN_OPTION_COUNT && (
				<SearchField value={search} onChangeText={setSearch} placeholder={t("common.search")} />
			)}
			{note && (
				<Text variant="callout" color="textMuted" align="center">
					{note}
				</Text>
			)}
			<ListGroup>
				{matches.slice(0, MAX_VISIBLE_OPTION_COUNT).map((option) => (
					<ListRow
						key={option.value}
						title={option.label}
						subtitle={option.description}
						icon={option.icon}
						selectionRole="radio"
						isSelected={option.value === value}
						onPress={() => {
							onClose();
							onChange(option.value);
						}}
					/>
				))}
				{addAction && (
					<ListRow
						icon={Plus}
						tone="primary"
						title={addAction.label}
						onPress={() => {
							onClose();
							addAction.onPress();
						}}
					/>
				)}
			</ListGroup>
		</>
	);
}

import CalendarDays from "lucide-react-native/icons/calendar-days";
import type { ReactElement } from "react";
import { useTranslation } from "react-i18next";
import type { DateOrder, DateOrderQuestion } from "@/api/generated/types.gen";
import { zDateOrder } from "@/api/generated/zod.gen";
import { IconTile, ListGroup, ListRow, Panel, Text, useAnnouncement } from "@/components/ui";
import { useDateFormatter } from "@/i18n";

type DateOrderChoiceProps = { question: DateOrderQuestion; onChoose(order: DateOrder): void };

export function DateOrderChoice({ question, onChoose }: DateOrderChoiceProps): ReactElement {
	const { t } = useTranslation();
	const { formatDate } = useDateFormatter();
	useAnnouncement(t("imports.dateOrder.heading"));

	return (
		<>
			<Panel>
				<IconTile icon={CalendarDays} tone="warning" size={48} />
				<Text variant="heading" role="heading">
					{t("imports.dateOrder.heading")}
				</Text>
				<Text variant="monoLarge">{question.value}</Text>
				<Text variant="callout" color="textSecondary">
					{t("imports.dateOrder.message")}
				</Text>
			</Panel>
			<ListGroup>
				{zDateOrder.options.map((order) => {
					const date = question[order];
					return (
						<ListRow
							key={order}
							title={t(`imports.dateOrder.${order}`)}
							value={date ? formatDate(date) : t("imports.dateOrder.noDate")}
							hasChevron
							onPress={() => onChoose(order)}
						/>
					);
				})}
			</ListGroup>
		</>
	);
}

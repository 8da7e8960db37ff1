import { lightFormat } from "date-fns/lightFormat";
import Calendar from "lucide-react-native/icons/calendar";
import { type ReactElement, useState } from "react";
import { useTranslation } from "react-i18next";
import { Keyboard, View } from "react-native";
import { useDateFormatter } from "@/i18n";
import { useServices } from "@/services/ServicesContext";
import { PickerField, type PickerFieldOptions } from "./PickerField";

/** Every date is YYYY-MM-DD. */
export type DateFieldProps = PickerFieldOptions & {
	value: string | null | undefined;
	onChange(date: string): void;
	minimumDate?: string;
	maximumDate?: string;
};

export function DateField({
	value,
	onChange,
	minimumDate,
	maximumDate,
	...fieldProps
}: DateFieldProps): ReactElement {
	const { t } = useTranslation();
	const { clock, datePicker } = useServices();
	const { formatDate } = useDateFormatter();
	// Null while the picker is closed.
	const [initialDate, setInitialDate] = useState<string | null>(null);

	function openPicker(): void {
		Keyboard.dismiss();
		// The picker confirms its initial date when left untouched, so that date must be in range.
		let date = value || lightFormat(clock.getWallTimeMs(), "yyyy-MM-dd");
		if (minimumDate && date < minimumDate) date = minimumDate;
		if (maximumDate && date > maximumDate) date = maximumDate;
		setInitialDate(date);
	}

	return (
		<View>
			<PickerField
				{...fieldProps}
				icon={Calendar}
				valueText={value ? formatDate(value) : undefined}
				onPress={openPicker}
			/>
			{initialDate !== null && (
				<datePicker.Dialog
					title={fieldProps.label}
					confirmLabel={t("common.done")}
					cancelLabel={t("common.cancel")}
					initialDate={initialDate}
					minimumDate={minimumDate}
					maximumDate={maximumDate}
					onCancel={() => setInitialDate(null)}
					onConfirm={(date) => {
						setInitialDate(null);
						onChange(date);
					}}
				/>
			)}
		</View>
	);
}

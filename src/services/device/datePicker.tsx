import DateTimePicker, { DateTimePickerAndroid } from "@react-native-community/datetimepicker";
import { lightFormat } from "date-fns/lightFormat";
import { parseISO } from "date-fns/parseISO";
import { type ReactElement, useEffect, useEffectEvent, useState } from "react";
import { Modal, Platform, PlatformColor, Pressable, StyleSheet, Text, View } from "react-native";
import type { AppStatus, DatePickerDialogProps, DatePickerService } from "../Services";
import { appState } from "./appState";

// parseISO and lightFormat use local time. Date's own ISO methods use UTC, which shifts the day.
function formatDate(date: Date): string {
	return lightFormat(date, "yyyy-MM-dd");
}

function parseLimits({ minimumDate, maximumDate }: DatePickerDialogProps): {
	minimumDate?: Date;
	maximumDate?: Date;
} {
	return {
		minimumDate: minimumDate ? parseISO(minimumDate) : undefined,
		maximumDate: maximumDate ? parseISO(maximumDate) : undefined,
	};
}

/** Cancels when the app reaches `cancelStatus`: a native dialog would stay above the lock screen. */
function useCancelOnAppStatus(cancelStatus: AppStatus, onCancel: () => void): void {
	useEffect(
		() =>
			appState.subscribe((status) => {
				if (status === cancelStatus) onCancel();
			}),
		[cancelStatus, onCancel],
	);
}

/** Uses the imperative API: the component reopens whenever a callback's identity changes. */
function AndroidDialog(props: DatePickerDialogProps): null {
	// Android cannot dismiss a dialog fragment in the background, so cancel on return.
	useCancelOnAppStatus("active", props.onCancel);
	const confirmDate = useEffectEvent((date: Date) => props.onConfirm(formatDate(date)));
	const cancelDialog = useEffectEvent(() => props.onCancel());
	const getOptions = useEffectEvent(() => ({
		...parseLimits(props),
		value: parseISO(props.initialDate),
		positiveButton: { label: props.confirmLabel },
		negativeButton: { label: props.cancelLabel },
	}));

	useEffect(() => {
		DateTimePickerAndroid.open({
			...getOptions(),
			mode: "date",
			onValueChange: (_event, date) => confirmDate(date),
			onDismiss: () => cancelDialog(),
			onError: () => cancelDialog(),
		});
		return () => void DateTimePickerAndroid.dismiss("date").catch(console.warn);
	}, []);

	return null;
}

function IosButton({ label, onPress }: { label: string; onPress(): void }): ReactElement {
	return (
		<Pressable
			role="button"
			onPress={onPress}
			style={({ pressed }) => [styles.button, pressed && styles.pressed]}
		>
			<Text style={[styles.buttonLabel, { color: PlatformColor("link") }]}>{label}</Text>
		</Pressable>
	);
}

function IosDialog(props: DatePickerDialogProps): ReactElement {
	useCancelOnAppStatus("background", props.onCancel);
	const [date, setDate] = useState(() => parseISO(props.initialDate));

	return (
		<Modal transparent animationType="fade" onRequestClose={props.onCancel}>
			<View style={styles.backdrop}>
				<View
					style={[styles.dialog, { backgroundColor: PlatformColor("tertiarySystemBackground") }]}
				>
					<Text role="heading" style={[styles.title, { color: PlatformColor("label") }]}>
						{props.title}
					</Text>
					<DateTimePicker
						{...parseLimits(props)}
						testID="date-picker"
						mode="date"
						display="inline"
						value={date}
						onValueChange={(_event, selectedDate) => setDate(selectedDate)}
					/>
					<View style={styles.actions}>
						<IosButton label={props.cancelLabel} onPress={props.onCancel} />
						<IosButton
							label={props.confirmLabel}
							onPress={() => props.onConfirm(formatDate(date))}
						/>
					</View>
				</View>
			</View>
		</Modal>
	);
}

export const datePicker: DatePickerService = {
	Dialog: Platform.OS === "ios" ? IosDialog : AndroidDialog,
};

const styles = StyleSheet.create({
	backdrop: {
		flex: 1,
		alignItems: "center",
		justifyContent: "center",
		backgroundColor: "rgba(0, 0, 0, 0.4)",
	},
	dialog: { borderRadius: 24, padding: 12 },
	title: { padding: 8, fontSize: 17, fontWeight: "600" },
	actions: { flexDirection: "row", flexWrap: "wrap", justifyContent: "space-between" },
	button: { minHeight: 44, justifyContent: "center", paddingHorizontal: 12 },
	buttonLabel: { fontSize: 17 },
	pressed: { opacity: 0.5 },
});

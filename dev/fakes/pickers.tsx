import { type ReactElement, useState } from "react";
import { Button, TextInput, View } from "react-native";
import type {
	DatePickerDialogProps,
	DatePickerService,
	DocumentPickerService,
	PhotoPickerService,
	PhotoResult,
	PhotoSource,
} from "@/services/Services";

export interface FakePhotoPicker extends PhotoPickerService {
	/** What `pickPhoto` resolves. */
	result: PhotoResult;
	/** What `getPendingPhoto` resolves, once. */
	pendingPhoto: Uint8Array | null;
	requestedSources: PhotoSource[];
}

export function createFakePhotoPicker(): FakePhotoPicker {
	const photoPicker: FakePhotoPicker = {
		result: { status: "cancelled" },
		pendingPhoto: null,
		requestedSources: [],
		async pickPhoto(source) {
			photoPicker.requestedSources.push(source);
			return photoPicker.result;
		},
		async getPendingPhoto() {
			const { pendingPhoto } = photoPicker;
			photoPicker.pendingPhoto = null;
			return pendingPhoto;
		},
	};
	return photoPicker;
}

export interface FakeDocumentPicker extends DocumentPickerService {
	/** The file that the user picks; null cancels. */
	document: { name: string; bytes: Uint8Array } | null;
}

export function createFakeDocumentPicker(): FakeDocumentPicker {
	const documentPicker: FakeDocumentPicker = {
		document: null,
		async pickDocument({ maxBytes }) {
			if (!documentPicker.document) return { status: "cancelled" };
			const { name, bytes } = documentPicker.document;
			return bytes.length > maxBytes
				? { status: "tooLarge", name }
				: { status: "picked", name, bytes };
		},
	};
	return documentPicker;
}

function FakeDatePickerDialog(props: DatePickerDialogProps): ReactElement {
	const [date, setDate] = useState(props.initialDate);
	return (
		<View>
			<TextInput testID="date-picker-input" value={date} onChangeText={setDate} />
			<Button title={props.confirmLabel} onPress={() => props.onConfirm(date)} />
			<Button title={props.cancelLabel} onPress={props.onCancel} />
		</View>
	);
}

/** A test types `YYYY-MM-DD` into `date-picker-input`, then presses the confirm button. */
export function createFakeDatePicker(): DatePickerService {
	return { Dialog: FakeDatePickerDialog };
}

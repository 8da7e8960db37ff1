import { type ReactElement, useEffect, useRef, useState } from "react";
import type { DatePickerDialogProps } from "@/services/Services";

export function DateDialog(props: DatePickerDialogProps): ReactElement {
	const dialogRef = useRef<HTMLDialogElement>(null);
	const [date, setDate] = useState(props.initialDate);
	useEffect(() => dialogRef.current?.showModal(), []);

	return (
		<dialog
			ref={dialogRef}
			className="controls date-dialog"
			aria-label={props.title}
			onCancel={props.onCancel}
		>
			<form
				onSubmit={(event) => {
					event.preventDefault();
					props.onConfirm(date);
				}}
			>
				<label>
					{props.title}
					<input
						type="date"
						data-testid="date-picker-input"
						required
						value={date}
						min={props.minimumDate}
						max={props.maximumDate}
						onChange={(event) => setDate(event.target.value)}
					/>
				</label>
				<div className="row">
					<button type="button" onClick={props.onCancel}>
						{props.cancelLabel}
					</button>
					<button type="submit">{props.confirmLabel}</button>
				</div>
			</form>
		</dialog>
	);
}

import { fireEvent, screen } from "@testing-library/react-native";
import { z } from "zod";
import { renderUi } from "@/test/renderUi";
import { getValidationOptions, setServerErrors, submitForm, useAppForm } from "..";

const EMAIL_ERROR = /Enter an e-mail address/;

function EmailForm({ onSubmit }) {
	const form = useAppForm({
		...getValidationOptions(z.object({ email: z.email() })),
		defaultValues: { email: "" },
		onSubmit,
	});
	return (
		<form.AppForm>
			<form.AppField name="email">
				{(field) => <field.TextField label="E-mail" onSubmitEditing={() => submitForm(form)} />}
			</form.AppField>
			<form.SubmitButton label="Send" />
		</form.AppForm>
	);
}

const enterEmail = (email) => fireEvent.changeText(screen.getByLabelText("E-mail"), email);
const pressSend = () => fireEvent.press(screen.getByRole("button", { name: "Send" }));

async function submitEmail(email, onSubmit = jest.fn()) {
	await renderUi(<EmailForm onSubmit={onSubmit} />);
	await enterEmail(email);
	await pressSend();
	return onSubmit;
}

function rejectEmail({ formApi }) {
	setServerErrors(formApi, { email: "Already invited." });
}

it("shows no error before the first submission", async () => {
	await renderUi(<EmailForm />);

	await enterEmail("amara");

	expect(screen.queryAllByText(EMAIL_ERROR)).toHaveLength(0);
});

it("shows the schema's error instead of submitting", async () => {
	const onSubmit = await submitEmail("amara");

	expect(await screen.findByText(EMAIL_ERROR)).toBeVisible();
	expect(onSubmit).not.toHaveBeenCalled();
});

it("clears the schema's error when the value becomes valid", async () => {
	await submitEmail("amara");
	await screen.findByText(EMAIL_ERROR);

	await enterEmail("amara@example.com");

	expect(screen.queryAllByText(EMAIL_ERROR)).toHaveLength(0);
});

it("clears a server error when its field is edited", async () => {
	await submitEmail("amara@example.com", rejectEmail);
	await screen.findByText("Already invited.");

	await enterEmail("mei@example.com");

	expect(screen.queryAllByText("Already invited.")).toHaveLength(0);
});

it("submits unchanged values again after a server error", async () => {
	const onSubmit = await submitEmail("amara@example.com", jest.fn(rejectEmail));
	await screen.findByText("Already invited.");

	await pressSend();

	await screen.findByText("Already invited.");
	expect(onSubmit).toHaveBeenCalledTimes(2);
});

it("ignores a submission while another is in progress", async () => {
	const onSubmit = await submitEmail(
		"amara@example.com",
		jest.fn(() => new Promise(() => {})),
	);

	await fireEvent(screen.getByLabelText("E-mail"), "submitEditing");

	await screen.findByRole("button", { name: "Send", busy: true });
	expect(onSubmit).toHaveBeenCalledTimes(1);
});

it("keeps the input after onSubmit rejects", async () => {
	await submitEmail("amara@example.com", jest.fn().mockRejectedValue(new Error("timeout")));

	await screen.findByRole("button", { name: "Send", busy: false });

	expect(screen.getByLabelText("E-mail")).toHaveDisplayValue("amara@example.com");
});

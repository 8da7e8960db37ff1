import { z } from "zod";
import { setLanguage } from ".";

afterEach(() => setLanguage("en"));

function getMessage(schema, input) {
	return schema.safeParse(input).error.issues[0].message;
}

it.each([
	["This is required.", "  ", z.string().trim().min(2)],
	["This is required.", null, z.uuid()],
	["Use at least 2 characters.", "A", z.string().min(2)],
	["Use at most 3 characters.", "Amara", z.string().max(3)],
	["Enter exactly 8 characters.", "ABC", z.string().length(8)],
	["Enter an e-mail address, like name@example.com.", "amara@", z.email()],
	["Enter 1 or more.", 0, z.number().min(1)],
	["Enter 168 or less.", 169, z.number().max(168)],
	["Enter a whole number.", 1.5, z.int()],
	["Enter a number.", "many", z.coerce.number()],
	["Check this value.", "x", z.uuid()],
])("reports %j for the input %j", (expectedMessage, input, schema) => {
	expect(getMessage(schema, input)).toBe(expectedMessage);
});

it("uses the language that is current when the input is parsed", () => {
	const schema = z.string().min(1);

	setLanguage("fr");

	expect(getMessage(schema, "")).toBe("Ce champ est obligatoire.");
});

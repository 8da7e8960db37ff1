import { activationSchema } from "./activationSchema";

it("accepts an invite code in lower case with spaces and a dash", () => {
	const { inviteCode } = activationSchema.parse({ inviteCode: " abcd – 2345 ", fullName: "Mei" });

	expect(inviteCode).toBe("ABCD2345");
});

it.each(["ä".repeat(100), "ä".normalize("NFD").repeat(100), "O'Connor-Smith", "Sukarno"])(
	"accepts the name %j",
	(fullName) => {
		expect(activationSchema.safeParse({ inviteCode: "ABCD2345", fullName }).success).toBe(true);
	},
);

it.each([" A ", "a".repeat(101)])("rejects the name %j", (fullName) => {
	expect(activationSchema.safeParse({ inviteCode: "ABCD2345", fullName }).success).toBe(false);
});

export const navigation = {
	Card: "Card",
	Scan: "Scan",
	Approvals: "Approvals",
	People: "People",
	Log: "Log",
	Settings: "Settings",
};

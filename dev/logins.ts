export const TEST_PASSWORD = "crewmark-dev-password";

export const HARBOUR_LINE_DOMAIN = "harbourline.example";
export const NORTHGATE_DOMAIN = "northgate.example";

export const TEST_LOGINS = [
	`holder@${HARBOUR_LINE_DOMAIN}`,
	`verifier@${HARBOUR_LINE_DOMAIN}`,
	`admin@${HARBOUR_LINE_DOMAIN}`,
	`verifier@${NORTHGATE_DOMAIN}`,
	`admin@${NORTHGATE_DOMAIN}`,
];

import type { ReactElement } from "react";
import { HARBOUR_LINE_DOMAIN, TEST_LOGINS, TEST_PASSWORD } from "../logins";

export function TestLogins(): ReactElement {
	return (
		<section>
			<h2>Sign in as</h2>
			{TEST_LOGINS.filter((email) => email.endsWith(HARBOUR_LINE_DOMAIN)).map((email) => (
				<code key={email}>{email}</code>
			))}
			<p>
				Password: <code>{TEST_PASSWORD}</code>
			</p>
		</section>
	);
}

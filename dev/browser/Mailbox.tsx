import { useMutation } from "@tanstack/react-query";
import { type ReactElement, useState } from "react";
import { fetchLatestMail } from "./devApi";

export function Mailbox(): ReactElement {
	const [email, setEmail] = useState("");
	const mail = useMutation({ mutationFn: fetchLatestMail });

	return (
		<section>
			<h2>Latest e-mail</h2>
			<form
				className="row"
				onSubmit={(event) => {
					event.preventDefault();
					mail.mutate(email);
				}}
			>
				<input
					type="email"
					aria-label="Recipient"
					placeholder="Recipient's address"
					required
					value={email}
					onChange={(event) => setEmail(event.target.value)}
				/>
				<button type="submit">Show</button>
			</form>
			{mail.error && <p role="alert">{mail.error.message}</p>}
			{mail.data === null && <p>No e-mail for this address.</p>}
			{mail.data && (
				<pre>
					<strong>{mail.data.subject}</strong>
					{`\n\n${mail.data.text}`}
				</pre>
			)}
		</section>
	);
}

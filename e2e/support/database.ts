import pg from "pg";

/** For state that the API refuses to create, such as an expiry in the past. */
export async function executeSql(text: string, values: unknown[] = []) {
	const client = new pg.Client(process.env.TEST_DATABASE_URL);
	await client.connect();
	try {
		return (await client.query(text, values)).rows;
	} finally {
		await client.end();
	}
}

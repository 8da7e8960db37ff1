import { startTestApi } from "../../dev/testing/startTestApi";

export default async function setUpJest() {
	globalThis.stopTestApi = await startTestApi();
}

import { renderUi } from "@/test/renderUi";
import { createFakeServices } from "../../../../dev/fakes/createFakeServices";
import { useResultFeedback } from "./useResultFeedback";

function ResultFeedback({ verdict }) {
	useResultFeedback({ scanId: "scan-1", result: { verdict } });
	return null;
}

it("plays a different haptic for each verdict", async () => {
	const services = createFakeServices();

	for (const verdict of ["valid", "notCleared", "invalid", "unverifiable"]) {
		await renderUi(<ResultFeedback verdict={verdict} />, services);
	}

	expect(new Set(services.haptics.playedEffects).size).toBe(4);
});

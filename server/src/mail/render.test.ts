import { describe, expect, it } from "vitest";
import { renderMail } from "./render.ts";

const MARKUP = '<a href="https://example.com">O\'Connor & Sons</a>';
const content = {
	subject: MARKUP,
	paragraphs: [MARKUP, MARKUP],
	code: MARKUP,
	listItems: [MARKUP],
};
const message = renderMail("zoe@example.com", { en: content, fr: content }, "en");

describe("renderMail", () => {
	it("escapes markup in every part of the HTML", () => {
		expect(message.html).not.toContain("<a ");
		expect(message.html.match(/&lt;a href=&quot;/g)).toHaveLength(4);
	});

	it("keeps the text version as it was written", () => {
		expect(message.text).toBe(`${MARKUP}\n\n${MARKUP}\n\n- ${MARKUP}\n\n${MARKUP}`);
	});
});

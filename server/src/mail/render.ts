import escapeHtml from "escape-html";
import type { Language } from "../http/fields.ts";
import type { LocalisedMailContent, MailContent, MailMessage } from "./mailer.ts";

function renderText({ paragraphs: [lead, ...rest], code, listItems = [] }: MailContent): string {
	const list = listItems.map((item) => `- ${item}`).join("\n");
	return [lead, code, list, ...rest].filter(Boolean).join("\n\n");
}

function renderHtml({ paragraphs, code, listItems }: MailContent, language: Language): string {
	const [lead, ...rest] = paragraphs.map((paragraph) => `<p>${escapeHtml(paragraph)}</p>`);
	const codeBlock =
		code && `<p style="font:600 32px monospace;letter-spacing:6px">${escapeHtml(code)}</p>`;
	const list =
		listItems && `<ul>${listItems.map((item) => `<li>${escapeHtml(item)}</li>`).join("")}</ul>`;
	return `<!doctype html>
<html lang="${language}">
<body style="margin:0;padding:24px;background:#F6F6F4;color:#0E0E10;font:16px/1.5 system-ui,sans-serif">
<div style="max-width:480px;margin:auto;padding:24px;background:#FFFFFF;border-radius:18px">
<p style="margin-top:0;color:#12408F;font-size:20px;font-weight:600">Crewmark</p>
${[lead, codeBlock, list, ...rest].filter(Boolean).join("\n")}
</div>
</body>
</html>`;
}

export function renderMail(
	to: string,
	localisedContent: LocalisedMailContent,
	language: Language,
): MailMessage {
	const content = localisedContent[language];
	return {
		to,
		subject: content.subject,
		text: renderText(content),
		html: renderHtml(content, language),
	};
}

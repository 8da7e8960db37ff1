import type { Language } from "../http/fields.ts";

export interface MailMessage {
	to: string;
	subject: string;
	text: string;
	html: string;
}

export interface Mailer {
	/** Rejects unless the mail server accepted the message. */
	send(message: MailMessage): Promise<void>;
}

/** Plain text throughout: renderMail escapes it for HTML. */
export interface MailContent {
	subject: string;
	paragraphs: string[];
	/** Shown large after the first paragraph. */
	code?: string;
	/** Shown as a list after the first paragraph. */
	listItems?: string[];
}

export type LocalisedMailContent = Record<Language, MailContent>;

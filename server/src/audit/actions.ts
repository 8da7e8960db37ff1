import { z } from "zod";

export const auditActionSchema = z
	.enum([
		"verify.scan",
		"verify.scan_offline",

		"card.issue",
		"card.update",
		"card.renew",
		"card.suspend",
		"card.reinstate",
		"card.revoke",
		"card.view_qr",
		"photo.upload",
		"accreditation.add",
		"accreditation.update",
		"accreditation.remove",

		"membership.request",
		"membership.approve",
		"membership.reject",
		"membership.change_app_role",
		"membership.sign_out",
		"membership.remove",

		"invitation.create",
		"invitation.update",
		"invitation.resend",
		"invitation.cancel",

		"deletion.request",
		"deletion.complete",

		"organisation.create",
		"organisation.update",
		"organisation.rotate_invite_code",
		"site.create",
		"site.update",
		"site.archive",
		"site.restore",
		"site.add_requirement",
		"site.remove_requirement",
		"role.create",
		"role.update",
		"role.archive",
		"role.restore",

		"import.apply",
		"export.people",
		"export.audit",
	])
	.meta({ id: "AuditAction" });
export type AuditAction = z.infer<typeof auditActionSchema>;

export const auditTargetTypeSchema = z.enum(["person", "site", "role", "invitation"]);

/** Codes and counts only: entries cannot be erased, so they hold no personal data. */
export const auditDetailsSchema = z
	.object({
		changedFields: z.array(z.string()).optional(),
		appRole: z.string().optional(),
		requirementName: z.string().optional(),
		rowCount: z.int().optional(),
		scanReason: z.string().optional().describe("Why a scan was invalid."),
		missingAccreditations: z.array(z.string()).optional(),
		flagReason: z.string().optional().describe("Why the server would have refused the scan."),
		uploadedAt: z.string().optional(),
	})
	.meta({ id: "AuditDetails" });
export type AuditDetails = z.infer<typeof auditDetailsSchema>;

/** One text for each problem `code` of the API, and under `fields` for each field error's code. */
export const errors = {
	unreachable: "Can’t reach Crewmark. Check your connection.",

	// Any route
	validation_failed: "Some details need correcting.",
	unauthenticated: "Your session has ended. Sign in again.",
	forbidden: "You don’t have access to this.",
	membership_not_approved: "You no longer have access to this organisation.",
	not_found: "This no longer exists.",
	payload_too_large: "This file is too large.",
	unsupported_media_type: "This type of file isn’t supported.",
	rate_limited: "Too many attempts. Wait a while, then try again.",
	internal_error: "Something went wrong. Try again.",
	service_unavailable: "Crewmark is unavailable right now. Try again shortly.",

	// Sign-in and memberships
	invalid_credentials: "That e-mail and password or code don’t match.",
	invite_code_invalid: "No organisation uses this code. Check it with your administrator.",
	membership_not_pending: "This request has already been decided.",
	confirmation_failed: "That password or code isn’t right.",
	sign_in_locked: "Too many attempts. Sign-in is locked for now.",
	mail_unavailable: "We couldn’t send the e-mail. Check the address, or try again in a moment.",

	// Cards and verification
	card_not_active: "This card isn’t active.",
	scan_already_recorded: "This scan is already in the log.",
	scan_site_unknown: "This site no longer exists. Choose another one.",

	// Photos
	photo_invalid: "This photo can’t be used. Choose another one.",

	// People
	request_already_decided: "Another administrator has already decided on this request.",
	person_changed: "Someone else changed this person while you were editing.",
	person_not_approved: "This person is no longer a member.",
	last_admin: "Make someone else an administrator first.",
	card_not_issued: "This person has no card yet.",
	card_already_issued: "This person already has a card.",
	card_revoked: "This card is revoked and can’t be changed.",
	card_status_unchanged: "This card already has that status.",

	// Organisation, sites and roles
	name_taken: "This name is already in use.",

	// Invitations and imports
	invitation_unavailable: "This invitation has expired or was withdrawn.",
	import_changed: "Your people changed since this preview. Check it again.",
	import_too_many_rows: "This file has more than 20,000 rows. Split it into smaller files.",
	import_workbook_too_large:
		"This workbook is too large to open. Save the roster’s sheet as “CSV UTF-8”, then choose that file.",
	import_not_utf8:
		"This file isn’t saved as UTF-8, so accents would be garbled. Save it as “CSV UTF-8” or as an Excel workbook (.xlsx).",
	import_unreadable:
		"This workbook is damaged or in another format. Save it as an Excel workbook (.xlsx) or as “CSV UTF-8”.",
	import_unclosed_quote: "A quotation mark is never closed. Remove it, or add the closing one.",
	import_no_rows: "This file lists nobody. Add one row for each person, under the headings.",
	import_missing_columns: "Some columns are missing. Add them, or start from the template.",
	import_duplicate_column: "A column appears twice. Remove or rename one of them.",
	import_date_order_required: "Say whether the day or the month comes first.",
	import_has_errors: "Some rows need correcting.",

	fields: {
		already_member: "This person is already a member.",
		already_applied: "This person is already waiting in Approvals.",
		already_invited: "This person already has an invitation. Resend it from Invitations.",
		expiry_in_past: "Choose today or a later date.",
		expiry_too_far: "Choose a date within 10 years.",
		choice_unavailable: "This is archived. Choose another.",
		photo_unavailable: "This photo is no longer available. Add it again.",
		name_taken: "This name is already in use. Check the archived ones too.",
		too_many_requirements: "This site can’t have more requirements. Remove one first.",
		time_zone_unknown: "Choose a time zone from the list.",
		too_small: "This is too short.",
		too_big: "This is too long.",
	},
};

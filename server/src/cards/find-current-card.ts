import { queryOptionalRow } from "../database/query.ts";
import type { Transaction } from "../database/transaction.ts";
import type { Card } from "./schemas.ts";

const FIND_CURRENT_CARD = `
	select c.id, m.full_name, o.name as organisation_name, c.employment_type,
		json_build_object('id', r.id, 'name', r.name) as role,
		json_build_object('id', s.id, 'name', s.name) as site,
		c.card_number, c.photo_id, c.photo_path, c.status, c.status_reason, c.version,
		c.compliance_notes, c.created_at as issued_at, c.expires_on,
		get_display_status(c.status, c.expires_on, today) as display_status,
		get_end_of_date(o.time_zone, c.expires_on) as expires_at,
		get_expiry_state(c.expires_on, today) as expiry_state,
		c.expires_on - today as days_left,
		array(
			select json_build_object(
				'id', a.id, 'name', a.name, 'issuer', a.issuer, 'number', a.number, 'notes', a.notes,
				'expiresOn', a.expires_on, 'state', get_expiry_state(a.expires_on, today),
				'daysLeft', a.expires_on - today)
			from accreditations a where a.identity_id = c.id order by a.name_key, a.id
		) as accreditations,
		array(
			select json_build_object('name', name, 'isMet', is_met)
			from list_site_requirements(c.site_id, c.id, today) order by name
		) as site_requirements
	from identity_records c
	join memberships m on m.id = c.membership_id
	join organisations o on o.id = c.org_id
	join roles r on r.id = c.role_id
	join sites s on s.id = c.site_id
	cross join get_local_date(o.time_zone, get_current_time()) as today
	where c.membership_id = $1 and c.is_current`;

/** Returns the membership's latest card in any status, or null if none is visible to the caller. */
export function findCurrentCard(
	transaction: Transaction,
	membershipId: string,
): Promise<Card | null> {
	return queryOptionalRow(transaction, {
		name: "find_current_card",
		text: FIND_CURRENT_CARD,
		values: [membershipId],
	});
}

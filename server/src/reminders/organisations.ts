import sql from "sql-template-tag";

const EARLIEST_SENDING_TIME = "08:00";

export interface RemindedOrganisation {
	id: string;
	name: string;
	today: string;
}

/** The organisations with reminders turned on, from 08:00 local time until midnight. */
export const SELECT_REMINDED_ORGANISATIONS = sql`
	select id, name, get_local_date(time_zone, get_current_time()) as today
	from organisations
	where reminders_enabled
		and (get_current_time() at time zone time_zone)::time >= ${EARLIEST_SENDING_TIME}`;

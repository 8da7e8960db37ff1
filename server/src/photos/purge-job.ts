import sql from "sql-template-tag";
import { createPurgeJob } from "../jobs/purge-job.ts";
import type { Job } from "../jobs/runner.ts";

/** Deletes replaced photos, and uploads that no save used within a day. */
export const purgeUnusedPhotosJob: Job = createPurgeJob(
	"photos",
	sql`
		created_at < get_current_time() - interval '1 day'
		and not exists (
			select from identity_records c
			where c.membership_id = photos.membership_id and c.photo_id = photos.id)
		and not exists (
			select from card_proposals p
			where p.membership_id = photos.membership_id and p.photo_id = photos.id)`,
);

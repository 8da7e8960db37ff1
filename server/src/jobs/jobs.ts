import { accountPurgeJobs } from "../auth/purge-jobs.ts";
import { completeDueDeletionsJob } from "../deletion/completion-job.ts";
import { purgeInvitationsJob } from "../invitations/purge-job.ts";
import { deliverOutboxJob } from "../mail/delivery-job.ts";
import { purgeUnusedPhotosJob } from "../photos/purge-job.ts";
import { queueWeeklyDigestsJob } from "../reminders/digest-job.ts";
import { queueExpiryRemindersJob } from "../reminders/expiry-job.ts";
import { purgeCardChangesJob } from "../verification/purge-job.ts";
import type { Job } from "./runner.ts";

/** Every instance runs every job; an advisory lock lets one of them work at a time. */
export const jobs: Job[] = [
	...accountPurgeJobs,
	purgeUnusedPhotosJob,
	purgeCardChangesJob,
	deliverOutboxJob,
	completeDueDeletionsJob,
	queueExpiryRemindersJob,
	queueWeeklyDigestsJob,
	purgeInvitationsJob,
];

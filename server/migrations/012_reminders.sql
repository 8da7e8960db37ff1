-- Up Migration

-- Reminders that have been queued. The key includes expires_on, so a renewal starts a new series.
create table queued_reminders (
  org_id uuid not null,
  membership_id uuid not null,
  subject_key text not null,
  expires_on date not null,
  notice_days int not null check (notice_days in (7, 30)),
  primary key (membership_id, subject_key, expires_on, notice_days),
  foreign key (org_id, membership_id) references memberships (org_id, id) on delete cascade
);

-- The Monday of the last week for which the digest was queued, or found to be empty.
create table digest_weeks (
  org_id uuid primary key references organisations,
  week_start date not null
);

-- No grant and no policy: only jobs reach these tables.
alter table queued_reminders enable row level security;
alter table digest_weeks enable row level security;

-- The cards and accreditations that expire from today to 30 days after it. accreditation_name is
-- null for a card. subject_key survives a card's replacement, which copies its accreditations.
create function list_upcoming_expiries(target_org_id uuid, today date)
returns table (membership_id uuid, subject_key text, accreditation_name text, expires_on date)
language sql stable
begin atomic
  select c.membership_id, 'card', null, c.expires_on
  from identity_records c
  where c.org_id = target_org_id and c.status <> 'revoked'
    and c.expires_on between today and today + 30
  union all
  select c.membership_id, 'accreditation:' || a.name_key, min(a.name), a.expires_on
  from accreditations a join identity_records c on c.id = a.identity_id
  where a.org_id = target_org_id and a.expires_on between today and today + 30
    and c.status <> 'revoked' and c.expires_on >= today
    -- A longer-lasting accreditation of the same name is its renewal.
    and not exists (select from accreditations renewal
                    where renewal.identity_id = a.identity_id and renewal.name_key = a.name_key
                      and coalesce(renewal.expires_on, 'infinity') > a.expires_on)
  group by c.membership_id, a.name_key, a.expires_on;
end;

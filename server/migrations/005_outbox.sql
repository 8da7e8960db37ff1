-- Up Migration

-- Mail that is queued with the write that causes it, and deleted once delivered.
create table outbox_messages (
  id bigint generated always as identity primary key,
  org_id uuid not null references organisations,
  recipient text not null,
  -- Set on an invitation's mail, which is deleted with that invitation.
  invitation_id uuid,
  -- The message in every language: delivery selects the recipient's.
  content jsonb not null,
  -- Used when the recipient has no profile.
  fallback_language text not null check (fallback_language in ('en', 'fr')),
  attempt_count int not null default 0,
  next_attempt_at timestamptz not null default get_current_time(),
  created_at timestamptz not null default get_current_time()
);
create index on outbox_messages (next_attempt_at, id);
create index on outbox_messages (recipient, org_id);

alter table outbox_messages enable row level security;
grant insert on outbox_messages to crewmark_request;
create policy admin_insert on outbox_messages for insert
  with check (org_id = (select get_authorised_org_id('admin')));

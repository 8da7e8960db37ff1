-- Up Migration

-- An address that an admin has invited, with the details of its future card. A row has no link
-- to a profile, so it shows nothing about whether the address has an account.
create table invitations (
  id uuid primary key default gen_random_uuid(),
  org_id uuid not null references organisations,
  email text not null check (email = lower(email)),
  full_name text not null check (length(full_name) between 2 and 100),
  sort_name text collate "C" not null generated always as (normalise_text(full_name)) stored,
  employment_type text not null check (employment_type in ('employee', 'contractor')),
  role_id uuid not null,
  site_id uuid not null,
  -- The card's expiry. The invitation's own is get_invitation_expiry(sent_at).
  expires_on date not null,
  card_number text check (card_number ~ '^[ -~]{1,20}$'),
  sent_at timestamptz not null default get_current_time(),
  is_declined boolean not null default false,
  unique (email, org_id),
  unique (org_id, card_number),
  foreign key (org_id, role_id) references roles (org_id, id),
  foreign key (org_id, site_id) references sites (org_id, id)
);
create index on invitations (org_id, sort_name, id);
create index on invitations (sent_at);

-- In hours, because the length of a day depends on the session's time zone.
create function get_invitation_expiry(sent_at timestamptz) returns timestamptz language sql stable
  return sent_at + interval '720 hours';

create function get_invitation_state(sent_at timestamptz, is_declined boolean) returns text
language sql stable
  return case when is_declined then 'declined'
              when get_invitation_expiry(sent_at) <= get_current_time() then 'expired'
              else 'waiting' end;

grant execute on function get_invitation_expiry, get_invitation_state to crewmark_request;

alter table invitations enable row level security;
grant select, insert, update, delete on invitations to crewmark_request;
create policy admin_all on invitations using (org_id = (select get_authorised_org_id('admin')));

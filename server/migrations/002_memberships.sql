-- Up Migration

create table organisations (
  id uuid primary key default gen_random_uuid(),
  name text not null,
  invite_code text not null unique check (length(invite_code) = 8),
  time_zone text not null,
  offline_hours int not null default 72 check (offline_hours between 1 and 168),
  reminders_enabled boolean not null default true,
  created_at timestamptz not null default get_current_time()
);

create table profiles (
  user_id uuid primary key default gen_random_uuid(),
  email text not null unique check (email = lower(email)),
  full_name text,
  language text not null default 'en' check (language in ('en', 'fr')),
  password_hash text,
  created_at timestamptz not null default get_current_time()
);

create table sessions (
  id uuid primary key default gen_random_uuid(),
  user_id uuid not null references profiles on delete cascade,
  -- The organisation that a refresh without organisationId selects.
  org_id uuid references organisations on delete set null,
  device_name text,
  device_public_key bytea check (length(device_public_key) = 32),
  created_at timestamptz not null default get_current_time(),
  last_used_at timestamptz not null default get_current_time(),
  expires_at timestamptz not null,
  revoked_at timestamptz
);
create index on sessions (user_id);

create table memberships (
  id uuid primary key default gen_random_uuid(),
  org_id uuid not null references organisations,
  user_id uuid not null references profiles on delete cascade,
  -- A copy of profiles.email, which never changes: admins read no profile.
  email text not null,
  full_name text not null check (length(full_name) between 2 and 100),
  app_role text not null default 'holder' check (app_role in ('holder', 'verifier', 'admin')),
  state text not null default 'pending'
    check (state in ('pending', 'approved', 'rejected', 'removed')),
  reject_reason text,
  created_at timestamptz not null default get_current_time(),
  updated_at timestamptz not null default get_current_time(),
  -- The deciding admin's membership id. No foreign key: it outlives that admin's deletion.
  decided_by uuid,
  decided_at timestamptz,
  -- True once the member has lost the right to scan: their queued scans are still accepted.
  was_verifier boolean not null default false,
  -- The invitation that became this membership: its audit entries show this member's name.
  invitation_id uuid,
  unique (user_id, org_id),
  unique (org_id, id),
  unique (org_id, email),
  check (state <> 'rejected' or reject_reason is not null)
);
create index on memberships (invitation_id) where invitation_id is not null;

-- updated_at increases strictly, so that it identifies the revision that an edit was based on.
create function set_updated_at() returns trigger language plpgsql as $$
begin
  new.updated_at := greatest(get_current_time(), old.updated_at + interval '1 millisecond');
  return new;
end $$;
create trigger set_updated_at before update on memberships
  for each row execute function set_updated_at();

-- No row if the session is revoked or expired; null membership columns if the user has no
-- membership in claimed_org_id.
create function find_caller(claimed_user_id uuid, claimed_session_id uuid, claimed_org_id uuid,
                            request_time timestamptz)
returns table (membership_id uuid, membership_state text, app_role text)
language sql stable
begin atomic
  select m.id, m.state, m.app_role
  from sessions s
  left join memberships m on m.user_id = s.user_id and m.org_id = claimed_org_id
  where s.id = claimed_session_id and s.user_id = claimed_user_id
    and s.revoked_at is null and s.expires_at > request_time;
end;

-- Returns find_caller's row and, if there is one, sets the context that the policies read.
create function begin_request(claimed_user_id uuid, claimed_session_id uuid, claimed_org_id uuid,
                              request_time timestamptz)
returns table (membership_id uuid, membership_state text, app_role text)
language plpgsql security definer set search_path = public, pg_temp as $$
begin
  return query
    select * from find_caller(claimed_user_id, claimed_session_id, claimed_org_id, request_time);
  if found then
    perform set_config('app.user_id', claimed_user_id::text, true),
            set_config('app.org_id', coalesce(claimed_org_id::text, ''), true),
            set_config('app.now', request_time::text, true);
  end if;
end $$;

create function get_user_id() returns uuid language sql stable
  return nullif(current_setting('app.user_id', true), '')::uuid;

create function get_claimed_org_id() returns uuid language sql stable
  return nullif(current_setting('app.org_id', true), '')::uuid;

-- The claimed organisation's id if the caller is an approved member with one of app_roles.
create function get_authorised_org_id(variadic app_roles text[]) returns uuid
language plpgsql stable security definer set search_path = public, pg_temp as $$
begin
  return (select org_id from memberships
          where user_id = get_user_id() and org_id = get_claimed_org_id()
            and state = 'approved' and app_role = any (app_roles));
end $$;

-- The id of the caller's approved membership in the claimed organisation.
create function get_membership_id() returns uuid
language plpgsql stable security definer set search_path = public, pg_temp as $$
begin
  return (select id from memberships
          where user_id = get_user_id() and org_id = get_claimed_org_id() and state = 'approved');
end $$;

-- Policies filter rows, not columns, so invite_code is read through this function.
create function get_invite_code() returns text
language plpgsql stable security definer set search_path = public, pg_temp as $$
begin
  return (select invite_code from organisations where id = get_authorised_org_id('admin'));
end $$;

grant execute on function begin_request, get_user_id, get_claimed_org_id, get_authorised_org_id,
  get_membership_id, get_invite_code to crewmark_request;

-- "(select f())" is evaluated once per statement instead of once per row.
alter table organisations enable row level security;
grant select (id, name, time_zone, offline_hours, reminders_enabled, created_at),
  update (name, invite_code, time_zone, offline_hours, reminders_enabled)
  on organisations to crewmark_request;
create policy member_select on organisations for select
  using (id in (select org_id from memberships where user_id = (select get_user_id())));
create policy admin_update on organisations for update
  using (id = (select get_authorised_org_id('admin')));

alter table profiles enable row level security;
grant select (user_id, email, full_name, language, created_at), update (language)
  on profiles to crewmark_request;
create policy own_row on profiles using (user_id = (select get_user_id()));

alter table sessions enable row level security;
grant select on sessions to crewmark_request;
create policy own_select on sessions for select using (user_id = (select get_user_id()));

alter table memberships enable row level security;
grant select, update (full_name, app_role, state, reject_reason, updated_at, decided_by, decided_at)
  on memberships to crewmark_request;
create policy admin_or_own_select on memberships for select
  using (org_id = (select get_authorised_org_id('admin')) or user_id = (select get_user_id()));
create policy admin_update on memberships for update
  using (org_id = (select get_authorised_org_id('admin')));

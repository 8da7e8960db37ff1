-- Up Migration

create table sites (
  id uuid primary key default gen_random_uuid(),
  org_id uuid not null references organisations,
  name text not null,
  name_key text not null generated always as (get_name_key(name)) stored,
  archived boolean not null default false,
  unique (org_id, id),
  unique (org_id, name_key)
);

create table roles (
  id uuid primary key default gen_random_uuid(),
  org_id uuid not null references organisations,
  name text not null,
  name_key text not null generated always as (get_name_key(name)) stored,
  archived boolean not null default false,
  unique (org_id, id),
  unique (org_id, name_key)
);

create table site_requirements (
  id uuid not null unique default gen_random_uuid(),
  org_id uuid not null,
  site_id uuid not null,
  name text not null,
  name_key text not null generated always as (get_name_key(name)) stored,
  primary key (site_id, name_key),
  foreign key (org_id, site_id) references sites (org_id, id)
);

-- A row is immutable: a new photo gets a new id.
create table photos (
  id uuid primary key default gen_random_uuid(),
  org_id uuid not null,
  membership_id uuid not null,
  jpeg bytea not null,
  thumbnail_jpeg bytea not null,
  created_at timestamptz not null default get_current_time(),
  unique (org_id, membership_id, id),
  foreign key (org_id, membership_id) references memberships (org_id, id) on delete cascade
);

create function get_photo_path(photo_id uuid) returns text language sql immutable
  return '/photos/' || photo_id::text;

create table identity_records (
  id uuid primary key default gen_random_uuid(),
  org_id uuid not null,
  membership_id uuid not null,
  -- False once a newer card has replaced this revoked one.
  is_current boolean not null default true,
  employment_type text not null check (employment_type in ('employee', 'contractor')),
  role_id uuid not null,
  site_id uuid not null,
  photo_id uuid not null,
  photo_path text not null generated always as (get_photo_path(photo_id)) stored,
  card_number text not null check (card_number ~ '^[ -~]{1,20}$'),
  status text not null default 'active' check (status in ('active', 'suspended', 'revoked')),
  status_reason text,
  expires_on date not null,
  compliance_notes text,
  version int not null default 1,
  created_at timestamptz not null default get_current_time(),
  updated_at timestamptz not null default get_current_time(),
  unique (org_id, id),
  unique (org_id, card_number),
  check (is_current or status = 'revoked'),
  foreign key (org_id, membership_id) references memberships (org_id, id) on delete cascade,
  foreign key (org_id, role_id) references roles (org_id, id),
  foreign key (org_id, site_id) references sites (org_id, id),
  foreign key (org_id, membership_id, photo_id) references photos (org_id, membership_id, id)
    deferrable initially deferred
);
-- With the check on is_current: at most one non-revoked card per membership.
create unique index identity_records_current_key on identity_records (membership_id)
  where is_current;
create index on identity_records (membership_id);
create index on identity_records (site_id);

create table accreditations (
  id uuid primary key default gen_random_uuid(),
  org_id uuid not null,
  identity_id uuid not null,
  name text not null,
  name_key text not null generated always as (get_name_key(name)) stored,
  issuer text,
  number text,
  expires_on date,
  notes text,
  foreign key (org_id, identity_id) references identity_records (org_id, id) on delete cascade
);
create index on accreditations (identity_id, name_key);

-- What a pending request already holds: the applicant's photo and an invitation's card details.
create table card_proposals (
  membership_id uuid primary key,
  org_id uuid not null,
  photo_id uuid,
  employment_type text check (employment_type in ('employee', 'contractor')),
  role_id uuid,
  site_id uuid,
  expires_on date,
  card_number text,
  foreign key (org_id, membership_id) references memberships (org_id, id) on delete cascade,
  foreign key (org_id, role_id) references roles (org_id, id),
  foreign key (org_id, site_id) references sites (org_id, id),
  foreign key (org_id, membership_id, photo_id) references photos (org_id, membership_id, id)
    deferrable initially deferred
);

-- A higher version invalidates every QR token issued before it. A renewal keeps the version,
-- so that a holder who is offline stays valid.
create function apply_card_rules() returns trigger language plpgsql as $$
begin
  if old.status = 'revoked' and new.status <> 'revoked' then
    raise check_violation using constraint = 'identity_records_revoked_is_final',
      message = format('status of card %s cannot change from revoked to %s', old.id, new.status);
  end if;
  if new.version <> old.version
     or new.expires_on < old.expires_on
     or (new.status, new.photo_id, new.employment_type, new.role_id, new.site_id, new.card_number)
        <> (old.status, old.photo_id, old.employment_type, old.role_id, old.site_id, old.card_number)
  then
    new.version := old.version + 1;
  end if;
  return new;
end $$;
create trigger apply_card_rules before update on identity_records
  for each row execute function apply_card_rules();
create trigger set_updated_at before update on identity_records
  for each row execute function set_updated_at();

-- Once per statement, so that an import that renames many people updates their cards as one set.
create function apply_membership_change_to_card() returns trigger
language plpgsql security definer set search_path = public, pg_temp as $$
declare
  changed_ids uuid[] := array(
    select id from (select id, full_name, state = 'removed' from new_rows
                    except select id, full_name, state = 'removed' from old_rows) as changed);
begin
  if changed_ids = '{}' then return null; end if;
  update identity_records
  set version = version + 1,
      status = case when membership_id in (select id from new_rows where state = 'removed')
                    then 'revoked' else status end
  where membership_id = any (changed_ids) and status <> 'revoked';
  return null;
end $$;
create trigger apply_membership_change_to_card after update on memberships
  referencing old table as old_rows new table as new_rows
  execute function apply_membership_change_to_card();

create function get_display_status(status text, expires_on date, today date) returns text
language sql immutable
  return case when expires_on < today then 'expired' else status end;

create function get_expiry_state(expires_on date, today date) returns text language sql immutable
  return case when expires_on < today then 'expired'
              when expires_on <= today + 30 then 'expiring'
              else 'valid' end;

-- The accreditations that site_id requires, and whether card_id holds each on the date today.
create function list_site_requirements(site_id uuid, card_id uuid, today date)
returns table (name text, is_met boolean) language sql stable
begin atomic
  select r.name,
         exists (select from accreditations a
                 where a.identity_id = card_id and a.name_key = r.name_key
                   and get_expiry_state(a.expires_on, today) <> 'expired')
  from site_requirements r
  where r.site_id = list_site_requirements.site_id;
end;

grant execute on function get_photo_path, get_display_status, get_expiry_state,
  list_site_requirements to crewmark_request;

alter table sites enable row level security;
alter table roles enable row level security;
alter table site_requirements enable row level security;
alter table photos enable row level security;
alter table identity_records enable row level security;
alter table accreditations enable row level security;
alter table card_proposals enable row level security;

grant select, insert, update on sites, roles, identity_records to crewmark_request;
grant select, insert on photos to crewmark_request;
grant select, insert, delete on site_requirements to crewmark_request;
grant select, insert, update, delete on accreditations, card_proposals to crewmark_request;

create policy admin_all on sites using (org_id = (select get_authorised_org_id('admin')));
create policy admin_all on roles using (org_id = (select get_authorised_org_id('admin')));
create policy admin_all on site_requirements
  using (org_id = (select get_authorised_org_id('admin')));
create policy admin_all on photos using (org_id = (select get_authorised_org_id('admin')));
create policy admin_all on identity_records
  using (org_id = (select get_authorised_org_id('admin')));
create policy admin_all on accreditations using (org_id = (select get_authorised_org_id('admin')));
create policy admin_all on card_proposals using (org_id = (select get_authorised_org_id('admin')));

create policy member_select on sites for select
  using (org_id = (select get_authorised_org_id('holder', 'verifier')));
create policy member_select on roles for select
  using (org_id = (select get_authorised_org_id('holder', 'verifier')));
create policy member_select on site_requirements for select
  using (org_id = (select get_authorised_org_id('holder', 'verifier')));
create policy own_select on photos for select using (membership_id = (select get_membership_id()));
create policy own_select on identity_records for select
  using (membership_id = (select get_membership_id()));
create policy own_select on accreditations for select
  using (identity_id = (select id from identity_records
                        where membership_id = (select get_membership_id()) and is_current));

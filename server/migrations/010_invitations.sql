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

create function delete_invitation_mail() returns trigger
language plpgsql security definer set search_path = public, pg_temp as $$
begin
  delete from outbox_messages
  where recipient = old.email and org_id = old.org_id and invitation_id = old.id;
  return null;
end $$;
create trigger delete_invitation_mail after delete on invitations
  for each row execute function delete_invitation_mail();

-- An invitee is not a member yet, so they reach their invitations through the functions below.

create function list_own_invitations()
returns table (id uuid, org_id uuid, organisation_name text, full_name text, employment_type text,
               role_name text, site_name text, expires_on date)
language sql stable security definer set search_path = public, pg_temp
begin atomic
  select i.id, i.org_id, o.name, i.full_name, i.employment_type, r.name, s.name, i.expires_on
  from invitations i
  join organisations o on o.id = i.org_id
  join roles r on r.id = i.role_id
  join sites s on s.id = i.site_id
  where i.email = (select email from profiles where user_id = get_user_id())
    and get_invitation_state(i.sent_at, i.is_declined) = 'waiting'
  order by i.sent_at desc, i.id;
end;

-- Returns false unless invitation_id is a waiting invitation of the caller's.
create function decline_invitation(invitation_id uuid) returns boolean
language plpgsql security definer set search_path = public, pg_temp as $$
begin
  update invitations set is_declined = true
  where id = invitation_id and id in (select id from list_own_invitations());
  return found;
end $$;

-- request_membership for a waiting invitation of the caller's. No row for any other id.
create function request_invited_membership(invitation_id uuid)
returns table (organisation_id uuid, membership_id uuid, is_new_request boolean)
language sql security definer set search_path = public, pg_temp
begin atomic
  select request.*
  from list_own_invitations() i
  join organisations o on o.id = i.org_id
  cross join request_membership(o.invite_code, i.full_name) as request
  where i.id = invitation_id;
end;

-- Moves the card details of the invitation that matches the caller's membership to its proposal.
create function consume_invitation(target_membership_id uuid) returns void
language sql security definer set search_path = public, pg_temp
begin atomic
  with consumed as (
    delete from invitations i using memberships m
    where m.id = target_membership_id and m.user_id = get_user_id()
      and m.state in ('pending', 'approved') and i.org_id = m.org_id and i.email = m.email
    returning i.*, m.state
  ), linked as (
    update memberships m set invitation_id = consumed.id from consumed
    where m.id = target_membership_id
  )
  insert into card_proposals
    (membership_id, org_id, employment_type, role_id, site_id, expires_on, card_number)
  select target_membership_id, org_id, employment_type, role_id, site_id, expires_on, card_number
  from consumed
  where state = 'pending' and get_invitation_state(sent_at, is_declined) = 'waiting'
  on conflict (membership_id) do update
  set employment_type = excluded.employment_type, role_id = excluded.role_id,
      site_id = excluded.site_id, expires_on = excluded.expires_on,
      card_number = excluded.card_number;
end;

grant execute on function list_own_invitations, decline_invitation, request_invited_membership,
  consume_invitation to crewmark_request;

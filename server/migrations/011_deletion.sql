-- Up Migration

-- A user's request has one row for each of their memberships, because each organisation erases
-- its own data. The ids have no foreign keys: a completed row outlives what they identify.
create table deletion_requests (
  id uuid primary key default gen_random_uuid(),
  org_id uuid not null references organisations,
  user_id uuid not null,
  membership_id uuid not null unique,
  state text not null default 'open' check (state in ('open', 'done')),
  created_at timestamptz not null default get_current_time(),
  -- Day 30 in the organisation's time zone, counting the day of the request as day 1.
  due_on date not null
);
create index on deletion_requests (org_id, created_at, id) where state = 'open';

alter table deletion_requests enable row level security;
grant select on deletion_requests to crewmark_request;
create policy admin_or_own_select on deletion_requests for select
  using (org_id = (select get_authorised_org_id('admin')) or user_id = (select get_user_id()));

create function delete_profile_without_memberships(target_user_id uuid) returns boolean
language plpgsql as $$
begin
  delete from profiles
  where user_id = target_user_id
    and not exists (select from memberships where user_id = target_user_id);
  return found;
end $$;

-- Completes an open request: erases what its organisation holds about the person, and the profile
-- with the last membership. completing_admin_id is null for the job.
create function erase_member(request_id uuid, completing_admin_id uuid) returns void
language plpgsql as $$
declare
  request deletion_requests;
  member_email text;
begin
  update deletion_requests set state = 'done' where id = request_id and state = 'open'
  returning * into request;
  if not found then return; end if;

  -- Without this lock, two organisations that complete at once each see the other's membership,
  -- and the profile stays.
  select email into member_email from profiles where user_id = request.user_id for update;
  -- Sessions before cards, in the order of revoke_sessions.
  perform from sessions where user_id = request.user_id for update;

  -- Cascades to cards, photos, accreditations and audit reasons. record_card_deletion adds the
  -- card to the revocation list.
  delete from memberships where id = request.membership_id;
  delete from invitations where org_id = request.org_id and email = member_email;
  delete from outbox_messages where org_id = request.org_id and recipient = member_email;
  update sessions set org_id = null where user_id = request.user_id and org_id = request.org_id;
  perform delete_profile_without_memberships(request.user_id);

  insert into audit_entries (org_id, actor_id, action, target_type, target_id)
  values (request.org_id, completing_admin_id, 'deletion.complete', 'person', request.membership_id);
end $$;

-- Opens a request for each of the caller's memberships that has none. Returns true if the caller
-- has no membership, and is therefore deleted at once.
create function request_deletion() returns boolean
language plpgsql security definer set search_path = public, pg_temp as $$
declare
  caller_email text;
begin
  select email into caller_email from profiles where user_id = get_user_id() for update;

  with new_requests as (
    insert into deletion_requests (org_id, user_id, membership_id, due_on)
    select m.org_id, m.user_id, m.id, get_local_date(o.time_zone, get_current_time()) + 29
    from memberships m join organisations o on o.id = m.org_id
    where m.user_id = get_user_id()
    on conflict (membership_id) do nothing
    returning org_id, membership_id
  )
  insert into audit_entries (org_id, actor_id, action, target_type, target_id)
  select org_id, membership_id, 'deletion.request', 'person', membership_id from new_requests;

  -- An organisation that has only invited the caller has no membership for an admin to erase.
  with erased_invitations as (
    delete from invitations
    where email = caller_email
      and org_id not in (select org_id from memberships where user_id = get_user_id())
    returning org_id, id
  )
  insert into audit_entries (org_id, action, target_type, target_id)
  select org_id, 'invitation.cancel', 'invitation', id from erased_invitations;
  delete from outbox_messages
  where recipient = caller_email
    and org_id not in (select org_id from memberships where user_id = get_user_id());

  return delete_profile_without_memberships(get_user_id());
end $$;

-- The caller's admin memberships whose organisation has no other admin who is staying.
create function list_last_admin_membership_ids() returns uuid[]
language sql stable security definer set search_path = public, pg_temp
  return array(
    select m.id from memberships m
    where m.user_id = get_user_id() and m.state = 'approved' and m.app_role = 'admin'
      and not exists (
        select from memberships other
        where other.org_id = m.org_id and other.id <> m.id
          and other.state = 'approved' and other.app_role = 'admin'
          and not exists (select from deletion_requests where membership_id = other.id)));

-- Does nothing unless the caller is an admin of the request's organisation.
create function complete_deletion_request(request_id uuid) returns void
language plpgsql security definer set search_path = public, pg_temp as $$
begin
  perform erase_member(id, get_membership_id()) from deletion_requests
  where id = request_id and org_id = (select get_authorised_org_id('admin'));
end $$;

grant execute on function request_deletion, list_last_admin_membership_ids,
  complete_deletion_request to crewmark_request;

-- Up Migration

-- A refresh token is "<family>.<secret>", and a session's tokens share the family. A token of a
-- known family that has neither hash is therefore a replaced or superseded one.
create table refresh_tokens (
  session_id uuid primary key references sessions on delete cascade,
  family_hash bytea not null unique,
  current_hash bytea not null,
  previous_hash bytea
);

-- email_hash and key_hash are keyed hashes, so these tables hold no e-mail or IP address.
create table sign_in_codes (
  email_hash bytea primary key,
  code_hash bytea not null,
  expires_at timestamptz not null
);

create table sign_in_attempts (
  email_hash bytea primary key,
  attempt_times timestamptz[] not null,
  expires_at timestamptz not null
);

create table rate_limits (
  key_hash bytea primary key,
  request_count int not null,
  expires_at timestamptz not null
);

-- No grant and no policy: only the owner reaches these tables.
alter table refresh_tokens enable row level security;
alter table sign_in_codes enable row level security;
alter table sign_in_attempts enable row level security;
alter table rate_limits enable row level security;

-- The higher card versions invalidate the QR tokens that the revoked sessions obtained.
create function revoke_sessions(target_user_id uuid, session_ids uuid[]) returns void
language sql
begin atomic
  update sessions set revoked_at = get_current_time()
  where user_id = target_user_id and id = any (session_ids) and revoked_at is null;
  update identity_records set version = version + 1
  where status <> 'revoked'
    and membership_id in (select id from memberships where user_id = target_user_id);
end;

-- Signs a member out everywhere. Does nothing unless the caller is an admin and
-- target_membership_id is an approved membership of their organisation.
create function revoke_member_sessions(target_membership_id uuid) returns void
language plpgsql security definer set search_path = public, pg_temp as $$
begin
  perform revoke_sessions(m.user_id, array(select id from sessions where user_id = m.user_id))
  from memberships m
  where m.id = target_membership_id and m.org_id = get_authorised_org_id('admin')
    and m.state = 'approved';
end $$;

create function revoke_own_session(session_id uuid) returns void
language plpgsql security definer set search_path = public, pg_temp as $$
begin
  perform revoke_sessions(user_id, array[id]) from sessions
  where id = session_id and user_id = get_user_id() and revoked_at is null;
end $$;

create function has_password() returns boolean
language sql stable security definer set search_path = public, pg_temp
  return exists (select from profiles where user_id = get_user_id() and password_hash is not null);

-- Sets the caller's password and revokes their sessions other than current_session_id.
create function set_password(new_password_hash text, current_session_id uuid) returns void
language plpgsql security definer set search_path = public, pg_temp as $$
begin
  update profiles set password_hash = new_password_hash where user_id = get_user_id();
  perform revoke_sessions(user_id, array_agg(id)) from sessions
  where user_id = get_user_id() and id <> current_session_id and revoked_at is null
  group by user_id;
end $$;

-- Makes the caller's membership in the organisation with entered_invite_code pending, unless it
-- is pending or approved already. No row if no organisation has that code.
create function request_membership(entered_invite_code text, applicant_name text)
returns table (organisation_id uuid, membership_id uuid, is_new_request boolean)
language plpgsql security definer set search_path = public, pg_temp as $$
begin
  select id into organisation_id from organisations where invite_code = entered_invite_code;
  if not found then return; end if;

  insert into memberships as m (org_id, user_id, email, full_name)
  select organisation_id, user_id, email, applicant_name from profiles where user_id = get_user_id()
  on conflict (user_id, org_id) do update
    set state = 'pending', app_role = 'holder', reject_reason = null, decided_by = null,
        decided_at = null, created_at = get_current_time(),
        -- The audit log shows this name on past entries, so only an admin renames a former member.
        full_name = case
          when m.was_verifier or exists (select from identity_records c where c.membership_id = m.id)
          then coalesce((select full_name from invitations where org_id = m.org_id and email = m.email),
                        m.full_name)
          else excluded.full_name end
    where m.state in ('rejected', 'removed')
  returning id into membership_id;
  is_new_request := found;

  if is_new_request then
    delete from card_proposals p where p.membership_id = request_membership.membership_id;
    update profiles set full_name = applicant_name
    where user_id = get_user_id() and full_name is null;
  else
    select id into membership_id from memberships
    where user_id = get_user_id() and org_id = organisation_id;
  end if;
  return next;
end $$;

-- Stores a photo as the proposal of the caller's pending membership and returns its id. Returns
-- null for any other membership.
create function propose_photo(target_membership_id uuid, new_jpeg bytea, new_thumbnail_jpeg bytea)
returns uuid
language plpgsql security definer set search_path = public, pg_temp as $$
declare
  target_org_id uuid;
  new_photo_id uuid;
begin
  -- The row lock orders this against an approval.
  select org_id into target_org_id from memberships
  where id = target_membership_id and user_id = get_user_id() and state = 'pending'
  for no key update;
  if not found then return null; end if;

  insert into photos (org_id, membership_id, jpeg, thumbnail_jpeg)
  values (target_org_id, target_membership_id, new_jpeg, new_thumbnail_jpeg)
  returning id into new_photo_id;
  insert into card_proposals (membership_id, org_id, photo_id)
  values (target_membership_id, target_org_id, new_photo_id)
  on conflict (membership_id) do update set photo_id = excluded.photo_id;
  return new_photo_id;
end $$;

-- The photo that the caller proposed for their pending membership, or null.
create function find_proposed_photo_id(target_membership_id uuid) returns uuid
language sql stable security definer set search_path = public, pg_temp
  return (select p.photo_id from card_proposals p join memberships m on m.id = p.membership_id
          where m.id = target_membership_id and m.user_id = get_user_id() and m.state = 'pending');

create function find_proposed_photo_jpeg(target_membership_id uuid) returns bytea
language sql stable security definer set search_path = public, pg_temp
  return (select jpeg from photos where id = find_proposed_photo_id(target_membership_id));

grant execute on function revoke_member_sessions, revoke_own_session, has_password, set_password,
  request_membership, propose_photo, find_proposed_photo_id, find_proposed_photo_jpeg
  to crewmark_request;

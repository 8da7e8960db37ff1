-- Up Migration

-- find_caller's row with the fields of a QR token, which are null if the caller has no card.
-- STABLE reads the session and the card in one snapshot, so a session that is being revoked
-- never obtains the version that its revocation sets.
create function find_qr_token_fields(claimed_user_id uuid, claimed_session_id uuid,
                                     claimed_org_id uuid, request_time timestamptz)
returns table (membership_id uuid, membership_state text, app_role text, card_id uuid,
               version int, full_name text, card_number text, display_status text,
               card_expires_at timestamptz, offline_hours int, device_public_key bytea)
language plpgsql stable security definer set search_path = public, pg_temp as $$
begin
  return query
    select caller.membership_id, caller.membership_state, caller.app_role, c.id, c.version,
           m.full_name, c.card_number,
           get_display_status(c.status, c.expires_on, get_local_date(o.time_zone, request_time)),
           get_end_of_date(o.time_zone, c.expires_on), o.offline_hours, s.device_public_key
    from find_caller(claimed_user_id, claimed_session_id, claimed_org_id, request_time) caller
    join sessions s on s.id = claimed_session_id
    left join memberships m on m.id = caller.membership_id and m.state = 'approved'
    left join organisations o on o.id = m.org_id
    left join identity_records c on c.membership_id = m.id and c.is_current;
end $$;

-- One row for each element of the arrays whose session is active; position counts from 1.
create function list_subscription_states(claimed_user_ids uuid[], claimed_session_ids uuid[],
                                         claimed_org_ids uuid[], request_time timestamptz)
returns table ("position" int, membership_id uuid, membership_state text, app_role text,
               card_id uuid, version int, status text, site_id uuid, role_id uuid)
language plpgsql stable security definer set search_path = public, pg_temp as $$
begin
  return query
    select claims.ordinality::int, caller.membership_id, caller.membership_state, caller.app_role,
           c.id, c.version, c.status, c.site_id, c.role_id
    from unnest(claimed_user_ids, claimed_session_ids, claimed_org_ids)
      with ordinality as claims (user_id, session_id, org_id, ordinality)
    cross join find_caller(claims.user_id, claims.session_id, claims.org_id, request_time) caller
    left join identity_records c
      on c.membership_id = caller.membership_id and c.is_current
        and caller.membership_state = 'approved';
end $$;

grant execute on function find_qr_token_fields, list_subscription_states to crewmark_request;

-- Publishes a topic: the id in the column that the trigger's argument names. PostgreSQL delivers
-- it after commit, and once per transaction however many rows name it.
create function publish_topic() returns trigger language plpgsql as $$
begin
  perform pg_notify('crewmark_topics', to_jsonb(coalesce(new, old)) ->> tg_argv[0]);
  return null;
end $$;

create trigger publish_topic after insert or update on identity_records
  for each row execute function publish_topic('membership_id');
create trigger publish_topic after insert or update or delete on accreditations
  for each row execute function publish_topic('identity_id');
create trigger publish_topic after update of full_name, app_role, state or delete on memberships
  for each row execute function publish_topic('id');
create trigger publish_topic after update of revoked_at or delete on sessions
  for each row execute function publish_topic('id');
create trigger publish_topic after insert or delete on site_requirements
  for each row execute function publish_topic('site_id');
create trigger publish_topic after update on sites
  for each row when (new.name <> old.name) execute function publish_topic('id');
create trigger publish_topic after update on roles
  for each row when (new.name <> old.name) execute function publish_topic('id');
create trigger publish_topic after update on organisations for each row
  when ((new.name, new.time_zone, new.offline_hours) <> (old.name, old.time_zone, old.offline_hours))
  execute function publish_topic('id');

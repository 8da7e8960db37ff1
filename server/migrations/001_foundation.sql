-- Up Migration

create extension if not exists unaccent;
create extension if not exists pg_trgm;

-- The request pool switches to this role, to which the row-level security policies apply.
do $$ begin
  if not exists (select from pg_roles where rolname = 'crewmark_request') then
    create role crewmark_request nologin;
  end if;
  if not exists (select from pg_auth_members
                 where roleid = 'crewmark_request'::regrole and member = (
                   select oid from pg_roles where rolname = current_user)
                   -- From PostgreSQL 16, creating a role grants a membership without SET.
                   and not admin_option) then
    grant crewmark_request to current_user;
  end if;
end $$;

revoke create on schema public from public;
-- A function is callable by crewmark_request only after an explicit grant.
alter default privileges revoke execute on functions from public;

-- The server's clock for this transaction, or the database's outside a server transaction.
-- A transaction-local setting reads as '' (not null) after its transaction ends.
create function get_current_time() returns timestamptz language sql stable
  return coalesce(nullif(current_setting('app.now', true), '')::timestamptz,
                  date_trunc('milliseconds', now()));

create function get_local_date(time_zone text, instant timestamptz) returns date language sql stable
  return (instant at time zone time_zone)::date;

-- The first instant after calendar_date in time_zone. Where midnight occurs twice, as in
-- America/Havana, AT TIME ZONE selects the later one, so the end of 23:59:59 is taken instead.
create function get_end_of_date(time_zone text, calendar_date date) returns timestamptz
language sql stable
  return least((calendar_date + 1)::timestamp at time zone time_zone,
               (calendar_date + time '23:59:59') at time zone time_zone + interval '1 second');

-- Lower case without accents, for search and sorting.
create function normalise_text(value text) returns text language sql immutable parallel safe
  return lower(public.unaccent('public.unaccent', value));

-- Names of sites, roles and accreditations are equal when their keys are equal.
create function get_name_key(name text) returns text language sql immutable parallel safe
  return regexp_replace(public.normalise_text(name), '[\s-]+', '', 'g');

grant execute on function get_current_time, get_local_date, get_end_of_date, normalise_text,
  get_name_key to crewmark_request;

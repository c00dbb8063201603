alter table public.users
  add push_enabled boolean not null default true,
  -- One for each of the `SWITCHES` in src/domain/push.ts.
  add notify_chat boolean not null default true,
  add notify_rsvp boolean not null default true,
  add notify_dress boolean not null default true,
  add notify_task boolean not null default true,
  add notify_order boolean not null default true,
  add show_message_text boolean not null default true,
  add quiet_hours boolean not null default false,
  add quiet_from text not null default '22:00' check (quiet_from ~ '^([01]\d|2[0-3]):[0-5]\d$'),
  add quiet_until text not null default '07:00' check (quiet_until ~ '^([01]\d|2[0-3]):[0-5]\d$'),
  add settings_edited_ms bigint not null default 0,
  -- From each token to its device: { platform, timeZone, project, secretHash, registeredAt }.
  add push_tokens jsonb not null default '{}';
create index on public.users using gin (push_tokens);

grant update (push_enabled, notify_chat, notify_rsvp, notify_dress, notify_task, notify_order,
  show_message_text, quiet_hours, quiet_from, quiet_until, settings_edited_ms) on public.users to authenticated;
insert into private.change_kinds (name, table_name, stamp_column, columns) values (
  'notificationSettings', 'users', 'settings_edited_ms',
  '{push_enabled, notify_chat, notify_rsvp, notify_dress, notify_task, notify_order,
    show_message_text, quiet_hours, quiet_from, quiet_until}');
update private.plan_tables set unsent_columns = unsent_columns || '{push_tokens}' where name = 'users';

create function private.is_quiet_time(starts time, ends time, zone text, moment timestamptz default now())
returns boolean
language sql stable set search_path = '' as $$
  select case when starts <= ends then clock >= starts and clock < ends else clock >= starts or clock < ends end
  from cast(moment at time zone zone as time) clock
$$;

create function private.hash_device_secret(secret text) returns text
language sql stable set search_path = '' as $$
  select encode(sha256(convert_to(secret, 'utf8')), 'hex')
$$;

create function public.register_push_token(token text, secret text, platform text, time_zone text, project text)
returns void
language plpgsql security definer set search_path = '' as $$
declare
  most_devices constant integer := 10;
  secret_hash constant text := private.hash_device_secret(secret);
begin
  if (token ~ '^Expo(nent)?PushToken\[[!-~]{1,200}\]$' and length(secret) between 32 and 200
    and platform in ('ios', 'android') and length(time_zone) <= 100 and length(project) between 1 and 100
  ) is not true then
    raise exception 'invalid_input';
  end if;
  begin
    perform now() at time zone time_zone;
  exception when invalid_parameter_value then
    -- A phone may know a zone that this database has yet to learn, and must still be told.
    time_zone := 'America/Jamaica';
  end;

  -- Two accounts that register one token at once take turns, so only the later keeps it.
  perform pg_advisory_xact_lock(hashtextextended(token, 0));
  perform private.lock_plan(id) from public.users where id = auth.uid() or push_tokens ? token order by id;
  update public.users set push_tokens = push_tokens - token where push_tokens ? token and id <> auth.uid();

  -- This device's earlier token goes, and past the limit so does the device longest unheard from.
  update public.users set push_tokens = (
    select coalesce(jsonb_object_agg(key, value), '{}') from (
      select key, value from jsonb_each(push_tokens - token) where value ->> 'secretHash' <> secret_hash
      order by (value ->> 'registeredAt')::timestamptz desc limit most_devices - 1) others
  ) || jsonb_build_object(token, jsonb_build_object(
    'platform', platform, 'timeZone', time_zone, 'project', project,
    'secretHash', secret_hash, 'registeredAt', clock_timestamp()))
  where id = auth.uid();
  if not found then raise exception 'account_deleted'; end if;
end $$;
grant execute on function public.register_push_token to authenticated;

-- Needs no sign-in, so a sign-out made offline can finish later. It never says if the token was known.
create function public.revoke_push_token(token text, secret text) returns void
language plpgsql security definer set search_path = '' as $$
declare
  device constant jsonb :=
    jsonb_build_object(token, jsonb_build_object('secretHash', private.hash_device_secret(secret)));
begin
  perform private.lock_plan(id) from public.users where push_tokens @> device;
  update public.users set push_tokens = push_tokens - token where push_tokens @> device;
end $$;
grant execute on function public.revoke_push_token to anon, authenticated;

-- A new kind is a value here, its rules in src/domain/push.ts, and a call to private.notify.
create type public.notification_kind as enum (
  'chat', 'rsvp', 'dress', 'order', 'listing', 'sale', 'moderation', 'test');

-- The inbox: one row for each event and person told.
create table public.notifications (
  id uuid primary key default gen_random_uuid(),
  user_id uuid not null references public.users on delete cascade,
  -- The user's inbox revision when it arrived. Unlike a time, it rises in commit order.
  position bigint not null,
  kind public.notification_kind not null,
  target_id uuid,
  title text not null,
  body text not null,
  -- What a push says instead while "Show message text" is off.
  discreet_title text,
  discreet_body text,
  -- For the inbox only: no push and no banner.
  muted boolean not null default false,
  -- What the inbox draws instead of the kind's icon: a dress, or a guest's no.
  dress_photo text,
  declined boolean not null default false,
  created_at timestamptz not null default now(),
  read_at timestamptz,
  unique (user_id, position)
);
create index on public.notifications (user_id, kind) where read_at is null;
create index on public.notifications (target_id);
create index on public.notifications (read_at) where read_at is not null;
alter table public.notifications enable row level security;
grant select on public.notifications to authenticated;
create policy "Owners read" on public.notifications for select to authenticated
  using (user_id = (select auth.uid()));

-- `sent`: Expo took it. `delivered`: Apple or Google did. `skipped`: it was no longer wanted.
create type public.delivery_state as enum ('queued', 'sending', 'sent', 'delivered', 'skipped', 'dropped');

-- One row for each notification and device.
create table private.push_deliveries (
  id bigint primary key generated always as identity,
  -- No foreign key: the outcome stays on record when the notification is withdrawn.
  notification_id uuid not null,
  user_id uuid not null references public.users on delete cascade,
  kind public.notification_kind not null,
  target_id uuid,
  token text not null,
  platform text not null,
  state public.delivery_state not null default 'queued',
  reason text,
  attempts integer not null default 0,
  -- When a run should next act: send it, take over its lapsed lease, or ask for its receipt.
  due_at timestamptz not null default now(),
  claimed_at timestamptz,
  -- When the last attempt ended. While one is under way, when its lease does.
  attempt_ends_at timestamptz,
  ticket_id text,
  created_at timestamptz not null default now(),
  unique (notification_id, token)
);
create index on private.push_deliveries (id) where state in ('queued', 'sending');
create index on private.push_deliveries (token, kind, due_at) where state in ('queued', 'sending');
create index on private.push_deliveries (due_at) where state = 'sent';
create index on private.push_deliveries (attempt_ends_at);
create index on private.push_deliveries (user_id, kind, created_at);
create index on private.push_deliveries (created_at);

-- Tells each recipient, in the inbox and on their devices; those in `muted` get no push.
-- Inboxes are locked in order of id, before their rows and after any other lock, so writers cannot deadlock.
create function private.notify(
  recipients uuid[], kind public.notification_kind, target uuid, title text, body text,
  discreet_title text default null, discreet_body text default null, muted uuid[] default '{}',
  dress_photo text default null, declined boolean default false)
returns setof uuid
language plpgsql security definer set search_path = '' as $$
declare
  recipient record;
  event uuid;
begin
  -- Phones download and keep the inbox, so it holds only the start of a long message.
  if length(body) > 400 then body := regexp_replace(left(body, 400), '\s\S{0,40}$', '') || '…'; end if;

  for recipient in
    select id, push_tokens, (id = any (muted)) is true as is_muted
    from public.users where id = any (recipients) order by id
  loop
    insert into public.notifications
      (user_id, position, kind, target_id, title, body, discreet_title, discreet_body, muted, dress_photo, declined)
    values (recipient.id, private.advance_revision(recipient.id, 'inbox'), kind, target, title, body,
      discreet_title, discreet_body, recipient.is_muted, dress_photo, declined)
    returning id into event;

    insert into private.push_deliveries (notification_id, user_id, kind, target_id, token, platform)
    select event, recipient.id, kind, target, key, value ->> 'platform' from jsonb_each(recipient.push_tokens)
    where not recipient.is_muted;
    return next event;
  end loop;
end $$;

-- Takes all that was said about something out of every inbox.
create function private.withdraw_notifications(target uuid) returns void
language plpgsql security definer set search_path = '' as $$
begin
  perform private.advance_revision(user_id, 'inbox') from public.notifications
  where target_id = target group by user_id order by user_id;
  delete from public.notifications where target_id = target;
end $$;

-- Once a job is done, it stops calling to the rest of the staff.
-- Its owner is told next, so their inbox is locked here too, in its turn.
create function private.clear_staff_notice(
  job public.notification_kind, target uuid, owner uuid, spared uuid[] default '{}')
returns void
language plpgsql set search_path = '' as $$
declare
  told constant uuid[] := array(
    select user_id from public.notifications
    where target_id = target and kind = job and read_at is null and user_id <> all (spared));
begin
  perform private.advance_revision(person, 'inbox') from unnest(owner || told) person group by person order by person;
  update public.notifications set read_at = now()
  where target_id = target and kind = job and read_at is null and user_id = any (told);
end $$;

-- Each argument narrows what is marked: to one event, one target, or positions up to one.
-- An event stands for the earlier ones about its target, as its push replaced theirs.
create function public.mark_notifications_read(event uuid default null, target uuid default null, up_to bigint default null)
returns void
language plpgsql security definer set search_path = '' as $$
begin
  perform from public.revisions where owner_id = auth.uid() and topic = 'inbox' for update;
  update public.notifications set read_at = now()
  where user_id = auth.uid() and read_at is null
    and (event is null or id = event or exists (
      select from public.notifications opened
      where opened.id = event and opened.user_id = auth.uid()
        and opened.target_id = notifications.target_id and opened.position > notifications.position))
    and (target is null or target_id = target)
    and (up_to is null or position <= up_to);
  if found then perform private.advance_revision(auth.uid(), 'inbox'); end if;
end $$;
grant execute on function public.mark_notifications_read to authenticated;

create function private.notify_rsvp() returns trigger
language plpgsql security definer set search_path = '' as $$
declare
  answer constant text :=
    case when new.attending then 'attending, party of ' || new.party_count else 'can''t make it' end;
  changed constant boolean := old.attending is not null;
begin
  perform private.notify(array[owner_id], 'rsvp', new.id,
    new.name || case when changed then ' changed their reply' when new.attending then ' is ' || answer else ' ' || answer end,
    concat_ws(' · ', case when changed then 'Now ' || answer end, case when new.attending then new.dietary end,
      (select sum(party_count) from public.guests where wedding_id = new.wedding_id) || ' attending so far'),
    declined => not new.attending)
  from public.weddings where id = new.wedding_id;
  return null;
end $$;

-- A guest answers with nobody signed in. A couple who record an answer need no telling.
create trigger notify_rsvp after update of answer_edited_ms on public.guests for each row
  when (auth.uid() is null and new.attending is not null
    and (new.attending, new.party_count, new.dietary) is distinct from (old.attending, old.party_count, old.dietary))
  execute function private.notify_rsvp();

-- "Send a test", to the caller's own device. Gives the event's id.
create function public.queue_test_push(token text) returns uuid
language plpgsql security definer set search_path = '' as $$
declare
  event uuid;
begin
  perform private.lock_plan(auth.uid());
  if not exists (select from public.users where id = auth.uid() and push_tokens ? token) then
    raise exception 'push_token_unknown';
  end if;
  if (select count(*) from private.push_deliveries
      where user_id = auth.uid() and kind = 'test' and created_at > now() - interval '1 minute') >= 5 then
    raise exception 'too_many_test_pushes';
  end if;

  select private.notify(array[auth.uid()], 'test', null, 'Everything irie', 'This is your test notification.')
  into event;
  delete from private.push_deliveries other where notification_id = event and other.token <> queue_test_push.token;
  return event;
end $$;

create function public.test_push_outcome(event uuid) returns table (state public.delivery_state, reason text)
language sql stable security definer set search_path = '' as $$
  select state, reason from private.push_deliveries
  where notification_id = event and user_id = auth.uid() and kind = 'test'
$$;
grant execute on function public.queue_test_push, public.test_push_outcome to authenticated;

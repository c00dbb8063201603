create function private.reason_to_skip(
  delivery private.push_deliveries, recipient public.users, notification public.notifications, switches jsonb)
returns text
language plpgsql stable set search_path = '' as $$
begin
  return case
    when not recipient.push_tokens ? delivery.token then 'signed_out'
    when not recipient.push_enabled then 'switched_off'
    when to_jsonb(recipient) -> ('notify_' || (switches ->> delivery.kind::text)) = 'false' then 'kind_switched_off'
    when notification.id is null then 'withdrawn'
    when notification.read_at is not null then 'already_read'
    when delivery.kind in ('chat', 'dress') and private.has_silenced(recipient.id, delivery.target_id) then 'silenced'
  end;
end $$;

-- All that push-send needs to word each push, by the recipient's settings at this moment.
create function private.describe_pushes(ids bigint[], grouped public.notification_kind[]) returns jsonb
language plpgsql stable set search_path = '' as $$
begin
  return (
    with recipient as materialized (
      select *, (select count(*) from public.notifications where user_id = users.id and read_at is null) as unread
      from public.users where id in (select user_id from private.push_deliveries where id = any (ids)))
    select jsonb_agg(jsonb_build_object(
      'id', delivery.id, 'attempt', delivery.attempts, 'token', delivery.token, 'platform', delivery.platform,
      'project', device ->> 'project', 'eventId', event.id, 'userId', event.user_id,
      'kind', event.kind, 'targetId', event.target_id, 'unread', recipient.unread,
      'title', coalesce(case when not recipient.show_message_text then event.discreet_title end, event.title),
      'body', coalesce(case when not recipient.show_message_text then event.discreet_body end, event.body),
      'inQuietHours', recipient.quiet_hours
        and private.is_quiet_time(recipient.quiet_from::time, recipient.quiet_until::time, device ->> 'timeZone'),
      'groupSize', case when event.kind <> all (grouped) then 1 else (
        select count(distinct target_id) from public.notifications
        where user_id = event.user_id and kind = event.kind and read_at is null and position <= event.position) end,
      'inBurst', event.kind = any (grouped) and exists (
        select from private.push_deliveries earlier
        join public.notifications told on told.id = earlier.notification_id
        where earlier.user_id = delivery.user_id and earlier.kind = delivery.kind and earlier.token = delivery.token
          and earlier.created_at > delivery.created_at - interval '10 minutes'
          and earlier.state in ('sent', 'delivered') and told.read_at is null)
    ) order by delivery.id)
    from private.push_deliveries delivery
    join public.notifications event on event.id = delivery.notification_id
    join recipient on recipient.id = delivery.user_id
    join jsonb_extract_path(recipient.push_tokens, delivery.token) device on device is not null
    where delivery.id = any (ids));
end $$;

-- Leases one request's worth of due deliveries. `more` says that the limit may have left some behind.
-- `grouped` names the kinds whose events share one tray entry, and `switches` each kind's switch.
create function public.claim_pushes(grouped public.notification_kind[] default '{}', switches jsonb default '{}')
returns jsonb
language plpgsql security definer set search_path = '' as $$
declare
  per_request constant integer := 100;
  per_second constant integer := 600;
  lease constant interval := '30 seconds';
  moment timestamptz;
  room integer;
  taken integer;
  claimed bigint[];
begin
  -- Runs share Expo's rate limit, so they count one at a time. A push reaches Expo at some point
  -- during its attempt, so it holds its place until a second after that has ended.
  perform pg_advisory_xact_lock(hashtextextended('claim_pushes', 0));
  moment := clock_timestamp();
  select greatest(least(per_request, per_second - count(*)), 0) into room
  from private.push_deliveries where attempt_ends_at > moment - interval '1 second';

  with due as (
    select delivery.id, delivery as whole from private.push_deliveries delivery
    where state in ('queued', 'sending') and due_at <= moment
      -- Overtaking a push that is under way would let the older one replace it in the tray.
      and not exists (
        select from private.push_deliveries earlier
        where earlier.token = delivery.token and earlier.kind = delivery.kind and earlier.id < delivery.id
          and (delivery.kind = any (grouped) or earlier.target_id = delivery.target_id)
          and earlier.state in ('queued', 'sending') and earlier.due_at > moment)
    order by id limit room for update skip locked
  ), judged as (
    select due.id, private.reason_to_skip(whole, recipient, event, switches) as unwanted, case
      when (whole).attempts >= 2 then 'interrupted'
      when (whole).created_at < moment - interval '1 day' then 'expired' end as fault
    from due
    join public.users recipient on recipient.id = (whole).user_id
    left join public.notifications event on event.id = (whole).notification_id
  ), closed as (
    update private.push_deliveries delivery set reason = coalesce(fault, unwanted),
      state = case when fault is null then 'skipped' else 'dropped' end::public.delivery_state
    from judged where delivery.id = judged.id and coalesce(fault, unwanted) is not null
  ), leased as (
    update private.push_deliveries delivery set state = 'sending', attempts = attempts + 1,
      claimed_at = moment, due_at = moment + lease, attempt_ends_at = moment + lease
    from judged where delivery.id = judged.id and coalesce(fault, unwanted) is null
    returning delivery.id
  )
  select (select count(*) from due), array(select id from leased) into taken, claimed;

  return jsonb_build_object('more', taken = room,
    'deliveries', coalesce(case when claimed <> '{}' then private.describe_pushes(claimed, grouped) end, '[]'));
end $$;

-- What a ticket or a receipt said of one attempt.
create type private.push_outcome as (id bigint, attempt integer, ticket text, fault text, passing boolean);

create function private.remove_dead_tokens(outcomes private.push_outcome[]) returns void
language plpgsql set search_path = '' as $$
declare
  dead private.push_deliveries;
begin
  for dead in
    select delivery.* from unnest(outcomes) outcome
    join private.push_deliveries delivery on delivery.id = outcome.id and delivery.attempts = outcome.attempt
    where outcome.fault = 'DeviceNotRegistered' order by delivery.user_id
  loop
    perform private.lock_plan(dead.user_id);
    update public.users set push_tokens = push_tokens - dead.token
    where id = dead.user_id and (push_tokens -> dead.token ->> 'registeredAt')::timestamptz < dead.claimed_at;
  end loop;
end $$;

-- Moves deliveries on from `stage`: from `sending` by their tickets, from `sent` by their receipts.
-- A run that has lost its lease names an old attempt, and so changes nothing.
create function public.record_pushes(stage public.delivery_state, results jsonb) returns void
language plpgsql security definer set search_path = '' as $$
declare
  outcomes constant private.push_outcome[] :=
    array(select outcome from jsonb_populate_recordset(null::private.push_outcome, results) outcome);
begin
  perform private.remove_dead_tokens(outcomes);
  update private.push_deliveries delivery set
    state = case
      when outcome.fault is null then case stage when 'sending' then 'sent' else 'delivered' end
      when outcome.passing and attempts < 2 then 'queued'
      else 'dropped' end::public.delivery_state,
    reason = outcome.fault,
    ticket_id = coalesce(outcome.ticket, ticket_id),
    due_at = now() + case when outcome.fault is null then interval '15 minutes' else interval '1 second' end,
    attempt_ends_at = least(attempt_ends_at, now())
  from unnest(outcomes) outcome
  where delivery.id = outcome.id and delivery.attempts = outcome.attempt and delivery.state = stage;
end $$;

-- One request's worth of receipts. One that is not ready is asked for again, until Expo has discarded it.
create function public.claim_push_receipts() returns table (id bigint, attempt integer, ticket text)
language sql security definer set search_path = '' as $$
  with due as (
    select id from private.push_deliveries where state = 'sent' and due_at <= now()
    order by due_at limit 1000 for update skip locked)
  update private.push_deliveries delivery
  set due_at = case when claimed_at > now() - interval '1 day' then now() + interval '15 minutes' else 'infinity' end
  from due where delivery.id = due.id
  returning delivery.id, attempts, ticket_id
$$;

create function public.prune_notifications() returns void
language sql security definer set search_path = '' as $$
  delete from private.push_deliveries where created_at < now() - interval '30 days';
  delete from public.notifications where read_at < now() - interval '180 days';
$$;

grant execute on function public.claim_pushes, public.record_pushes, public.claim_push_receipts,
  public.prune_notifications to service_role;

-- Staff see who was told and how it went: never a token, and never what was said.
create function public.list_push_deliveries(states public.delivery_state[], page_size integer, before bigint default null)
returns table (
  id bigint, recipient text, kind public.notification_kind, platform text,
  state public.delivery_state, reason text, attempts integer, created_at timestamptz)
language plpgsql stable security definer set search_path = '' as $$
begin
  if not private.is_staff() then raise exception 'not_allowed'; end if;
  return query
    select delivery.id, users.display_name, delivery.kind, delivery.platform,
      delivery.state, delivery.reason, delivery.attempts, delivery.created_at
    from private.push_deliveries delivery join public.users on users.id = delivery.user_id
    where delivery.state = any (states) and (before is null or delivery.id < before)
    order by delivery.id desc limit least(page_size, 100);
end $$;

-- The last seven days, by outcome.
create function public.count_push_deliveries()
returns table (state public.delivery_state, reason text, total bigint)
language plpgsql stable security definer set search_path = '' as $$
begin
  if not private.is_staff() then raise exception 'not_allowed'; end if;
  return query
    select delivery.state, delivery.reason, count(*) from private.push_deliveries delivery
    where delivery.created_at > now() - interval '7 days' group by 1, 2;
end $$;
grant execute on function public.list_push_deliveries, public.count_push_deliveries to authenticated;

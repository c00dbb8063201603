-- What the app reads of threads. These are the only ways to another user's name or wedding.

create function private.is_from_my_side(message public.messages, thread public.threads) returns boolean
language sql stable set search_path = '' as $$
  select (message.sender_id is not distinct from thread.starter_id) = (auth.uid() = thread.starter_id)
$$;

-- Stops at 100, which the app shows as "99+".
create function private.unread_in(thread public.threads) returns bigint
language sql stable set search_path = '' as $$
  select count(*) from (
    select from public.messages
    where thread_id = thread.id and not private.is_from_my_side(messages, thread) and number > coalesce(
      (select read_number from private.thread_marks where user_id = auth.uid() and thread_id = thread.id),
      -- A new member of staff has no answered threads to catch up on.
      case when auth.uid() <> all (thread.participant_ids) and thread.waiting_since is null
        then thread.last_number else 0 end)
    order by number desc limit 100) unread
$$;

create function private.describe_thread(thread public.threads) returns jsonb
language sql stable set search_path = '' as $$
  select jsonb_build_object(
    'id', thread.id,
    'part', case
      when auth.uid() = thread.seller_id then 'seller'
      when thread.kind = 'dress' then case auth.uid() when thread.starter_id then 'buyer' else 'moderator' end
      else case auth.uid() when thread.starter_id then 'couple' else 'assistant' end end,
    'other', case when other is not null then
      jsonb_build_object('id', other, 'name', private.public_name(other)) end,
    'muted', exists (
      select from private.thread_marks where user_id = auth.uid() and thread_id = thread.id and muted),
    'blocked', thread.kind = 'dress' and exists (
      select from public.blocks where blocker_id = auth.uid() and blocked_id = other),
    'unread', private.unread_in(thread),
    'waitingSince', thread.waiting_since,
    'last', (
      select jsonb_build_object(
        'text', coalesce(nullif(left(text, 160), ''),
          (select name from public.vendors where id = vendor_card_id and published), ''),
        'sentAt', sent_at, 'mine', private.is_from_my_side(messages, thread))
      from public.messages where thread_id = thread.id and number = thread.last_number),
    'dress', (
      select jsonb_build_object('id', id, 'title', title,
        'standing', case status when 'sold' then 'sold' when 'removed' then 'gone' else 'listed' end,
        'onSale', case when status = 'live' then
          jsonb_build_object('size', size, 'priceJmd', price_jmd, 'photo', photo_urls[1]) end)
      from public.dress_listings where id = thread.dress_id),
    'wedding', (
      select jsonb_build_object('date', date, 'parish', parish, 'budgetJmd', est_budget_jmd)
      from public.weddings where owner_id = other and thread.kind = 'assistant'))
  from (select case auth.uid() when thread.starter_id then thread.seller_id else thread.starter_id end)
    side (other)
$$;

-- The thread, with the newest 40 of its messages between two numbers. Null if the caller has no
-- such thread. A couple's assistant thread reads as empty until it exists.
create function public.conversation(thread uuid, after integer default 0, before integer default 2147483647)
returns jsonb
language plpgsql stable security definer set search_path = '' as $$
declare
  shown public.threads;
begin
  select * into shown from public.threads where id = thread and private.may_read(threads);
  if not found then
    if thread is distinct from auth.uid() or private.is_staff() then return null; end if;
    select thread, 'assistant', thread into shown.id, shown.kind, shown.starter_id;
  end if;

  return jsonb_build_object('thread', private.describe_thread(shown), 'messages', (
    select coalesce(jsonb_agg(described order by number), '[]') from (
      select number, jsonb_build_object(
        'id', id, 'number', number, 'text', text, 'vendorId', vendor_card_id, 'sentAt', sent_at,
        'mine', private.is_from_my_side(messages, shown),
        'senderName', (select display_name from public.users where users.id = sender_id and sender_id <> auth.uid())
      ) described
      from public.messages where thread_id = thread and number > after and number < before
      order by number desc limit 40) page));
end $$;

-- The assistant's, then the rest by their latest message.
create function public.my_threads(skip integer, take integer) returns setof jsonb
language sql stable security definer set search_path = '' as $$
  select coalesce(ended, private.describe_thread(thread)) from (
    select threads as thread, null::jsonb as ended,
      case kind when 'assistant' then 'infinity' else last_message_at end as moment
    from public.threads
    where auth.uid() in (starter_id, seller_id) and last_number > 0
    union all
    select null, jsonb_build_object('id', thread_id, 'dressTitle', dress_title, 'endedAt', ended_at), ended_at
    from private.ended_threads where user_id = auth.uid() and ended_at > now() - interval '30 days'
    order by moment desc offset skip limit least(take, 100)) page
  order by moment desc
$$;

-- Those who have waited longest, then the rest by their latest message.
create function public.staff_threads(skip integer, take integer) returns setof jsonb
language sql stable security definer set search_path = '' as $$
  select private.describe_thread(thread) from (
    select threads as thread from public.threads
    where kind = 'assistant' and last_number > 0 and (select private.is_staff())
    order by waiting_since, last_message_at desc offset skip limit least(take, 100)) page
  order by (thread).waiting_since, (thread).last_message_at desc
$$;

-- Unread messages in the caller's own threads and, for staff, the couples waiting for an answer.
create function public.thread_counts() returns table (unread bigint, waiting bigint)
language sql stable security definer set search_path = '' as $$
  select
    (select coalesce(sum(private.unread_in(threads)), 0)::bigint from public.threads
     where auth.uid() in (starter_id, seller_id)),
    (select count(*) from public.threads
     where kind = 'assistant' and waiting_since is not null and (select private.is_staff()))
$$;

grant execute on function public.conversation, public.my_threads, public.staff_threads, public.thread_counts
  to authenticated;

create type public.thread_kind as enum ('assistant', 'dress');

create table public.threads (
  id uuid primary key default gen_random_uuid(),
  kind public.thread_kind not null,
  -- The couple, or the buyer.
  starter_id uuid not null references public.users on delete cascade,
  seller_id uuid references public.users on delete cascade,
  dress_id uuid references public.dress_listings on delete cascade,
  participant_ids uuid[] not null
    generated always as (array_remove(array[starter_id, seller_id], null)) stored,
  last_number integer not null default 0,
  last_message_at timestamptz,
  -- When the couple sent the first message that staff have yet to answer.
  waiting_since timestamptz,
  unique (starter_id, dress_id),
  -- An assistant thread has its couple's id, so a phone can address it before it exists.
  check (case kind
    when 'assistant' then id = starter_id and num_nulls(seller_id, dress_id) = 2
    else num_nulls(seller_id, dress_id) = 0 and seller_id <> starter_id end)
);
create index on public.threads (seller_id);
create index on public.threads (dress_id);
create index on public.threads (waiting_since, last_message_at desc) where kind = 'assistant';

create table public.messages (
  id uuid primary key default gen_random_uuid(),
  thread_id uuid not null references public.threads on delete cascade,
  number integer not null default 0,
  sender_id uuid references public.users on delete set null,
  text text not null check (length(text) <= 4000),
  vendor_card_id uuid references public.vendors on delete set null,
  sent_at timestamptz not null default clock_timestamp(),
  unique (thread_id, number)
);
create index on public.messages (sender_id, sent_at);
create index on public.messages (vendor_card_id) where vendor_card_id is not null;

-- How far one person has read a thread, and whether they hear of it.
create table private.thread_marks (
  user_id uuid not null references public.users on delete cascade,
  thread_id uuid not null references public.threads on delete cascade,
  read_number integer not null default 0,
  muted boolean not null default false,
  primary key (user_id, thread_id)
);
create index on private.thread_marks (thread_id);

-- All that is left, for the other side, of a thread that went with an account.
create table private.ended_threads (
  user_id uuid not null references auth.users on delete cascade,
  thread_id uuid not null,
  dress_title text not null,
  ended_at timestamptz not null default now(),
  primary key (user_id, thread_id)
);

create function private.takes_part(thread public.threads) returns boolean
language sql stable set search_path = '' as $$
  select auth.uid() = any (thread.participant_ids) or (thread.kind = 'assistant' and private.is_staff())
$$;

create function private.may_read(thread public.threads) returns boolean
language sql stable security definer set search_path = '' as $$
  select private.takes_part(thread) or (private.is_staff() and exists (
    select from public.reports where target_id = thread.id and kind = 'thread' and status = 'open'))
$$;
grant execute on function private.may_read to authenticated;

alter table public.threads enable row level security;
alter table public.messages enable row level security;
grant select on public.threads, public.messages to authenticated;
create policy "Participants read" on public.threads for select to authenticated
  using ((select auth.uid()) in (starter_id, seller_id));
create policy "Staff read theirs, and the reported" on public.threads for select to authenticated
  using ((select private.is_staff()) and private.may_read(threads));
create policy "Participants read" on public.messages for select to authenticated
  using (exists (select from public.threads where id = thread_id));

create function private.thread_evidence(target uuid) returns table (author_id uuid, evidence jsonb)
language sql stable set search_path = '' as $$
  select other, jsonb_build_object(
    'authorName', private.public_name(other), 'title', dress.title,
    'messages', (
      select coalesce(jsonb_agg(jsonb_build_object(
        'senderName', private.public_name(sender_id), 'byAuthor', sender_id = other,
        'text', text, 'sentAt', sent_at) order by number), '[]')
      from public.messages where thread_id = target and number > thread.last_number - 200))
  from public.threads thread
  join public.dress_listings dress on dress.id = thread.dress_id
  cross join unnest(thread.participant_ids) other
  where thread.id = target and private.takes_part(thread) and other <> auth.uid()
$$;

-- In id order, which is the order that their revisions are locked in.
create function private.thread_audience(thread public.threads) returns setof uuid
language sql stable set search_path = '' as $$
  select unnest(thread.participant_ids)
  union select id from public.users where role = 'staff' and thread.kind = 'assistant'
  order by 1
$$;
create index on public.users (id) where role = 'staff';

create function private.end_thread() returns trigger
language plpgsql security definer set search_path = '' as $$
begin
  insert into private.ended_threads (user_id, thread_id, dress_title)
  select person.id, old.id, dress.title from auth.users person, public.dress_listings dress
  where person.id = any (old.participant_ids) and dress.id = old.dress_id and old.last_number > 0;
  perform private.advance_revision(person, 'threads') from private.thread_audience(old) person;
  perform private.withdraw_notifications(old.id);
  return old;
end $$;
create trigger end_thread before delete on public.threads
  for each row execute function private.end_thread();

-- An account's threads end in any order, so everyone in them is locked first, in the usual one.
create function private.lock_correspondents() returns trigger
language plpgsql security definer set search_path = '' as $$
begin
  perform private.advance_revision(person, 'threads')
  from public.threads, private.thread_audience(threads) person
  where old.id in (starter_id, seller_id) group by person order by person;
  return old;
end $$;
create trigger lock_correspondents before delete on auth.users
  for each row execute function private.lock_correspondents();

-- Locks a thread that the caller takes part in. Every writer starts here, so locks are always taken
-- in one order: accounts (which a deletion takes first), the thread, revisions, then inboxes.
create function private.lock_thread(target uuid) returns public.threads
language plpgsql set search_path = '' as $$
declare
  locked public.threads;
begin
  perform from auth.users
  where id = any (auth.uid() || (select participant_ids from public.threads where id = target))
  order by id for key share;
  insert into public.threads (id, kind, starter_id)
  select id, 'assistant', id from public.users where id = auth.uid() and id = target and role = 'couple'
  on conflict do nothing;

  select * into locked from public.threads where id = target and private.takes_part(threads)
  for no key update;
  if not found then raise exception 'thread_ended'; end if;
  return locked;
end $$;

create function public.open_dress_thread(listing uuid) returns uuid
language plpgsql security definer set search_path = '' as $$
declare
  opened uuid;
begin
  if exists (select from public.dress_listings where id = listing and seller_id = auth.uid()) then
    raise exception 'own_listing';
  end if;
  insert into public.threads (kind, starter_id, seller_id, dress_id)
  select 'dress', auth.uid(), seller_id, id from public.dress_listings where id = listing and status = 'live'
  on conflict do nothing;

  select id into opened from public.threads where starter_id = auth.uid() and dress_id = listing;
  if not found then raise exception 'listing_gone'; end if;
  return opened;
end $$;

create function public.mute_thread(thread uuid, muted boolean) returns void
language plpgsql security definer set search_path = '' as $$
begin
  perform private.lock_thread(thread);
  insert into private.thread_marks (user_id, thread_id, muted) values (auth.uid(), thread, muted)
  on conflict (user_id, thread_id) do update set muted = excluded.muted;
  perform private.advance_revision(auth.uid(), 'threads');
end $$;

create function private.has_silenced(person uuid, thread uuid) returns boolean
language plpgsql stable set search_path = '' as $$
begin
  return exists (select from private.thread_marks where user_id = person and thread_id = thread and muted)
    or exists (
      select from public.threads join public.blocks on blocker_id = person and blocked_id = any (participant_ids)
      where id = thread and kind = 'dress');
end $$;

-- Takes the number of the last message shown, so one that arrives meanwhile stays unread.
create function public.read_thread(thread uuid, through integer) returns void
language plpgsql security definer set search_path = '' as $$
declare
  locked constant public.threads := private.lock_thread(thread);
begin
  insert into private.thread_marks as mark (user_id, thread_id, read_number)
  values (auth.uid(), thread, least(through, locked.last_number))
  on conflict (user_id, thread_id) do update
    set read_number = greatest(mark.read_number, excluded.read_number);
  perform private.advance_revision(auth.uid(), 'threads');
  if private.unread_in(locked) = 0 then perform public.mark_notifications_read(target => thread); end if;
end $$;

-- What one of the staff has answered is read for the rest. It stays as it was for the one who
-- answered, so a message that crossed with their reply still calls to somebody.
create function private.read_for_colleagues(thread public.threads, answerer uuid) returns void
language plpgsql set search_path = '' as $$
begin
  insert into private.thread_marks (user_id, thread_id, read_number)
  select id, thread.id, thread.last_number from public.users
  where role = 'staff' and id not in (answerer, thread.starter_id)
  -- A colleague whose account is being deleted may be waiting for this transaction.
  for key share skip locked
  on conflict (user_id, thread_id) do update set read_number = excluded.read_number;
  perform private.clear_staff_notice('chat', thread.id, thread.starter_id, spared => array[thread.starter_id, answerer]);
end $$;

-- For a last word, such as "Thanks!", that needs no answer. A later message keeps the couple waiting.
create function public.settle_thread(thread uuid, through integer) returns void
language plpgsql security definer set search_path = '' as $$
declare
  locked constant public.threads := private.lock_thread(thread);
begin
  if not private.is_staff() then raise exception 'not_allowed'; end if;
  update public.threads set waiting_since = null where id = thread and last_number = through;
  perform private.advance_revision(person, 'threads') from private.thread_audience(locked) person;
  if locked.kind = 'assistant' and locked.last_number = through then
    perform private.read_for_colleagues(locked, auth.uid());
  end if;
end $$;

grant execute on function public.open_dress_thread, public.mute_thread, public.read_thread, public.settle_thread
  to authenticated;

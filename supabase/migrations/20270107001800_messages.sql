-- The thread's row lock lasts until commit, so numbers become visible in order, with no gaps.
create function private.number_message() returns trigger
language plpgsql security definer set search_path = '' as $$
begin
  update public.threads set
    last_number = last_number + 1,
    last_message_at = new.sent_at,
    waiting_since = case when kind = 'assistant' and new.sender_id = starter_id
      then coalesce(waiting_since, new.sent_at) end
  where id = new.thread_id
  returning last_number into new.number;
  return new;
end $$;
create trigger number_message before insert on public.messages
  for each row execute function private.number_message();

create function private.notify_message() returns trigger
language plpgsql security definer set search_path = '' as $$
declare
  thread constant public.threads := (select threads from public.threads where id = new.thread_id);
  audience constant uuid[] := array(select private.thread_audience(thread));
  is_dress constant boolean := thread.kind = 'dress';
  from_staff constant boolean := not is_dress and new.sender_id <> thread.starter_id;
  sender constant text :=
    case when from_staff then 'Your wedding assistant' else private.public_name(new.sender_id) end;
begin
  perform private.advance_revision(person, 'threads') from unnest(audience) person;
  if from_staff then perform private.read_for_colleagues(thread, new.sender_id); end if;
  perform private.notify(
    recipients => case
      when from_staff then array[thread.starter_id] else array_remove(audience, new.sender_id) end,
    kind => case when is_dress then 'dress' else 'chat' end::public.notification_kind,
    target => thread.id,
    title => concat_ws(' · ', sender, (select title from public.dress_listings where id = thread.dress_id)),
    body => coalesce(nullif(new.text, ''), (
      select case when from_staff then 'Suggested: ' else 'Asking about ' end || name
      from public.vendors where id = new.vendor_card_id)),
    dress_photo => (select photo_urls[1] from public.dress_listings where id = thread.dress_id and status = 'live'),
    discreet_title => sender,
    discreet_body => 'New message',
    muted => array(select user_id from private.thread_marks where thread_id = thread.id and muted));
  return null;
end $$;
create trigger notify_message after insert on public.messages
  for each row execute function private.notify_message();

-- The client makes the id, so sending it again changes nothing. Gives the conversation past `after`.
create function public.send_message(
  id uuid, thread uuid, text text, vendor uuid default null, sender uuid default null, after integer default 0)
returns jsonb
language plpgsql security definer set search_path = '' as $$
declare
  me constant uuid := auth.uid();
  locked public.threads;
begin
  -- Another browser tab may have signed in as someone else since this was written.
  if sender <> me then raise exception 'signed_out'; end if;
  -- One sender's messages take turns, so that the rate holds across threads.
  perform pg_advisory_xact_lock(hashtextextended('messages:' || me, 0));
  locked := private.lock_thread(thread);

  if not exists (
    select from public.messages sent where sent.id = send_message.id and sender_id = me and thread_id = thread
  ) then
    perform private.require_good_standing();
    if exists (
      select from public.blocks
      where blocker_id = any (locked.participant_ids) and blocked_id = any (locked.participant_ids)
    ) then
      raise exception 'thread_blocked';
    elsif vendor is null and text !~ '\S' then
      raise exception 'message_empty';
    elsif vendor is not null and not exists (select from public.vendors where vendors.id = vendor and published) then
      raise exception 'vendor_gone';
    elsif (select count(*) from public.messages
           where sender_id = me and sent_at > now() - interval '1 minute') >= 30 then
      raise exception 'sending_too_fast';
    end if;
    insert into public.messages (id, thread_id, sender_id, text, vendor_card_id)
    values (id, thread, me, text, vendor);
  end if;
  return public.conversation(thread, after);
end $$;
grant execute on function public.send_message to authenticated;

-- What happens between an event and its send, which only one transaction can arrange.
begin;
select plan(19);

delete from private.push_deliveries;
insert into auth.users (id, email) values ('aaaaaaaa-0000-4000-8000-000000000031', 'told@example.com');
create view pg_temp.recipient as select * from users where email = 'told@example.com';

create procedure pg_temp.start_with(events integer) language sql as $$
  delete from private.push_deliveries;
  delete from notifications;
  update pg_temp.recipient set push_enabled = true,
    push_tokens = '{"phone": {"platform": "ios", "timeZone": "America/Jamaica", "project": "irie-do"}}';
  select private.notify(array[id], 'chat', id, 'Marlene', 'Ivory lace', discreet_body => 'New message')
  from pg_temp.recipient, generate_series(1, events);
$$;
create procedure pg_temp.wait(span interval) language sql as $$
  update private.push_deliveries set due_at = due_at - span, attempt_ends_at = attempt_ends_at - span,
    claimed_at = claimed_at - span, created_at = created_at - span
$$;
create function pg_temp.claim() returns integer language sql as $$
  select jsonb_array_length(claim_pushes() -> 'deliveries')
$$;
create function pg_temp.outcome_of_claim() returns text language sql as $$
  select claim_pushes();
  select concat_ws(' ', state, reason) from private.push_deliveries;
$$;
create procedure pg_temp.record_ticket(attempt integer) language sql as $$
  select record_pushes('sending', jsonb_agg(jsonb_build_object('id', id, 'attempt', attempt, 'ticket', 'a-ticket')))
  from private.push_deliveries
$$;

call pg_temp.start_with(1);
update pg_temp.recipient set push_tokens = '{}';
select is(pg_temp.outcome_of_claim(), 'skipped signed_out', 'a phone that signed out after the event is not told');

call pg_temp.start_with(1);
update pg_temp.recipient set push_enabled = false;
select is(pg_temp.outcome_of_claim(), 'skipped switched_off', 'nor an account that switched pushes off');

call pg_temp.start_with(1);
update pg_temp.recipient set notify_chat = false;
select claim_pushes(switches => '{"chat": "chat"}');
select is(pg_temp.outcome_of_claim(), 'skipped kind_switched_off', 'nor one that switched that kind off');

insert into auth.users (id, email) values ('aaaaaaaa-0000-4000-8000-000000000032', 'seller@example.com');
with dress as (
  insert into dress_listings (seller_id, title, size, condition, price_jmd, photo_urls, parish)
  select id, 'Lace gown', '10', 'good', 9000, array[id || '/lace.webp'], 'St Ann' from users where email = 'seller@example.com'
  returning id, seller_id)
insert into threads (kind, starter_id, seller_id, dress_id)
select 'dress', recipient.id, seller_id, dress.id from dress, pg_temp.recipient;
create view pg_temp.thread as select * from threads where starter_id = (select id from pg_temp.recipient);
create procedure pg_temp.start_with_message() language sql as $$
  call pg_temp.start_with(0);
  delete from private.thread_marks;
  insert into messages (thread_id, sender_id, text) select id, seller_id, 'Still for sale' from pg_temp.thread;
$$;

call pg_temp.start_with_message();
insert into private.thread_marks (user_id, thread_id, muted) select starter_id, id, true from pg_temp.thread;
select is(pg_temp.outcome_of_claim(), 'skipped silenced', 'nor someone who has since muted the thread');

call pg_temp.start_with_message();
insert into private.thread_marks (user_id, thread_id, muted) select seller_id, id, true from pg_temp.thread;
select is(pg_temp.outcome_of_claim(), 'sending', 'though the sender''s own mute stops nothing');

call pg_temp.start_with_message();
insert into blocks select starter_id, seller_id from pg_temp.thread;
select is(pg_temp.outcome_of_claim(), 'skipped silenced', 'someone who has since blocked the sender is not told');

call pg_temp.start_with(1);
update notifications set read_at = now();
select is(pg_temp.outcome_of_claim(), 'skipped already_read', 'nor someone who has read it');

call pg_temp.start_with(1);
select private.withdraw_notifications(id) from pg_temp.recipient;
select is(pg_temp.outcome_of_claim(), 'skipped withdrawn', 'nor anyone once its thread is gone');

call pg_temp.start_with(1);
update pg_temp.recipient set show_message_text = false;
select is(claim_pushes() #>> '{deliveries,0,body}', 'New message', 'text hidden after the event stays hidden');
select is(pg_temp.claim(), 0, 'a leased delivery goes to no other run');
call pg_temp.wait('31 seconds');
select is(pg_temp.claim(), 1, 'a crashed run''s delivery is picked up');
call pg_temp.record_ticket(1);
select is(pg_temp.outcome_of_claim(), 'sending', 'and the run that lost it can record nothing');
call pg_temp.wait('31 seconds');
select is(pg_temp.outcome_of_claim(), 'dropped interrupted', 'each claim counts as one of two attempts');

call pg_temp.start_with(1);
call pg_temp.wait('25 hours');
select is(pg_temp.outcome_of_claim(), 'dropped expired', 'yesterday''s news is not pushed');

call pg_temp.start_with(1);
select pg_temp.claim();
call pg_temp.record_ticket(1);
create function pg_temp.receipts_after(span interval) returns bigint language plpgsql as $$
begin
  call pg_temp.wait(span);
  return (select count(*) from claim_push_receipts());
end $$;
select is(
  array(select pg_temp.receipts_after(span) from unnest('{14 min, 1 min, 1 min, 14 min, 1 day, 1 day}'::interval[]) span),
  '{0,1,0,1,1,0}', 'a receipt is asked for every quarter of an hour, for a day');

call pg_temp.wait('30 days');
select prune_notifications();
select is(array[(select count(*) from private.push_deliveries), (select count(*) from notifications)], '{0,1}',
  'old deliveries are pruned, and unread notifications are not');

call pg_temp.start_with(0);
select private.notify(array[id], 'chat', id, 'Marlene', 'Hello', muted => array[id]) from pg_temp.recipient;
select is(array[(select count(*) from private.push_deliveries), (select count(*) from notifications)], '{0,1}',
  'a muted thread reaches the inbox only');

update pg_temp.recipient set push_tokens = (
  select jsonb_object_agg(number, push_tokens -> 'phone') from generate_series(1, 650) number);
select private.notify(array[id], 'chat', id, 'Marlene', 'Hello') from pg_temp.recipient;
select is(array(select pg_temp.claim() from generate_series(1, 7)), '{100,100,100,100,100,100,0}',
  'runs together take 100 a request and 600 a second');

select is(
  array(select private.is_quiet_time('22:00', '07:00', 'Europe/London', moment) from unnest(
    '{2027-03-27 21:59Z, 2027-03-27 22:00Z, 2027-03-28 05:59Z, 2027-03-28 06:00Z}'::timestamptz[]) moment),
  '{f,t,t,f}', 'quiet hours cross midnight, and follow the clocks going forward');

select * from finish();
rollback;

create type public.mail_outcome as enum ('queued', 'sending', 'sent', 'skipped', 'retry');

-- One row per guest per send, so that repeating a send mails nobody twice.
create table private.invitation_mails (
  wedding_id uuid not null references public.weddings on delete cascade,
  send_id uuid not null,
  -- No foreign key: deleting a guest must not hand their mail back to the daily limit.
  guest_id uuid not null,
  outcome public.mail_outcome not null,
  updated_at timestamptz not null default now(),
  primary key (send_id, guest_id)
);
create index on private.invitation_mails (wedding_id, updated_at);

create function public.queue_invitations(owner uuid, send uuid, guest_ids uuid[])
returns setof public.weddings
language plpgsql security definer set search_path = '' as $$
declare
  wedding public.weddings;
begin
  perform private.lock_plan(owner);
  select * into wedding from public.weddings where owner_id = owner;
  if not found then raise exception 'record_missing'; end if;

  insert into private.invitation_mails (wedding_id, send_id, guest_id, outcome)
  select wedding.id, send, id, case when email is null then 'skipped' else 'queued' end::public.mail_outcome
  from public.guests where wedding_id = wedding.id and id = any (guest_ids)
  on conflict do nothing;

  if found and (
    select count(*) from private.invitation_mails
    where wedding_id = wedding.id and outcome in ('queued', 'sending', 'sent')
      and updated_at >= date_trunc('day', now(), 'America/Jamaica')
  ) > 1000 then
    raise exception 'daily_mail_limit';
  end if;
  return next wedding;
end $$;

-- Hands out a send's next guest, to one caller only.
create function public.claim_invitation(wedding uuid, send uuid) returns setof public.guests
language sql security definer set search_path = '' as $$
  with next as (
    select mail.guest_id from private.invitation_mails mail
    join public.guests guest on guest.id = mail.guest_id
    where mail.wedding_id = wedding and mail.send_id = send and mail.outcome = 'queued'
    limit 1 for update of mail skip locked
  ), claimed as (
    update private.invitation_mails mail set outcome = 'sending', updated_at = now()
    from next where mail.send_id = send and mail.guest_id = next.guest_id
    returning mail.guest_id
  )
  select guest.* from public.guests guest join claimed on claimed.guest_id = guest.id
$$;

create function public.record_invitation(wedding uuid, send uuid, guest uuid, sent boolean) returns void
language plpgsql security definer set search_path = '' as $$
begin
  perform private.lock_plan(owner_id) from public.weddings where id = wedding;
  update private.invitation_mails
  set outcome = case when sent then 'sent' else 'retry' end::public.mail_outcome, updated_at = now()
  where send_id = send and guest_id = guest;
  update public.guests
  set needs_retry = not sent, invited_at = case when sent then now() else invited_at end
  where id = guest;
end $$;

create function public.invitation_report(wedding uuid, send uuid)
returns table (guest_id uuid, outcome public.mail_outcome)
language plpgsql security definer set search_path = '' as $$
begin
  -- A run that died in the middle of a mail leaves it to the couple to try again.
  perform public.record_invitation(wedding, send, mail.guest_id, false)
  from private.invitation_mails mail
  where mail.wedding_id = wedding and mail.send_id = send
    and mail.outcome = 'sending' and mail.updated_at < now() - interval '1 minute';

  return query select mail.guest_id, mail.outcome from private.invitation_mails mail
  join public.guests guest on guest.id = mail.guest_id
  where mail.wedding_id = wedding and mail.send_id = send;
end $$;

grant execute on function public.queue_invitations, public.claim_invitation,
  public.record_invitation, public.invitation_report to service_role;
